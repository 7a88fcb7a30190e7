import fc from 'fast-check';
import { TransferError } from '@/core/transfer/TransferError';
import {
  backUpToBytes,
  createJournal,
  exportToText,
  readSections,
  restoreFile,
} from '@/test/support/journalFiles';
import {
  createEntry,
  createReflection,
  RESTORED_SAMPLE_JOURNAL,
  SAMPLE_JOURNAL,
  SAMPLE_UID,
} from '@/test/support/sampleJournal';
import { deleteJournal, openJournal } from '../database/openJournal';
import { BATCH_SIZE } from './batches';

const text = fc
  .string({
    unit: fc.oneof(
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
      fc.constantFrom(...'"\\{}[]\n\r\t\u2028\uFEFF’')
    ),
  })
  .map((suffix) => `a${suffix}`);
const time = fc.integer({ min: 0, max: Date.parse('2100-01-01') });
const rating = fc.integer({ min: 1, max: 5 });

/** Varies the given fields of the section's first sample row. */
const varyRow = (sectionName, fields) =>
  fc.record(fields).map((values) => ({ ...SAMPLE_JOURNAL[sectionName][0], ...values }));

/** One entry and one row for each other kind of writing. */
const rowGroup = fc.record({
  entry: varyRow('confessions', {
    text,
    createdAt: time,
    updatedAt: time,
    crisisFlag: fc.boolean(),
    laidDownAt: fc.option(time),
    laidDownNote: fc.option(text),
  }),
  result: varyRow('reflections', {
    text,
    createdAt: time,
    isOutdated: fc.boolean(),
    status: fc.constantFrom('ready', 'crisis_redirect'),
    support: fc.constantFrom(null, 'abuse', 'crisis'),
  }),
  request: varyRow('reflections', {
    createdAt: time,
    status: fc.constant('failed'),
    failure: fc.constantFrom('offline', 'timeout'),
  }),
  draft: varyRow('drafts', { text, updatedAt: time }),
  step: varyRow('keptSteps', { text, updatedAt: time, status: fc.constantFrom('open', 'done') }),
  answer: varyRow('examinationAnswers', { note: text, questionIds: fc.array(text) }),
  checkIn: varyRow('checkIns', {
    at: time,
    mood: rating,
    calm: fc.option(rating),
    tags: fc.array(text, { maxLength: 5 }),
    note: fc.option(text),
  }),
  note: varyRow('verseNotes', { text, updatedAt: time }),
  planDay: varyRow('planProgress', { doneAt: time }),
  post: varyRow('posts', { summary: text, prayedCount: fc.nat() }),
});

const journalRows = fc.array(rowGroup, { maxLength: 4 }).map((groups) => {
  const mapGroups = (createRows) =>
    groups.flatMap((group, index) => createRows(group, `id-${index}`));
  return {
    ...RESTORED_SAMPLE_JOURNAL,
    confessions: mapGroups(({ entry }, id) => ({ ...entry, id })),
    reflections: mapGroups(({ result, request }, id) => [
      { ...result, id: `result-${id}`, confessionId: id },
      { ...request, id: `request-${id}`, confessionId: id },
    ]),
    drafts: mapGroups(({ draft }, id) => ({ ...draft, id })),
    keptSteps: mapGroups(({ step }, id) => ({ ...step, id, confessionId: id })),
    examinationAnswers: mapGroups(({ answer }, pageId) => ({ ...answer, pageId })),
    checkIns: mapGroups(({ checkIn }, id) => ({ ...checkIn, id })),
    verseNotes: mapGroups(({ note }, id) => ({ ...note, id })),
    planProgress: mapGroups(({ planDay }, planId) => ({ ...planDay, planId })),
    posts: mapGroups(({ post }, id) => ({ ...post, postId: id, confessionId: id })),
  };
});

test('export, delete and restore gives back equal rows', async () => {
  await fc.assert(
    fc.asyncProperty(journalRows, async (rows) => {
      const { storage, database } = await createJournal({
        ...rows,
        account: SAMPLE_JOURNAL.account,
      });
      const exportText = await exportToText({ storage, database });
      await database.close();
      await deleteJournal(storage);

      const emptyJournal = { storage, database: await openJournal(storage) };
      await restoreFile(emptyJournal, exportText, { uid: SAMPLE_UID });
      expect(await readSections(emptyJournal.database)).toEqual(rows);
      await emptyJournal.database.close();
    }),
    { numRuns: 40 }
  );
});

test.each([
  ['an export', (journal) => exportToText(journal)],
  ['a backup', (journal) => backUpToBytes(journal, 'quiet river stones')],
])('%s of several batches and chunks is restored whole and in order', async (_kind, writeFile) => {
  const ids = Array.from({ length: BATCH_SIZE * 2 }, (_item, index) => `entry-${index}`);
  const rows = {
    confessions: ids.map((id) => createEntry({ id, text: '🙏é'.repeat(200) })),
    reflections: ids.slice(1).map((id) => createReflection({ id, confessionId: id })),
  };
  const journal = await createJournal();
  await restoreFile(journal, await writeFile(await createJournal(rows)), {
    passphrase: 'quiet river stones',
  });
  expect(await readSections(journal.database)).toMatchObject(rows);
});

test('an export is versioned JSON with readable dates and the user’s posts', async () => {
  const document = JSON.parse(await exportToText(await createJournal(SAMPLE_JOURNAL)));
  expect(document).toMatchObject({
    format: 'hyssop-export',
    version: 1,
    postsState: 'current',
    posts: [{ summary: SAMPLE_JOURNAL.posts[0].summary, createdAt: '2026-03-02T21:14:00.000Z' }],
  });
});

test('an export says when its posts could not be refreshed', async () => {
  const exportText = await exportToText(await createJournal(), { arePostsCurrent: false });
  expect(JSON.parse(exportText).postsState).toBe('last_known');
});

test('an export replaces the previous one in the cache', async () => {
  const journal = await createJournal();
  await exportToText(journal);
  await exportToText(journal);
  expect(journal.storage.cachedBlobs.size).toBe(1);
});

test('a failed export leaves no partial file', async () => {
  const journal = await createJournal(SAMPLE_JOURNAL);
  jest
    .spyOn(journal.storage.fileExchange, 'appendText')
    .mockRejectedValue(new TransferError('unwritable'));
  await expect(exportToText(journal)).rejects.toMatchObject({ code: 'unwritable' });
  expect(journal.storage.cachedBlobs.size).toBe(0);
});

test('a backup holds no readable text', async () => {
  const bytes = await backUpToBytes(await createJournal(SAMPLE_JOURNAL), 'quiet river stones');
  expect(bytes.toString('latin1')).not.toMatch(/envied|hyssop|SQLite/);
});

test.each([
  ['typed on another keyboard', 'José’s “cafe\u0301” ', `Jose\u0301's "café"`],
  ['that holds SQL quoting', `'; PRAGMA key = ''; --`, `'; PRAGMA key = ''; --`],
])('a backup opens with a passphrase %s', async (_name, chosenPassphrase, passphrase) => {
  const bytes = await backUpToBytes(await createJournal(SAMPLE_JOURNAL), chosenPassphrase);
  const journal = await createJournal();
  await restoreFile(journal, bytes, { passphrase, uid: SAMPLE_UID });
  expect(await readSections(journal.database)).toEqual(RESTORED_SAMPLE_JOURNAL);
});

test.each([(hex) => `x'${hex}'`, (hex) => `raw:${hex}`])(
  'a passphrase that looks like a raw key is still text (%#)',
  async (formatKey) => {
    const bytes = await backUpToBytes(await createJournal(), formatKey('ab'.repeat(32)));
    // As raw keys, these two would be equal.
    const passphrase = formatKey('AB'.repeat(32));
    await expect(restoreFile(await createJournal(), bytes, { passphrase })).rejects.toMatchObject({
      code: 'wrong_passphrase',
    });
  }
);
