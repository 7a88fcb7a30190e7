import { formatQuantity } from './count';

test.each([
  [0, '0 verses'],
  [1, '1 verse'],
  [1200, '1,200 verses'],
])('formatQuantity writes %i as "%s"', (count, expected) => {
  expect(formatQuantity(count, 'verse')).toBe(expected);
});

test('formatQuantity uses a given irregular plural', () => {
  expect(formatQuantity(2, 'entry', 'entries')).toBe('2 entries');
});
