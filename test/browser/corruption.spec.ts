import { expect, test } from './support/fixtures';
import { readStoredFiles } from './support/storageFaults';

const ENTRY = 'I was short with my brother on the phone';
const SCHEMA_PAGE = 1;
const ENTRY_ID_INDEX_PAGE = 4;

/** Closes the app and overwrites part of one page of its journal. */
async function corruptPage(app, pageNumber) {
  await app.page.goto(`${app.url}/metadata.json`);
  // A file of SQLite's pool starts with a header, one page long, that holds its name.
  const position = pageNumber * 4096 + 200;
  await expect(() => app.page.evaluate(overwriteJournalAt, position)).toPass();
}

async function overwriteJournalAt(position) {
  const directories = [await navigator.storage.getDirectory()];
  for (const directory of directories) {
    for await (const handle of directory.values()) {
      if (handle.kind === 'directory') {
        directories.push(handle);
      } else if ((await (await handle.getFile()).text()).startsWith('/journal.db\0')) {
        const stream = await handle.createWritable({ keepExistingData: true });
        await stream.write({ type: 'write', position, data: 'corrupt' });
        await stream.close();
      }
    }
  }
}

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
  await corruptPage(app, SCHEMA_PAGE);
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
  await corruptPage(app, ENTRY_ID_INDEX_PAGE);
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
