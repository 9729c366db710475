import { getNextOccurrence } from './get-next-occurrence';

const NOW_MS = new Date(2027, 0, 31, 12, 0).getTime();

test('a time later today is today', () => {
  expect(getNextOccurrence('18:30', NOW_MS)).toBe(new Date(2027, 0, 31, 18, 30).getTime());
});

test('the current time is tomorrow', () => {
  expect(getNextOccurrence('12:00', NOW_MS)).toBe(new Date(2027, 1, 1, 12, 0).getTime());
});
