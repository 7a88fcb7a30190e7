import { toLocalDate } from '@/core/time/dates';
import { createJournal, insertSections } from '@/test/support/journalFiles';
import { createEntry, createReflection } from '@/test/support/sampleJournal';
import { writeStoredValue } from '../database/storedValues';
import { LAST_QUOTA_STATUS } from '../guidance/guidanceState';
import { recordCrisis } from '../guidance/reflectionStore';
import { layDownEntries } from './layDownStore';
import { qualifiesForRepeatNotice } from './repeatedEntries';

const HOUR_MS = 60 * 60 * 1000;
const NOW = new Date(2026, 2, 3, 0, 30).getTime();

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(NOW));
afterEach(() => jest.restoreAllMocks());

/** Creates "entry-1", "entry-2" and so on, one for each age, all with the same text. */
async function createRepeats(agesInHours, text = 'I had a bad thought during prayer') {
  const confessions = agesInHours.map((ageInHours, index) => {
    const createdAt = NOW - ageInHours * HOUR_MS;
    return createEntry({
      id: `entry-${index + 1}`,
      text,
      createdAt,
      localDate: toLocalDate(createdAt),
    });
  });
  return (await createJournal({ confessions })).database;
}

test('the third repeat qualifies, across midnight', async () => {
  expect(await qualifiesForRepeatNotice(await createRepeats([2, 1, 0]), 'entry-3')).toBe(true);
});

test('the second repeat does not qualify', async () => {
  expect(await qualifiesForRepeatNotice(await createRepeats([2, 1, 0]), 'entry-2')).toBe(false);
});

test('repeats spread over more than 24 hours do not qualify', async () => {
  expect(await qualifiesForRepeatNotice(await createRepeats([25, 1, 0]), 'entry-3')).toBe(false);
});

test('a repeat older than 24 hours no longer qualifies', async () => {
  expect(await qualifiesForRepeatNotice(await createRepeats([27, 26, 25]), 'entry-3')).toBe(false);
});

test('entries on other subjects are not counted', async () => {
  const database = await createRepeats([2, 1]);
  const entry = createEntry({
    id: 'other',
    text: 'I lied at work',
    createdAt: NOW,
    localDate: toLocalDate(NOW),
  });
  await insertSections(database, { confessions: [entry] });
  expect(await qualifiesForRepeatNotice(database, 'other')).toBe(false);
});

test('laid-down repeats are counted', async () => {
  const database = await createRepeats([2, 1, 0]);
  await layDownEntries(database, ['entry-1', 'entry-2']);
  expect(await qualifiesForRepeatNotice(database, 'entry-3')).toBe(true);
});

test('repeats with an abuse phrase do not qualify', async () => {
  const database = await createRepeats([2, 1, 0], 'My husband hit me again');
  expect(await qualifiesForRepeatNotice(database, 'entry-3')).toBe(false);
});

test('a repeat flagged as a crisis does not qualify', async () => {
  const database = await createRepeats([2, 1, 0]);
  await recordCrisis(database, 'entry-3');
  expect(await qualifiesForRepeatNotice(database, 'entry-3')).toBe(false);
});

test('a repeat does not qualify if the server flagged an earlier duplicate', async () => {
  const database = await createRepeats([2, 1, 0]);
  const reflection = createReflection({ confessionId: 'entry-1', support: 'abuse' });
  await insertSections(database, { reflections: [reflection] });
  expect(await qualifiesForRepeatNotice(database, 'entry-3')).toBe(false);
});

test('a repeat about the writer’s own violence does not qualify', async () => {
  const database = await createRepeats([2, 1, 0]);
  const reflection = createReflection({ confessionId: 'entry-3', theme: 'violence' });
  await insertSections(database, { reflections: [reflection] });
  expect(await qualifiesForRepeatNotice(database, 'entry-3')).toBe(false);
});

test('a repeat without a reflection does not qualify while the quota is exhausted', async () => {
  const database = await createRepeats([2, 1, 0]);
  const quota = { remaining: 0, limit: 5, resetsAt: new Date(NOW + HOUR_MS).toISOString() };
  await database.write((orm) => writeStoredValue(orm, LAST_QUOTA_STATUS, quota));
  expect(await qualifiesForRepeatNotice(database, 'entry-3')).toBe(false);
});
