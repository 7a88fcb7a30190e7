import { EMPTY_CHECK_IN_FORM } from '@/core/peace/checkInSchema';
import { createContent, insertCheckIns } from '@/test/support/checkIns';
import { openTestJournal } from '@/test/support/journalStorage';
import { readStoredValue, writeStoredValue } from '../database/storedValues';
import { FutureDateError } from './checkInErrors';
import {
  addCheckInForToday,
  deleteCheckIn,
  getCheckIn,
  listTagSuggestions,
  saveCheckIn,
} from './checkInStore';
import { getRecentMoods } from './dailyMoods';
import { loadInsights } from './loadInsights';
import { CHECK_IN_DRAFT } from './storedValues';

const YESTERDAY = '2026-06-09';
const TODAY = '2026-06-10';
const TOMORROW = '2026-06-11';
const ID = 'check-in-1';

let database;

beforeEach(async () => {
  database = await openTestJournal();
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(`${TODAY}T12:00`));
});

afterEach(() => jest.restoreAllMocks());

const saveMood = (localDate, mood) =>
  saveCheckIn(database, createContent({ id: ID, localDate, mood }));
const getChartDays = async () => (await getRecentMoods(database, TODAY)).days;

test('editing a backdated check-in leaves one point with the new mood', async () => {
  await saveMood(YESTERDAY, 2);
  await saveMood(YESTERDAY, 4);
  expect(await getChartDays()).toMatchObject([
    { localDate: YESTERDAY, meanMood: 4, checkInCount: 1 },
  ]);
});

test('an edit updates updatedAt and keeps at', async () => {
  const createdAt = Date.now();
  await saveMood(TODAY, 2);
  Date.now.mockReturnValue(createdAt + 1000);
  await saveMood(TODAY, 4);
  expect(await getCheckIn(database, ID)).toMatchObject({
    at: createdAt,
    updatedAt: createdAt + 1000,
  });
});

test('a check-in can be moved to an earlier date', async () => {
  await saveMood(TODAY, 2);
  await saveMood(YESTERDAY, 2);
  expect(await getChartDays()).toMatchObject([{ localDate: YESTERDAY }]);
});

test('a deleted check-in is removed from the chart', async () => {
  await saveMood(YESTERDAY, 2);
  await deleteCheckIn(database, ID);
  expect(await getChartDays()).toEqual([]);
});

test('a deleted check-in is removed from insights', async () => {
  await insertCheckIns(database, Array(7).fill({ localDate: TODAY, mood: 5 }));
  await saveMood(YESTERDAY, 2);
  await deleteCheckIn(database, ID);
  const { insights } = await loadInsights(database, 30, TODAY);
  expect(insights.overall).toMatchObject({ checkInCount: 7, meanMood: 5 });
});

test('a new check-in dated tomorrow is rejected', async () => {
  await expect(saveMood(TOMORROW, 3)).rejects.toThrow(FutureDateError);
  expect(await getCheckIn(database, ID)).toBeNull();
});

test('moving a check-in to tomorrow is rejected', async () => {
  await saveMood(TODAY, 3);
  await expect(saveMood(TOMORROW, 3)).rejects.toThrow(FutureDateError);
});

test('adding a check-in for today clears the draft', async () => {
  const draft = { ...EMPTY_CHECK_IN_FORM, note: 'Tired' };
  await database.write((orm) => writeStoredValue(orm, CHECK_IN_DRAFT, draft));
  await addCheckInForToday(database, createContent({ note: 'Tired' }));
  expect(await database.read((orm) => readStoredValue(orm, CHECK_IN_DRAFT))).toEqual(
    EMPTY_CHECK_IN_FORM
  );
});

test('tag suggestions list used tags by frequency before the defaults', async () => {
  await insertCheckIns(database, [
    { localDate: TODAY, tags: ['Prayer', 'Choir'] },
    { localDate: YESTERDAY, tags: [' choir '] },
  ]);
  expect((await listTagSuggestions(database)).slice(0, 3)).toEqual(['Choir', 'Prayer', 'Family']);
});
