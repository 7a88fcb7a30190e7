import fc from 'fast-check';
import { createJournal, readSections } from '@/test/support/journalFiles';
import { createEntry, createReflection } from '@/test/support/sampleJournal';
import { compactJournal } from '../database/compactJournal';
import { openJournal } from '../database/openJournal';
import { discardProgress, finishExamination, saveProgress } from '../examination/examinationStore';
import { getDraft, NEW_DRAFT_ID, writeDraft } from '../journal/draftStore';
import { deleteEntries, saveEntry } from '../journal/entryStore';
import { searchArchive } from '../search/searchArchive';
import { keepStep } from './keptStepStore';
import { bringBackEntry, layDownEntry } from './layDownStore';

// The search index stores a term without the prefix that it shares with the previous term.
// Each marker has its own leading digit, so the index holds it in full.
const MARKERS = {
  entry: '1qzentryq',
  reflection: '2qzreflectionq',
  step: '3qzstepq',
  replacedNote: '4qzreplacedq',
  note: '5qznoteq',
  draft: '6qzdraftq',
};
const NOTE_PROGRESS = {
  currentPageId: 'first',
  answers: { first: { questionIds: [], note: MARKERS.note } },
};

async function eraseEntries(database, entryIds) {
  await deleteEntries(database, entryIds);
  await compactJournal(database);
}

/** Returns the markers present in any decrypted page, free pages included. */
async function findMarkersInPages(database, markers = Object.values(MARKERS)) {
  const rows = await database.read((_orm, connection) =>
    connection.query('SELECT data FROM sqlite_dbpage', [])
  );
  const bytes = Buffer.concat(rows.map(([page]) => Buffer.from(page)));
  return markers.filter((marker) => bytes.includes(marker));
}

/** Creates the entry "target" among 200 others, with a marker in each kind of related text. */
async function createJournalWithMarkers(entryText) {
  const confessions = Array.from({ length: 200 }, (_, index) =>
    createEntry({ id: `other-${index}` })
  );
  confessions.splice(100, 0, createEntry({ id: 'target', text: entryText }));
  const reflection = createReflection({
    confessionId: 'target',
    text: MARKERS.reflection,
    parts: { opening: MARKERS.reflection },
  });
  const { database } = await createJournal({ confessions, reflections: [reflection] });
  await keepStep(database, { confessionId: 'target', text: MARKERS.step });
  await layDownEntry(database, { entryId: 'target', note: MARKERS.replacedNote });
  await bringBackEntry(database, 'target');
  await layDownEntry(database, { entryId: 'target', note: MARKERS.note });
  await writeDraft(database, 'target', { text: MARKERS.draft, source: 'typed' });
  return { database, entryIds: confessions.map(({ id }) => id) };
}

test('the page scan finds text that has not been erased', async () => {
  const { database } = await createJournalWithMarkers(MARKERS.entry);
  const { entry, reflection, step, note, draft } = MARKERS;
  expect(await findMarkersInPages(database)).toEqual([entry, reflection, step, note, draft]);
});

test.each([
  ['a short entry', MARKERS.entry],
  ['an entry with overflow pages', `${MARKERS.entry} `.repeat(990)],
])('erasing %s leaves its text in no page', async (_name, entryText) => {
  const { database } = await createJournalWithMarkers(entryText);
  await eraseEntries(database, ['target']);
  expect(await findMarkersInPages(database)).toEqual([]);
});

test('erasing many entries at once leaves their text in no page', async () => {
  const { database, entryIds } = await createJournalWithMarkers(MARKERS.entry);
  await eraseEntries(database, entryIds);
  expect(await findMarkersInPages(database)).toEqual([]);
});

test('a discarded examination leaves its note in no page', async () => {
  const { database } = await createJournal();
  await saveProgress(database, { examinationId: 'day', progress: NOTE_PROGRESS });
  await discardProgress(database, 'day');
  expect(await findMarkersInPages(database)).toEqual([]);
});

test('erasing an entry that came from an examination leaves its note in no page', async () => {
  const { database } = await createJournal();
  const examination = { id: 'day', pages: [{ id: 'first', questions: [] }] };
  await saveProgress(database, { examinationId: 'day', progress: NOTE_PROGRESS });
  await finishExamination(database, { examination, answers: NOTE_PROGRESS.answers });
  await saveEntry(database, { ...(await getDraft(database, NEW_DRAFT_ID)), id: 'target' });
  await eraseEntries(database, ['target']);
  expect(await findMarkersInPages(database)).toEqual([]);
});

test('erasing removes the stale copies left by page rebalancing', async () => {
  const repeatCounts = fc.sample(fc.noBias(fc.integer({ min: 1, max: 60 })), 300);
  // Each id is also the marker of its entry's text.
  const confessions = repeatCounts.map((repeatCount, index) =>
    createEntry({ id: `qz${index}q`, text: `qz${index}q `.repeat(repeatCount) })
  );
  const { database } = await createJournal({ confessions });
  // Rows that grow make SQLite move their neighbours between pages.
  for (const { id, text } of confessions) await layDownEntry(database, { entryId: id, note: text });

  const erasedIds = confessions.filter((_, index) => index % 3 === 0).map(({ id }) => id);
  await eraseEntries(database, erasedIds);
  expect(await findMarkersInPages(database, erasedIds)).toEqual([]);
});

test('a compacted journal reopens with the same rows', async () => {
  const { storage, database } = await createJournal({ confessions: [createEntry()] });
  await compactJournal(database);
  await database.close();
  expect((await readSections(await openJournal(storage))).confessions).toEqual([createEntry()]);
});

test('search still finds the remaining entries after an erasure', async () => {
  const confessions = [createEntry({ id: 'erased' }), createEntry({ id: 'kept' })];
  const { database } = await createJournal({ confessions });
  await keepStep(database, { confessionId: 'kept', text: 'Apologise tonight' });
  await eraseEntries(database, ['erased']);
  expect((await searchArchive(database, 'apologise')).results).toMatchObject([{ id: 'kept' }]);
});
