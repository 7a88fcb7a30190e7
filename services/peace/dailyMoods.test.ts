import { insertCheckIns } from '@/test/support/checkIns';
import { openTestJournal } from '@/test/support/journalStorage';
import { listTagSuggestions } from './checkInStore';
import { getRecentMoods, listCheckInMonths, listMonthMoods } from './dailyMoods';

const TODAY = '2026-06-30';

let database;

beforeEach(async () => {
  database = await openTestJournal();
});

const insertOnDates = (dates) =>
  insertCheckIns(
    database,
    dates.map((localDate) => ({ localDate }))
  );

/** Returns the query plan of the first statement that `runQuery` executes. */
async function explainFirstStatement(runQuery) {
  const connection = await database.read(async (_orm, sqlConnection) => sqlConnection);
  const querySpy = jest.spyOn(connection, 'query');
  await runQuery();
  const [sql, parameters] = querySpy.mock.calls[0];
  const rows = await connection.query(`EXPLAIN QUERY PLAN ${sql}`, parameters);
  return rows.map((row) => row.at(-1));
}

test('check-ins on one date are aggregated into one point', async () => {
  await insertCheckIns(database, [
    { localDate: TODAY, mood: 2 },
    { localDate: TODAY, mood: 5 },
  ]);
  const { days } = await getRecentMoods(database, TODAY);
  expect(days).toEqual([{ localDate: TODAY, meanMood: 3.5, minMood: 2, checkInCount: 2 }]);
});

test('the chart covers 30 days including today', async () => {
  await insertOnDates(['2026-05-31', '2026-06-01', TODAY]);
  const { days } = await getRecentMoods(database, TODAY);
  expect(days.map((day) => day.localDate)).toEqual(['2026-06-01', TODAY]);
});

test.each([
  [[TODAY], false],
  [[TODAY, TODAY], true],
  [['2020-01-01', TODAY], true],
  [['2020-01-01', '2020-01-02'], false],
])('with check-ins on %j, canShowChart is %s', async (dates, expected) => {
  await insertOnDates(dates);
  expect((await getRecentMoods(database, TODAY)).canShowChart).toBe(expected);
});

test('a month includes its first and last day only', async () => {
  await insertOnDates(['2024-01-31', '2024-02-01', '2024-02-29', '2024-03-01']);
  const days = await listMonthMoods(database, '2024-02');
  expect(days.map((day) => day.localDate)).toEqual(['2024-02-01', '2024-02-29']);
});

test('months with check-ins are listed once, newest first', async () => {
  await insertOnDates(['2019-03-04', '2026-06-01', TODAY]);
  expect(await listCheckInMonths(database)).toEqual(['2026-06', '2019-03']);
});

test('the chart query is an index range search', async () => {
  const plan = await explainFirstStatement(() => getRecentMoods(database, TODAY));
  expect(plan).toEqual([expect.stringContaining('SEARCH check_ins USING COVERING INDEX')]);
});

test('the tag suggestion query reads in index order, without sorting the table', async () => {
  const plan = await explainFirstStatement(() => listTagSuggestions(database));
  expect(plan).toEqual([expect.stringContaining('USING INDEX check_ins_by_local_date')]);
});
