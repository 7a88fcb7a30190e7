import { exportedAtSchema } from './exportFormat';

test('a timestamp with an offset is read as Unix milliseconds', () => {
  expect(exportedAtSchema.parse('2027-01-08T12:00:00+01:00')).toBe(Date.UTC(2027, 0, 8, 11));
});

test('a timestamp with an impossible offset is refused', () => {
  expect(exportedAtSchema.safeParse('2027-01-08T12:00:00+99:99').success).toBe(false);
});
