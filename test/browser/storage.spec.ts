import { readFileSync } from 'node:fs';
import { EMULATOR_LOG_PATH } from '@/scripts/support/paths';
import { dumpFirestore } from '../support/dumpFirestore';
import { adminFirestore } from './support/admin';
import { expect, test } from './support/fixtures';
import { removeJournalKey } from './support/journalKey';
import { readStoredFiles, clearStorageFault, simulateFullDisk } from './support/storageFaults';

const SECRET_WORD = 'marmalade';
const SECRET_SENTENCE = `I lied to my aunt about the ${SECRET_WORD} and never told her.`;

test('a saved sentence is absent from every store and log', async ({ app }) => {
  await app.askAboutNewEntry(SECRET_SENTENCE);
  await expect(app.getReflection()).toBeVisible();
  const uid = await app.readUid();

  expect(await app.dumpAsyncStorage()).not.toContain(SECRET_WORD);
  expect(app.consoleMessages.join()).not.toContain(SECRET_WORD);

  const databaseBytes = await readStoredFiles(app);
  expect(databaseBytes.length).toBeGreaterThan(100_000);
  expect(databaseBytes.includes(SECRET_WORD)).toBe(false);
  expect(databaseBytes.includes('CREATE TABLE')).toBe(false);

  const firestoreDump = await dumpFirestore(adminFirestore);
  expect(firestoreDump).toContain(`quotas/${uid}`);
  expect(firestoreDump).not.toContain(SECRET_WORD);

  const functionsLog = readFileSync(EMULATOR_LOG_PATH, 'utf8');
  expect(functionsLog).toContain('Beginning execution of "us-central1-requestGuidance"');
  expect(functionsLog).not.toContain(SECRET_WORD);
});

test('a failed save keeps the text on screen and can be repeated', async ({ app }) => {
  await app.typeNewEntry(SECRET_SENTENCE);
  await simulateFullDisk(app);
  await app.tap('Save');
  await expect(app.getText(/Not saved.*out of storage/)).toBeVisible();
  await expect(app.getByRole('textbox', 'Your entry')).toHaveValue(SECRET_SENTENCE);

  await clearStorageFault(app);
  await app.tap('Save');
  await expect(app.getEntryCards()).toContainText(SECRET_SENTENCE);
});

test('leaving asks first when the draft could not be stored', async ({ app }) => {
  await simulateFullDisk(app);
  await app.typeNewEntry(SECRET_SENTENCE);
  await expect(app.getText(/Not saved.*out of storage/)).toBeVisible();
  await app.tap('Close');
  await expect(app.getByRole('dialog', 'Leave without saving?')).toBeVisible();
});

test('a database without its key is not overwritten', async ({ app }) => {
  await app.saveNewEntry(SECRET_SENTENCE);
  const bytesBefore = await readStoredFiles(app);
  await removeJournalKey(app);
  await app.launch();

  await expect(app.getText('This journal’s key is missing')).toBeVisible();
  expect(await app.dumpAsyncStorage()).not.toContain('dev.journal-key');
  expect((await readStoredFiles(app)).equals(bytesBefore)).toBe(true);
});

test('Start fresh replaces a journal without a key after confirmation', async ({ app }) => {
  await removeJournalKey(app);
  await app.restart();
  await app.tap('Start fresh');
  await app.tap('Erase and start fresh');
  await expect(app.getButton('I understand and accept')).toBeVisible();
});

test('a second tab explains itself and opens the journal once the first closes', async ({
  app,
}) => {
  await app.saveNewEntry(SECRET_SENTENCE);
  const secondTab = await app.page.context().newPage();
  await secondTab.goto(app.url);
  await expect(secondTab.getByText('Your journal is open somewhere else')).toBeVisible();

  await app.page.close();
  await secondTab.getByRole('button', { name: 'Retry' }).click();
  await expect(secondTab.getByText(SECRET_SENTENCE)).toBeVisible();
});
