import fc from 'fast-check';
import { formatProgress, selectActivePlans } from '@/core/plans/progress';
import { openTestJournal } from '@/test/support/journalStorage';
import { listPlans, resetPlan, setDayDone } from './planStore';

const planId = 'penitential-psalms';
const ALL_DAYS = [1, 2, 3, 4, 5, 6, 7];

let database;
beforeEach(async () => {
  database = await openTestJournal();
});
afterEach(() => jest.restoreAllMocks());

async function getProgress(id = planId) {
  return (await listPlans(database)).find(({ plan }) => plan.id === id);
}

async function markDaysDone(days, id = planId) {
  for (const day of days) await setDayDone(database, { planId: id, day, isDone: true });
}

const setTime = (timestamp) => jest.spyOn(Date, 'now').mockReturnValue(timestamp);

test('after any sequence of updates, nextDay is the first day not done', async () => {
  const update = fc.tuple(fc.constantFrom(...ALL_DAYS), fc.boolean());
  await fc.assert(
    fc.asyncProperty(fc.array(update), async (updates) => {
      await resetPlan(database, planId);
      for (const [day, isDone] of updates) await setDayDone(database, { planId, day, isDone });
      const isDoneByDay = new Map(updates);
      const expected = ALL_DAYS.find((day) => !isDoneByDay.get(day));
      expect((await getProgress()).nextDay?.day).toBe(expected);
    }),
    { numRuns: 30 }
  );
});

test('marking a day twice keeps its first timestamp', async () => {
  setTime(1000);
  await markDaysDone([1]);
  setTime(2000);
  await markDaysDone([1]);
  expect((await getProgress()).lastDoneAt).toBe(1000);
});

test('resetPlan clears only its own plan', async () => {
  await markDaysDone([1, 2]);
  await markDaysDone([1], 'grief');
  await resetPlan(database, planId);
  expect((await getProgress()).doneDays).toEqual([]);
  expect((await getProgress('grief')).doneDays).toEqual([1]);
});

test('a stored day that the plan does not have is ignored', async () => {
  await markDaysDone([1, 99]);
  expect((await getProgress()).doneDays).toEqual([1]);
});

test('active plans are ordered by last use', async () => {
  setTime(1000);
  await markDaysDone([1]);
  setTime(2000);
  await markDaysDone([1], 'grief');
  const activePlans = selectActivePlans(await listPlans(database));
  expect(activePlans.map(({ plan }) => plan.id)).toEqual(['grief', planId]);
});

test('a finished plan is not active', async () => {
  await markDaysDone(ALL_DAYS);
  expect(selectActivePlans(await listPlans(database))).toEqual([]);
});

test.each([
  [[], '7 days'],
  [[1, 3], '2 of 7 days done'],
  [ALL_DAYS, 'All 7 days done'],
])('done days %j are formatted as "%s"', async (days, expected) => {
  await markDaysDone(days);
  expect(formatProgress(await getProgress())).toBe(expected);
});
