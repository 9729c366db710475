import { createScheduleSchema, listSchedulableDates, type ScheduleValues } from './schedule-schema';

const NOW_MS = Date.parse('2027-01-13T12:00:00Z');

function validate(values: Partial<ScheduleValues>) {
  return createScheduleSchema('UTC', () => NOW_MS).safeParse({
    caption: '',
    channelIds: ['channel'],
    localTime: { date: '2027-01-14', time: '18:00' },
    ...values,
  });
}

function getError(values: Partial<ScheduleValues>) {
  return validate(values).error?.issues[0]?.message;
}

test.each([
  ['2027-01-13', '11:00', 'At least 10 minutes ahead'],
  ['2027-01-13', '12:09', 'At least 10 minutes ahead'],
  ['2027-01-13', '12:10', undefined],
  ['2027-02-12', '12:00', undefined],
  ['2027-02-12', '12:01', 'At most 30 days ahead'],
])('at noon on 13 January, %s %s gives the error %s', (date, time, expectedError) => {
  expect(getError({ localTime: { date, time } })).toBe(expectedError);
});

test.each([
  ['2,199 letters and an emoji', `${'a'.repeat(2199)}😀`, undefined],
  ['2,200 letters and an emoji', `${'a'.repeat(2200)}😀`, 'At most 2,200 characters'],
  ['30 hashtags', '#tag '.repeat(30), undefined],
  ['31 hashtags', '#tag '.repeat(31), 'At most 30 hashtags'],
  ['31 hashtags without spaces, in Hindi', '#पैसा'.repeat(31), 'At most 30 hashtags'],
  ['31 lone number signs', '# '.repeat(31), undefined],
  ['20 mentions', '@mara.films '.repeat(20), undefined],
  ['21 mentions', '@mara.films '.repeat(21), 'At most 20 mentions'],
  ['21 email addresses', 'mara@example.com '.repeat(21), undefined],
])('a caption of %s', (_name, caption, expectedError) => {
  expect(getError({ caption })).toBe(expectedError);
});

test('a pasted caption is normalised before it is counted', () => {
  const line = 'a'.repeat(1099);

  expect(validate({ caption: ` ${line}\r\n\r\n${line}\n` }).data?.caption).toBe(
    `${line}\n\n${line}`,
  );
});

test('a post needs a channel', () => {
  expect(getError({ channelIds: [] })).toBe('Choose at least one channel');
});

test('the schedulable dates run from today in the timezone to 30 days later', () => {
  const dates = listSchedulableDates({ nowMs: NOW_MS, timezone: 'Pacific/Auckland' });

  expect([dates[0], dates.at(-1)]).toEqual(['2027-01-14', '2027-02-13']);
});
