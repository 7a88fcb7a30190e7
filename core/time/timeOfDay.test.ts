import fc from 'fast-check';
import { addMinutes, formatTimeOfDay } from './timeOfDay';

test.each([
  ['00:00', '12:00 am'],
  ['12:30', '12:30 pm'],
  ['21:05', '9:05 pm'],
])('%s is shown as %s', (time, expected) => {
  expect(formatTimeOfDay(time)).toBe(expected);
});

test('addMinutes agrees with date arithmetic in UTC', () => {
  fc.assert(
    fc.property(fc.integer({ min: -5_000, max: 5_000 }), (minutes) => {
      const expected = new Date(Date.UTC(2027, 0, 8, 21, minutes)).toISOString().slice(11, 16);
      expect(addMinutes('21:00', minutes)).toBe(expected);
    })
  );
});
