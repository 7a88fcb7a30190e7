import fc from 'fast-check';
import { addDays } from '@/core/peace/dateRanges';
import { describeHighlights } from '@/core/peace/highlights';
import { getTagKey } from '@/core/peace/tags';
import { deleteAllCheckIns, insertCheckIns } from '@/test/support/checkIns';
import { openTestJournal } from '@/test/support/journalStorage';
import { planProgress } from '../database/schema/bible';
import { confessions } from '../database/schema/journal';
import { loadInsights } from './loadInsights';

// A Monday.
const TODAY = '2026-01-12';

let database;

beforeEach(async () => {
  database = await openTestJournal();
});

const getInsights = async (period = 30) => (await loadInsights(database, period, TODAY)).insights;

/** Inserts one check-in for each of the last `dayCount` days. `getFields` receives days ago. */
function insertDays(dayCount, getFields = () => ({})) {
  const rows = Array.from({ length: dayCount }, (_, daysAgo) => ({
    localDate: addDays(TODAY, -daysAgo),
    ...getFields(daysAgo),
  }));
  return insertCheckIns(database, rows);
}

function insertEntry(daysAgo, id = `entry-${daysAgo}`) {
  const entry = {
    id,
    localDate: addDays(TODAY, -daysAgo),
    createdAt: 0,
    updatedAt: 0,
    source: 'typed',
    crisisFlag: false,
    text: 'An entry',
  };
  return database.write((orm) => orm.insert(confessions).values(entry));
}

function insertPlanDay(daysAgo) {
  const progress = {
    planId: 'rest',
    day: daysAgo + 1,
    doneAt: 0,
    localDate: addDays(TODAY, -daysAgo),
  };
  return database.write((orm) => orm.insert(planProgress).values(progress));
}

test('6 check-ins are insufficient', async () => {
  await insertDays(6);
  expect(await loadInsights(database, 30, TODAY)).toEqual({
    status: 'insufficient_data',
    checkInCount: 6,
  });
});

test.each([
  [30, 30],
  [90, 90],
  ['all', 100],
])('period %s covers %i of 100 days', async (period, expectedCount) => {
  await insertDays(100);
  expect((await getInsights(period)).overall.checkInCount).toBe(expectedCount);
});

test('a weekday without check-ins has a null mean', async () => {
  await insertDays(7, () => ({ localDate: TODAY }));
  expect((await getInsights()).byWeekday[6]).toMatchObject({
    weekdayName: 'Sunday',
    checkInCount: 0,
    meanMood: null,
  });
});

test('mean calm excludes check-ins without a calm rating', async () => {
  await insertDays(7, (daysAgo) => ({ calm: [2, 5][daysAgo] ?? null }));
  expect((await getInsights()).overall).toMatchObject({ calmCount: 2, meanCalm: 3.5 });
});

test('mood is averaged for each calm rating', async () => {
  await insertDays(
    7,
    (daysAgo) =>
      [
        { calm: 1, mood: 1 },
        { calm: 1, mood: 2 },
        { calm: 5, mood: 4 },
      ][daysAgo]
  );
  expect((await getInsights()).byCalm).toMatchObject([
    { calm: 1, meanMood: 1.5, checkInCount: 2 },
    { calm: 5, meanMood: 4, checkInCount: 1 },
  ]);
});

test('the previous month is complete regardless of the period', async () => {
  await insertDays(50, (daysAgo) => ({ mood: daysAgo < 12 ? 4 : 2 }));
  expect(await getInsights(30)).toMatchObject({
    currentMonth: { month: '2026-01', meanMood: 4, checkInCount: 12 },
    previousMonth: { month: '2025-12', meanMood: 2, checkInCount: 31 },
  });
});

test('days with an entry or a plan day are separated from other days', async () => {
  await insertDays(7, (daysAgo) => ({ mood: [5, 4][daysAgo] ?? 2 }));
  await insertEntry(0);
  await insertPlanDay(1);
  expect(await getInsights()).toMatchObject({
    activityDays: { dayCount: 2, meanMood: 4.5 },
    otherDays: { dayCount: 5, meanMood: 2 },
  });
});

test('a day with several activities counts once', async () => {
  await insertDays(7);
  await insertEntry(0, 'first');
  await insertEntry(0, 'second');
  await insertPlanDay(0);
  expect((await getInsights()).activityDays.dayCount).toBe(1);
});

test('restored spellings of a tag merge under the most frequent one', async () => {
  const rows = [
    { mood: 1, tags: ['Work'] },
    { mood: 2, tags: ['Work', 'WORK'] },
    { mood: 3, tags: [' work ', ' '] },
  ];
  await insertDays(7, (daysAgo) => rows[daysAgo]);
  expect((await getInsights()).byTag).toMatchObject([
    { tag: 'Work', checkInCount: 3, meanMood: 2 },
  ]);
});

test('a tag count equals the number of rows with any spelling of the tag', async () => {
  const spelling = fc.constantFrom(
    'Work',
    ' work ',
    'Café',
    'CAFE',
    'Mum’s  house',
    "mum's house",
    '"%_\\',
    '12',
    '🙏'
  );
  const tagLists = fc.array(fc.array(spelling, { maxLength: 5 }), { minLength: 7, maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(tagLists, spelling, async (tagsByDay, tag) => {
      await deleteAllCheckIns(database);
      await insertDays(tagsByDay.length, (daysAgo) => ({ tags: tagsByDay[daysAgo] }));
      const isSameTag = (other) => getTagKey(other) === getTagKey(tag);
      const summary = (await getInsights()).byTag.find((row) => isSameTag(row.tag));
      expect(summary?.checkInCount ?? 0).toBe(
        tagsByDay.filter((tags) => tags.some(isSameTag)).length
      );
    })
  );
});

describe('highlights', () => {
  const getHighlights = async () => describeHighlights(await getInsights('all'));

  test('describe a consistently lower weekday', async () => {
    await insertDays(28, (daysAgo) => ({ mood: daysAgo % 7 === 0 ? 2 : 4 }));
    expect(await getHighlights()).toEqual([
      'Your mood was lower on Mondays: 2.0, against 4.0 on other days.',
    ]);
  });

  test('describe a consistently higher tag', async () => {
    await insertDays(12, (daysAgo) => (daysAgo < 5 ? { mood: 5, tags: ['Choir'] } : {}));
    expect(await getHighlights()).toEqual([
      'Your mood was higher in check-ins tagged “Choir”: 5.0, against 3.0 in the others.',
    ]);
  });

  test('describe consistently higher activity days', async () => {
    await insertDays(12, (daysAgo) => ({ mood: daysAgo < 4 ? 4 : 3 }));
    for (const daysAgo of [0, 1, 2, 3]) await insertEntry(daysAgo);
    expect(await getHighlights()).toEqual([
      'Your mood was higher on days when you wrote or did a plan day: 4.0, against 3.0 on other days.',
    ]);
  });

  test('are limited to two', async () => {
    await insertDays(28, (daysAgo) => (daysAgo % 7 === 0 ? { mood: 1, tags: ['Work'] } : {}));
    for (const daysAgo of [0, 7, 14, 21]) await insertEntry(daysAgo);
    expect(await getHighlights()).toHaveLength(2);
  });

  test('ignore many check-ins from a single day', async () => {
    await insertDays(14);
    await insertDays(20, () => ({ localDate: TODAY, mood: 1, tags: ['Work'] }));
    expect(await getHighlights()).toEqual([]);
  });

  test('do not attribute one outlier day to its weekday', async () => {
    await insertDays(28, () => ({ mood: 4 }));
    await insertDays(8, () => ({ localDate: TODAY, mood: 1 }));
    expect(await getHighlights()).toEqual([]);
  });

  test('are empty if the mood is constant', async () => {
    await insertDays(60, () => ({ tags: ['Work'] }));
    expect(await getHighlights()).toEqual([]);
  });

  test('ignore a difference that is small relative to the variance', async () => {
    await insertDays(28, (daysAgo) => ({
      mood: daysAgo % 2 === 0 ? 5 : 1,
      tags: [0, 1, 2, 4].includes(daysAgo) ? ['Work'] : [],
    }));
    expect(await getHighlights()).toEqual([]);
  });
});
