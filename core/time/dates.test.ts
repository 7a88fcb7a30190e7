import fc from 'fast-check';
import { formatDayAndTime } from './dates';
import { getNextUtcMidnight, toUtcDay } from './utcDay';

const NOW = Date.parse('2027-01-08T22:00');

test.each([
  ['2027-01-08T21:14', 'Today, 9:14 pm'],
  ['2027-01-07T23:59', 'Yesterday, 11:59 pm'],
  ['2027-01-05T07:02', 'Tuesday, 7:02 am'],
  ['2027-01-01T07:02', '1 January'],
  ['2026-12-28T07:02', '28 December 2026'],
  ['2027-01-09T07:02', '9 January'],
])('%s is shown as "%s"', (localTime, expected) => {
  expect(formatDayAndTime(Date.parse(localTime), NOW)).toBe(expected);
});

test('the UTC day changes exactly at the next UTC midnight', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 4e12 }), (timestamp) => {
      const midnight = getNextUtcMidnight(timestamp).getTime();
      expect(toUtcDay(midnight - 1)).toBe(toUtcDay(timestamp));
      expect(toUtcDay(midnight)).not.toBe(toUtcDay(timestamp));
    })
  );
});
