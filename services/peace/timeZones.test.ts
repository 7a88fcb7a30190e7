/** @jest-environment ./test/support/timeZoneEnvironment.js */
import fc from 'fast-check';
import { getChartRange, getDateX } from '@/core/peace/chartLayout';
import { describeDailyMood } from '@/core/peace/dailyMood';
import { toLocalDate } from '@/core/time/dates';
import { createContent, deleteAllCheckIns } from '@/test/support/checkIns';
import { openTestJournal } from '@/test/support/journalStorage';
import { addCheckInForToday, listCheckInsOnDate, saveCheckIn } from './checkInStore';
import { getRecentMoods } from './dailyMoods';
import { loadInsights } from './loadInsights';

const HOUR_MS = 3_600_000;

let database;

beforeEach(async () => {
  database = await openTestJournal();
});

afterEach(() => jest.restoreAllMocks());

function setClock(timeZone, time) {
  globalThis.setTimeZone(timeZone);
  jest.spyOn(Date, 'now').mockReturnValue(new Date(time).getTime());
}

function addCheckInAt(timeZone, time, mood = 3) {
  setClock(timeZone, time);
  return addCheckInForToday(database, createContent({ mood }));
}

async function getChartDays() {
  return (await getRecentMoods(database, toLocalDate(Date.now()))).days;
}

async function getChartDates() {
  return (await getChartDays()).map((day) => day.localDate);
}

test.each([
  ['Europe/Berlin', -120],
  ['America/Los_Angeles', 420],
])('setTimeZone(%s) changes the offset of Date to %i', (timeZone, expectedOffset) => {
  globalThis.setTimeZone(timeZone);
  expect(new Date('2024-06-03T12:00Z').getTimezoneOffset()).toBe(expectedOffset);
});

describe.each([
  ['Europe/Berlin', '2024-06-03T01:37+02:00'],
  ['America/Los_Angeles', '2024-06-03T23:30-07:00'],
])('a check-in in %s at %s', (timeZone, time) => {
  test('is charted on 3 June', async () => {
    await addCheckInAt(timeZone, time, 4);
    const [day] = await getChartDays();
    expect(describeDailyMood(day)).toBe('3 June, mood 4');
  });

  test('counts as a Monday', async () => {
    for (let index = 0; index < 7; index += 1) await addCheckInAt(timeZone, time);
    const { insights } = await loadInsights(database, 30, '2024-06-03');
    expect(insights.byWeekday[0]).toMatchObject({ weekdayName: 'Monday', checkInCount: 7 });
  });
});

test('two days logged in New York remain two days in Tokyo', async () => {
  await addCheckInAt('America/New_York', '2026-03-02T23:00-05:00');
  await addCheckInAt('America/New_York', '2026-03-03T08:00-05:00');
  globalThis.setTimeZone('Asia/Tokyo');
  expect(await getChartDates()).toEqual(['2026-03-02', '2026-03-03']);
});

describe('a check-in dated tomorrow after westward travel', () => {
  beforeEach(async () => {
    await addCheckInAt('Pacific/Auckland', '2026-03-03T08:00+13:00');
    setClock('Pacific/Honolulu', '2026-03-02T20:00-10:00');
  });

  test('remains on the chart', async () => {
    expect(await getChartDates()).toEqual(['2026-03-03']);
  });

  test('can be edited', async () => {
    const [{ id, localDate }] = await listCheckInsOnDate(database, '2026-03-03');
    await saveCheckIn(database, createContent({ id, localDate, mood: 5 }));
    expect(await getChartDays()).toMatchObject([{ localDate, meanMood: 5 }]);
  });
});

describe('for any time zone and clock change', () => {
  const timeZone = fc.constantFrom(
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
    'Australia/Lord_Howe',
    'Asia/Kathmandu',
    'Europe/Berlin',
    'America/Santiago',
    'America/New_York'
  );
  // Daylight saving transitions of those zones, a leap day and a year boundary.
  const baseDate = fc.constantFrom(
    '2026-03-08',
    '2026-03-29',
    '2026-04-05',
    '2026-09-06',
    '2026-10-25',
    '2026-11-01',
    '2028-02-29',
    '2027-01-01'
  );
  // Offsets are unordered, so the clock also moves backwards between check-ins.
  const checkIn = fc.record({
    timeZone,
    offsetMs: fc.integer({ min: -96 * HOUR_MS, max: 12 * HOUR_MS }),
  });
  const scenario = fc.record({
    baseDate,
    viewingZone: timeZone,
    checkIns: fc.array(checkIn, { minLength: 1, maxLength: 8 }),
  });

  /** Returns the local date of each check-in, computed independently through Intl. */
  async function runScenario({ baseDate, viewingZone, checkIns }) {
    await deleteAllCheckIns(database);
    const expectedDates = [];
    for (const { timeZone, offsetMs } of checkIns) {
      const time = Date.parse(baseDate) + offsetMs;
      await addCheckInAt(timeZone, time);
      expectedDates.push(new Date(time).toLocaleDateString('sv-SE', { timeZone }));
    }
    setClock(viewingZone, baseDate);
    return expectedDates.sort();
  }

  test('no day is moved, merged or dropped', async () => {
    await fc.assert(
      fc.asyncProperty(scenario, async (input) => {
        const expectedDates = await runScenario(input);
        const days = await getChartDays();
        const actualDates = days.flatMap((day) => Array(day.checkInCount).fill(day.localDate));
        expect(actualDates).toEqual(expectedDates);
      })
    );
  });

  test('each day has a distinct x coordinate inside the plot', async () => {
    await fc.assert(
      fc.asyncProperty(scenario, async (input) => {
        const expectedDates = await runScenario(input);
        const days = await getChartDays();
        const range = getChartRange(days, toLocalDate(Date.now()));
        const coordinates = days.map((day) => getDateX(day.localDate, range, 100));
        const visibleCoordinates = coordinates.filter((x) => x >= 0 && x <= 100);
        expect(new Set(visibleCoordinates).size).toBe(new Set(expectedDates).size);
      })
    );
  });
});
