import { findConsecutiveRuns, getChartRange, getDateX } from './chartLayout';

const createDays = (dates) => dates.map((localDate) => ({ localDate }));

test('the range ends today if the last check-in is earlier', () => {
  expect(getChartRange(createDays(['2026-06-10']), '2026-06-30')).toEqual({
    startDate: '2026-06-01',
    endDate: '2026-06-30',
  });
});

test('the range extends to a check-in dated tomorrow', () => {
  expect(getChartRange(createDays(['2026-07-01']), '2026-06-30')).toEqual({
    startDate: '2026-06-01',
    endDate: '2026-07-01',
  });
});

test('x is proportional to the date', () => {
  expect(
    getDateX('2026-06-11', { startDate: '2026-06-01', endDate: '2026-06-30' }, 290)
  ).toBeCloseTo(100);
});

test('a missing date ends a run', () => {
  const days = createDays(['2026-05-31', '2026-06-01', '2026-06-03', '2026-06-09', '2026-06-10']);
  expect(findConsecutiveRuns(days)).toEqual([
    { startIndex: 0, endIndex: 1 },
    { startIndex: 2, endIndex: 2 },
    { startIndex: 3, endIndex: 4 },
  ]);
});
