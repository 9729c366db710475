import { calculateStreak, formatDay } from './streak';

const BERLIN = 'Europe/Berlin';

function countDays(days: string[], now: string, timezone = BERLIN) {
  return calculateStreak(days, timezone, Date.parse(now)).dayCount;
}

test('takes around a clock change count as three days', () => {
  const times = ['2027-03-27T23:30+01:00', '2027-03-28T23:30+02:00', '2027-03-29T00:10+02:00'];
  const days = times.map((time) => formatDay(time, BERLIN));

  expect(countDays(days, '2027-03-29T00:15+02:00')).toBe(3);
});

test('the streak holds until today ends', () => {
  expect(countDays(['2027-01-08', '2027-01-09'], '2027-01-10T23:59+01:00')).toBe(2);
});

test('a day without a take ends the streak', () => {
  expect(countDays(['2027-01-08', '2027-01-09'], '2027-01-11T00:00+01:00')).toBe(0);
});

test('two takes on one day count once', () => {
  expect(countDays(['2027-01-10', '2027-01-10'], '2027-01-10T12:00Z')).toBe(1);
});

test('the week ends on today in the profile’s timezone', () => {
  const { week } = calculateStreak(['2027-01-10'], 'Asia/Tokyo', Date.parse('2027-01-10T20:00Z'));

  expect(week.slice(-2)).toEqual([
    { day: '2027-01-10', isRecorded: true },
    { day: '2027-01-11', isRecorded: false },
  ]);
});
