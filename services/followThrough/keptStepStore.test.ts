import { createJournal } from '@/test/support/journalFiles';
import { createEntry, createReflection } from '@/test/support/sampleJournal';
import { recordCrisis } from '../guidance/reflectionStore';
import { saveEntry } from '../journal/entryStore';
import { getKeptStep, keepStep, listVisibleSteps, setStepStatus } from './keptStepStore';
import { layDownEntry } from './layDownStore';

/** Keeps "Step 1" to "Step `stepCount`" in order, each from its own entry. */
async function createJournalWithSteps(stepCount, reflectionFields = {}) {
  const entries = Array.from({ length: stepCount }, (_, index) =>
    createEntry({ id: `entry-${index + 1}` })
  );
  const reflections = [createReflection({ confessionId: 'entry-1', ...reflectionFields })];
  const { database } = await createJournal({ confessions: entries, reflections });
  for (let stepNumber = 1; stepNumber <= stepCount; stepNumber++) {
    await keepStep(database, createSource(stepNumber));
  }
  return database;
}

const createSource = (stepNumber) => ({
  confessionId: `entry-${stepNumber}`,
  text: `Step ${stepNumber}`,
});
const listVisibleTexts = async (database) =>
  (await listVisibleSteps(database)).map(({ text }) => text);

async function closeStep(database, stepNumber, status) {
  const { id } = await getKeptStep(database, createSource(stepNumber));
  await setStepStatus(database, { id, status });
}

test('only the three latest steps are visible', async () => {
  const database = await createJournalWithSteps(4);
  expect(await listVisibleTexts(database)).toEqual(['Step 4', 'Step 3', 'Step 2']);
});

test.each(['done', 'dismissed'])('an earlier step replaces one that is %s', async (status) => {
  const database = await createJournalWithSteps(4);
  await closeStep(database, 3, status);
  expect(await listVisibleTexts(database)).toEqual(['Step 4', 'Step 2', 'Step 1']);
});

test('keeping a step twice does not duplicate it', async () => {
  const database = await createJournalWithSteps(1);
  await keepStep(database, createSource(1));
  expect(await listVisibleTexts(database)).toEqual(['Step 1']);
});

test('a step that is kept again is listed first', async () => {
  const database = await createJournalWithSteps(2);
  await closeStep(database, 1, 'done');
  await keepStep(database, createSource(1));
  expect(await listVisibleTexts(database)).toEqual(['Step 1', 'Step 2']);
});

test.each(['I want to kill myself', 'My husband hits me'])(
  'a step is hidden once its entry is edited to %j',
  async (text) => {
    const database = await createJournalWithSteps(1);
    await saveEntry(database, { id: 'entry-1', text, source: 'typed' });
    expect(await listVisibleTexts(database)).toEqual([]);
  }
);

test.each([{ support: 'abuse' }, { support: 'crisis' }, { theme: 'assault' }])(
  'a step is hidden if the reflection has %j',
  async (reflectionFields) => {
    const database = await createJournalWithSteps(1, reflectionFields);
    expect(await listVisibleTexts(database)).toEqual([]);
  }
);

test('a step is hidden if the lay-down note has a crisis phrase', async () => {
  const database = await createJournalWithSteps(1);
  await layDownEntry(database, { entryId: 'entry-1', note: 'I want to kill myself' });
  expect(await listVisibleTexts(database)).toEqual([]);
});

test('a step flagged by the server does not count towards the three', async () => {
  const database = await createJournalWithSteps(4);
  await recordCrisis(database, 'entry-4');
  expect(await listVisibleTexts(database)).toEqual(['Step 3', 'Step 2', 'Step 1']);
});
