import { readFixture } from '../support/readFixture';
import { enableLock } from './support/device';
import { expect, test } from './support/fixtures';
import { removeJournalKey } from './support/journalKey';
import { readStoredFiles } from './support/storageFaults';
import {
  chooseFile,
  exportJournal,
  openExportAndBackup,
  receiveSharedFile,
} from './support/transfer';
import { shareFirstPrayer } from './support/wall';

const ENTRY_TEXT = 'I hid the “marmalade” from José 🙏';
const EXPORT_BYTES = readFixture('export-v1.json');
const EXPORT_ENTRY_COUNT = 3;

async function restoreFixture(app, confirmLabel = 'Restore') {
  await chooseFile(app, { buffer: EXPORT_BYTES });
  await app.tap(confirmLabel);
  await app.tap('Done');
}

async function removeKey(app) {
  await removeJournalKey(app);
  await app.launch();
}

test('an export warns first, holds the entry, and is not reported as saved', async ({ app }) => {
  await app.saveNewEntry(ENTRY_TEXT);
  await openExportAndBackup(app);
  await app.tap(/^Export my data/);
  await expect(app.getByRole('dialog', 'This file is not encrypted')).toBeVisible();
  const { buffer } = await receiveSharedFile(app, () => app.tap('Export'));

  expect(JSON.parse(buffer).confessions).toMatchObject([{ text: ENTRY_TEXT }]);
  await expect(app.getText(/check that it reached the place you chose/)).toBeVisible();
});

test('an offline export holds the last known state of a post and says so', async ({ app }) => {
  const summary = await shareFirstPrayer(app);
  await app.tap('Back');
  await app.goOffline();
  await openExportAndBackup(app);
  const { buffer } = await exportJournal(app);

  expect(JSON.parse(buffer)).toMatchObject({ postsState: 'last_known', posts: [{ summary }] });
  await expect(app.getText(/holds the last known state/)).toBeVisible();
});

test('with the lock on, an export waits for authentication', async ({ app }) => {
  await enableLock(app);
  await openExportAndBackup(app);
  await app.tap(/^Export my data/);
  await app.tap('Export');
  await app.tap('Refuse fingerprint');
  await app.tap(/^Export my data/);
  await expect(app.getText(/share sheet/)).toHaveCount(0);

  await app.tap('Export');
  const { name } = await receiveSharedFile(app, () => app.tap('Accept fingerprint'));
  expect(name).toMatch(/^hyssop-export-.*\.json$/);
});

test('a backup moves the journal to a new phone through Welcome', async ({ app, installApp }) => {
  await app.saveNewEntry(ENTRY_TEXT);
  await openExportAndBackup(app);
  await app.tap('Make a backup');
  await app.getByRole('textbox', 'Passphrase').fill('the Lord’s mercy');
  await app.getByRole('textbox', 'Passphrase again').fill('the Lord’s mercy');
  const backup = await receiveSharedFile(app, () => app.tap('Make backup'));
  await expect(app.getByRole('heading', /^Last backup made on/)).toBeVisible();

  const newPhone = await installApp();
  await newPhone.launch();
  await chooseFile(newPhone, backup);
  await newPhone.getByRole('textbox', 'Passphrase').fill('the lord’s mercy');
  await newPhone.tap('Open backup');
  await expect(newPhone.getText(/That passphrase does not open this file/)).toBeVisible();
  await newPhone.getByRole('textbox', 'Passphrase').fill("the Lord's mercy");
  for (const label of ['Open backup', 'Restore', 'Done', 'I understand and accept']) {
    await newPhone.tap(label);
  }
  await expect(newPhone.getEntryCards()).toContainText(ENTRY_TEXT);
});

test('a journal without its key is untouched by a refused or cancelled restore', async ({
  app,
}) => {
  await app.saveNewEntry(ENTRY_TEXT);
  const bytesBefore = await readStoredFiles(app);
  await removeKey(app);

  await chooseFile(app, { buffer: EXPORT_BYTES.subarray(0, EXPORT_BYTES.length / 2) });
  await expect(app.getText(/This file has been cut short/)).toBeVisible();
  await app.tap('Close');
  await chooseFile(app, { buffer: EXPORT_BYTES });
  await expect(app.getButton('Erase and restore')).toBeVisible();
  await app.tap('Cancel');

  expect(await app.dumpAsyncStorage()).not.toContain('dev.journal-key');
  expect((await readStoredFiles(app)).equals(bytesBefore)).toBe(true);
});

test('a journal without its key is replaced by a restore', async ({ app }) => {
  await removeKey(app);
  await restoreFixture(app, 'Erase and restore');
  await app.tap('I understand and accept');
  // The third entry is laid down.
  await expect(app.getEntryCards()).toHaveCount(EXPORT_ENTRY_COUNT - 1);
});

test('a backup is offered once, after the fifth entry', async ({ app }) => {
  await app.saveNewEntry('The first of five');
  await app.saveNewEntry('The second of five');
  await expect(app.getButton('No thanks')).toBeHidden();
  await openExportAndBackup(app);
  await restoreFixture(app);
  await app.tap('Back');
  await app.openTab('Confess');

  await app.tap('No thanks');
  await expect(app.getButton('No thanks')).toBeHidden();
  await app.restart();
  await expect(app.getEntryCards().first()).toBeVisible();
  await expect(app.getButton('No thanks')).toBeHidden();
});
