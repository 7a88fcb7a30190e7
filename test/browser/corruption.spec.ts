import { expect, test } from './support/fixtures';
import { corruptPage, PAGE_NUMBERS, readStoredFiles } from './support/storageFaults';

const ENTRY = 'I was short with my brother on the phone';

test.beforeEach(async ({ app }) => {
  await app.saveNewEntry(ENTRY);
  // The WAL holds intact copies of the latest transaction's pages, so another write must follow.
  await app.typeNewEntry('A later draft');
  await app.tap('Close');
  await expect(app.getButton(/A later draft/)).toBeVisible();
});

test('a journal that is corrupt beyond repair is left unchanged, with ways to replace it', async ({
  app,
}) => {
  await corruptPage(app, PAGE_NUMBERS.schema);
  await app.launch();
  await expect(app.getText('Your journal could not be read')).toBeVisible();
  const bytesBefore = await readStoredFiles(app);

  await app.launch();
  await app.tap('Keep what can be read');
  await expect(app.getText('Nothing in this file can be read')).toBeVisible();
  await expect(app.getButton(/^(Restore from a file|Start fresh)$/)).toHaveCount(2);
  expect((await readStoredFiles(app)).equals(bytesBefore)).toBe(true);
});

test('corruption found by a later read leads to a repair that keeps the entry', async ({ app }) => {
  await corruptPage(app, PAGE_NUMBERS.entryIdIndex);
  // The journal opens. The Confess tab then looks up the newest entry by its id.
  await app.launch();
  await app.tap('Repair my journal');
  await app.tap('Keep what can be read');
  await expect(app.getByRole('dialog', 'Entries that can be read: 1')).toBeVisible();
  await app.tap('Repair');

  await app.getEntryCards().click();
  await expect(app.getButton('Ask for guidance')).toBeVisible();
  await expect(app.getText(ENTRY)).toBeVisible();
});
