import { formatAbsoluteTime, formatPostTime } from './format-post-time';

const CLOCK = { nowMs: Date.parse('2027-03-13T23:30:00-05:00'), timezone: 'America/New_York' };

test.each([
  ['2027-03-13T23:45:00-05:00', 'Today, 11:45 PM'],
  ['2027-03-12T09:00:00-05:00', 'Yesterday, 9:00 AM'],
  ['2027-03-14T23:45:00-04:00', 'Tomorrow, 11:45 PM'],
  ['2027-03-15T00:10:00-04:00', 'Mon 12:10 AM'],
  ['2027-03-20T18:00:00-04:00', 'Mar 20, 6:00 PM'],
  ['2026-12-30T18:00:00-05:00', 'Dec 30, 2026, 6:00 PM'],
])('on the night before a clock change, %s is "%s"', (instant, expectedText) => {
  expect(formatPostTime(instant, CLOCK)).toBe(expectedText);
});

test('a day within a sentence is in lower case', () => {
  expect(formatPostTime('2027-03-14T18:00:00-04:00', CLOCK, 'inline')).toBe('tomorrow, 6:00 PM');
});

test('an absolute time gives the date of the next day', () => {
  expect(formatAbsoluteTime('2027-03-14T18:00:00-04:00', CLOCK)).toBe('Mar 14, 6:00 PM');
});
