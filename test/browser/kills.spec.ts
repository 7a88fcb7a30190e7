import { readFixture } from '../support/readFixture';
import { expect, test } from './support/fixtures';
import { chooseFile, openExportAndBackup, readExportedJournal } from './support/transfer';
import { restartAfterKill, restartWithScheduledKill } from './support/workerKills';

const ENTRY = 'I was short with my brother on the phone';
const ENTRY_INSERT = 'insert into "confessions"';

async function killDuringSave(app, file) {
  await restartWithScheduledKill(app, ENTRY_INSERT, file);
  await app.typeNewEntry(ENTRY);
  await app.tap('Save');
  await restartAfterKill(app);
}

test('a kill before a save commits leaves the text as a draft', async ({ app }) => {
  await killDuringSave(app, 'log');
  expect(await readExportedJournal(app)).toMatchObject({
    confessions: [],
    drafts: [{ text: ENTRY }],
  });
});

test('a kill with the database file half written leaves the entry once', async ({ app }) => {
  await killDuringSave(app, 'database');
  await expect(app.getEntryCards()).toHaveCount(1);
  expect(await readExportedJournal(app)).toMatchObject({
    confessions: [{ text: ENTRY }],
    drafts: [],
  });
});

test('a kill before a restore commits leaves the journal unchanged', async ({ app }) => {
  await app.saveNewEntry(ENTRY);
  await restartWithScheduledKill(app, ENTRY_INSERT, 'log');
  await openExportAndBackup(app);
  await chooseFile(app, { buffer: readFixture('export-v1.json') });
  await app.tap('Restore');
  await restartAfterKill(app);
  expect(await readExportedJournal(app)).toMatchObject({
    confessions: [{ text: ENTRY }],
    checkIns: [],
  });
});
