import {
  createJournal,
  exportToText,
  readSections,
  restoreFile,
} from '@/test/support/journalFiles';
import {
  createDraft,
  createEntry,
  createReflection,
  RESTORED_SAMPLE_JOURNAL,
  SAMPLE_JOURNAL,
  SAMPLE_TIME,
  SAMPLE_UID,
} from '@/test/support/sampleJournal';

const LATER_TIME = SAMPLE_TIME + 1000;
const ENTRY = createEntry({ text: 'The first wording.' });
const EDITED_ENTRY = createEntry({ text: 'The second wording.', updatedAt: LATER_TIME });
const FAILED_REQUEST = createReflection({ status: 'failed', failure: 'offline' });

/** Restores twice, so every test also shows that a repeated restore changes nothing. */
async function mergeJournals({ local, file, uid = SAMPLE_UID }) {
  const journal = await createJournal(local);
  const exportText = await exportToText(await createJournal(file));
  const result = await restoreFile(journal, exportText, { uid });
  await restoreFile(journal, exportText, { uid });
  return { ...(await readSections(journal.database)), result };
}

test('restoring again adds no duplicates', async () => {
  expect(await mergeJournals({ file: SAMPLE_JOURNAL })).toMatchObject(RESTORED_SAMPLE_JOURNAL);
});

test('a file never brings Premium, a uid or a lock setting', async () => {
  const account = [{ ...SAMPLE_JOURNAL.account[0], uid: 'other-user', lockEnabled: false }];
  const merged = await mergeJournals({
    local: { account },
    file: SAMPLE_JOURNAL,
    uid: 'other-user',
  });
  expect(merged).toMatchObject({ account, entitlement: [] });
});

test.each(['other-user', null])(
  'uid %s gets none of the file’s posts, marks or reports',
  async (uid) => {
    const merged = await mergeJournals({ file: SAMPLE_JOURNAL, uid });
    expect(merged).toMatchObject({ posts: [], prayerMarks: [], postReports: [] });
  }
);

test('a file cannot start a deletion', async () => {
  const storedValues = [{ key: 'account.deletionStage', json: '"confirmed"' }];
  expect((await mergeJournals({ file: { storedValues } })).storedValues).toEqual([]);
});

describe.each([
  ['confessions', { text: 'Edited.', laidDownAt: LATER_TIME, updatedAt: LATER_TIME }],
  ['keptSteps', { status: 'done', updatedAt: LATER_TIME }],
  ['examinationAnswers', { note: 'Edited.', updatedAt: LATER_TIME }],
  ['pastoralVisits', { visitedAt: LATER_TIME }],
  ['checkIns', { mood: 5, tags: ['Work'], updatedAt: LATER_TIME }],
  ['verseNotes', { text: 'Edited.', updatedAt: LATER_TIME }],
])('in %s', (sectionName, changes) => {
  const [firstRow, ...otherRows] = SAMPLE_JOURNAL[sectionName];
  const editedRows = [{ ...firstRow, ...changes }, ...otherRows];
  const editedJournal = { ...SAMPLE_JOURNAL, [sectionName]: editedRows };

  test('a newer edit on the phone is kept', async () => {
    const merged = await mergeJournals({ local: editedJournal, file: SAMPLE_JOURNAL });
    expect(merged[sectionName]).toEqual(editedRows);
  });

  test('a newer edit in the file is applied', async () => {
    const merged = await mergeJournals({ local: SAMPLE_JOURNAL, file: editedJournal });
    expect(merged[sectionName]).toEqual(editedRows);
  });
});

test('the result counts added and updated entries', async () => {
  const { result } = await mergeJournals({
    local: { confessions: [ENTRY, createEntry({ id: 'same' })] },
    file: {
      confessions: [EDITED_ENTRY, createEntry({ id: 'same' }), createEntry({ id: 'added' })],
    },
  });
  expect(result).toMatchObject({ addedEntryCount: 1, updatedEntryCount: 1 });
});

test('an edit survives as a draft when the file’s copy was laid down later', async () => {
  const laidDownAt = LATER_TIME + 1;
  const { drafts } = await mergeJournals({
    local: { confessions: [EDITED_ENTRY] },
    file: { confessions: [{ ...ENTRY, laidDownAt, updatedAt: laidDownAt }] },
  });
  expect(drafts).toMatchObject([{ id: 'new', text: EDITED_ENTRY.text }]);
});

test('a crisis flag on either copy of the same text is kept', async () => {
  const { confessions } = await mergeJournals({
    local: { confessions: [ENTRY] },
    file: { confessions: [{ ...ENTRY, crisisFlag: true }] },
  });
  expect(confessions[0].crisisFlag).toBe(true);
});

describe('reflections', () => {
  const answered = { confessions: [ENTRY], reflections: [createReflection()] };
  const unanswered = { confessions: [ENTRY], reflections: [FAILED_REQUEST] };
  const edited = { confessions: [EDITED_ENTRY] };

  /** Each rule must hold whichever of the two copies is the file. */
  async function expectMergedReflections(first, second, expectedRows) {
    expect((await mergeJournals({ local: first, file: second })).reflections).toEqual(expectedRows);
    expect((await mergeJournals({ local: second, file: first })).reflections).toEqual(expectedRows);
  }

  test('one that answers an earlier wording is marked outdated', () =>
    expectMergedReflections(answered, edited, [createReflection({ isOutdated: true })]));

  test('the later of two for the same text is kept', async () => {
    const reflections = [createReflection({ id: 'later', createdAt: LATER_TIME })];
    await expectMergedReflections(answered, { ...answered, reflections }, reflections);
  });

  test('one for the current text is preferred to a later one for an earlier wording', async () => {
    const reflections = [createReflection({ id: 'current', createdAt: SAMPLE_TIME - 1 })];
    await expectMergedReflections(answered, { ...edited, reflections }, reflections);
  });

  test('a failed request gives way to the result of its retry', () =>
    expectMergedReflections(answered, unanswered, answered.reflections));

  test('a failed request for an earlier wording is dropped', () =>
    expectMergedReflections(unanswered, edited, []));

  test('a request that was in flight comes back as interrupted', async () => {
    const file = { ...answered, reflections: [createReflection({ status: 'pending' })] };
    expect((await mergeJournals({ file })).reflections).toMatchObject([
      { status: 'failed', failure: 'interrupted' },
    ]);
  });
});

describe('drafts', () => {
  test('a different draft is appended to the phone’s, and the result says so', async () => {
    const { drafts, result } = await mergeJournals({
      local: { drafts: [createDraft({ text: 'On the phone' })] },
      file: { drafts: [createDraft({ text: 'In the file' })] },
    });
    expect(drafts).toMatchObject([{ text: 'On the phone\n\nIn the file' }]);
    expect(result.appendedDraftCount).toBe(1);
  });

  test('a later continuation replaces the phone’s draft', async () => {
    const drafts = [createDraft({ text: 'I began and went on', updatedAt: LATER_TIME })];
    const local = { drafts: [createDraft({ text: 'I began' })] };
    expect((await mergeJournals({ local, file: { drafts } })).drafts).toEqual(drafts);
  });

  test('a draft that has since been saved as an entry does not come back', async () => {
    const file = { drafts: [createDraft({ text: 'The second' })] };
    expect((await mergeJournals({ local: { confessions: [EDITED_ENTRY] }, file })).drafts).toEqual(
      []
    );
  });

  test('an unsaved edit older than the entry’s last edit moves to the new draft', async () => {
    const file = {
      confessions: [ENTRY],
      drafts: [createDraft({ id: ENTRY.id, text: 'Abandoned' })],
    };
    const { drafts } = await mergeJournals({ local: { confessions: [EDITED_ENTRY] }, file });
    expect(drafts).toMatchObject([{ id: 'new', text: 'Abandoned' }]);
  });
});

test('a failure in the last section rolls back the whole restore', async () => {
  const journal = await createJournal();
  const rowsBefore = await readSections(journal.database);
  await journal.database.write((_orm, connection) =>
    connection.execute(
      `CREATE TRIGGER fail BEFORE INSERT ON stored_values BEGIN SELECT RAISE(FAIL, 'full'); END`
    )
  );
  const exportText = await exportToText(await createJournal(SAMPLE_JOURNAL));
  await expect(restoreFile(journal, exportText)).rejects.toMatchObject({ name: 'DatabaseError' });
  expect(await readSections(journal.database)).toEqual(rowsBefore);
});

test('progress rises to 1', async () => {
  const fractions = [];
  const exportText = await exportToText(await createJournal(SAMPLE_JOURNAL));
  await restoreFile(await createJournal(), exportText, {
    onProgress: (fraction) => fractions.push(fraction),
  });
  expect(fractions[0]).toBeLessThan(1);
  expect(fractions).toEqual([...fractions].sort());
  expect(fractions.at(-1)).toBe(1);
});
