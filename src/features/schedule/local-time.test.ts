import { getInstantMs, getLocalTime, listDates } from './local-time';

function getIsoTime(date: string, time: string, timezone: string) {
  return new Date(getInstantMs({ date, time }, timezone)).toISOString();
}

test('09:00 in Kolkata is 03:30 UTC', () => {
  expect(getIsoTime('2027-02-01', '09:00', 'Asia/Kolkata')).toBe('2027-02-01T03:30:00.000Z');
});

test('03:30 UTC is shown as 09:00 in Kolkata', () => {
  expect(getLocalTime('2027-02-01T03:30:00Z', 'Asia/Kolkata')).toEqual({
    date: '2027-02-01',
    time: '09:00',
  });
});

test('a time after a clock change uses the new offset', () => {
  expect(getIsoTime('2027-03-14', '09:00', 'America/New_York')).toBe('2027-03-14T13:00:00.000Z');
});

test('a time that a clock change skips moves forward by the gap', () => {
  const instant = getIsoTime('2027-03-14', '02:30', 'America/New_York');

  expect(getLocalTime(instant, 'America/New_York').time).toBe('03:30');
});

test('a time that a clock change repeats is its first occurrence', () => {
  expect(getIsoTime('2027-11-07', '01:30', 'America/New_York')).toBe('2027-11-07T05:30:00.000Z');
});

test('a date range includes both ends, across a month', () => {
  expect(listDates('2027-02-27', '2027-03-01')).toEqual(['2027-02-27', '2027-02-28', '2027-03-01']);
});
