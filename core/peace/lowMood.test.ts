import { addDays } from './dateRanges';
import { shouldOfferHelp } from './lowMood';

const TODAY = '2026-06-20';

const createDays = (dayOffsets, minMood = 1) =>
  dayOffsets.map((offset) => ({ localDate: addDays(TODAY, offset), minMood }));

test.each([
  [[-1, 0], false],
  [[-2, -1, 0], true],
  [[-6, -3, 0], true],
  [[-7, -3, 0], false],
])('mood 1 at day offsets %j returns %s', (dayOffsets, expected) => {
  expect(shouldOfferHelp(createDays(dayOffsets), TODAY, null)).toBe(expected);
});

test('mood 2 does not trigger the offer', () => {
  expect(shouldOfferHelp(createDays([-2, -1, 0], 2), TODAY, null)).toBe(false);
});

test.each([
  [0, false],
  [-13, false],
  [-14, true],
  [1, false],
  [365, true],
])('a dismissal at day offset %i returns %s', (offset, expected) => {
  expect(shouldOfferHelp(createDays([-2, -1, 0]), TODAY, addDays(TODAY, offset))).toBe(expected);
});
