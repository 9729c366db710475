import fc from 'fast-check';

import { getInstantMs, listDates, type LocalTime } from './local-time';
import { suggestTime } from './suggested-time';
import { getSuggestionReason } from './suggestion-reason';

const [SUNDAY, MONDAY, TUESDAY, WEDNESDAY, THURSDAY] = [0, 1, 2, 3, 4];
const WEDNESDAY_NOON = '2027-01-13T12:00:00-05:00';

function suggest({
  posts = [] as [weekday: number, hour: number, count: number][],
  bookedTimes = [] as LocalTime[],
  now = WEDNESDAY_NOON,
  timezone = 'America/New_York',
}) {
  const publishedCounts = Array.from({ length: 7 }, () => Array<number>(24).fill(0));
  for (const [weekday, hour, count] of posts) publishedCounts[weekday]![hour] = count;
  return suggestTime({ publishedCounts, bookedTimes }, { nowMs: Date.parse(now), timezone });
}

describe('the rule', () => {
  test('with 4 posts it is the next 18:00', () => {
    const { localTime } = suggest({ posts: [[THURSDAY, 9, 4]] });

    expect(localTime).toEqual({ date: '2027-01-13', time: '18:00' });
  });

  test('with 5 posts it is the hour of the week that has the most', () => {
    const { localTime } = suggest({
      posts: [
        [MONDAY, 20, 2],
        [THURSDAY, 9, 3],
      ],
    });

    expect(localTime).toEqual({ date: '2027-01-14', time: '09:00' });
  });

  test.each([
    ['17:45:00', '2027-01-13'],
    ['17:45:01', '2027-01-14'],
  ])('at %s the default is on %s', (time, expectedDate) => {
    expect(suggest({ now: `2027-01-13T${time}-05:00` }).localTime.date).toBe(expectedDate);
  });

  test('a best hour under 15 minutes away moves to the next week', () => {
    const { localTime } = suggest({
      posts: [[WEDNESDAY, 12, 5]],
      now: '2027-01-13T11:50:00-05:00',
    });

    expect(localTime).toEqual({ date: '2027-01-20', time: '12:00' });
  });
});

describe('ties', () => {
  test('go to the hour of the day that is used more over the week', () => {
    const { bestHour } = suggest({
      posts: [
        [MONDAY, 9, 3],
        [TUESDAY, 19, 1],
        [THURSDAY, 19, 3],
      ],
    });

    expect(bestHour).toMatchObject({ weekday: THURSDAY, hour: 19 });
  });

  test.each(listDates('2027-01-11', '2027-01-17'))(
    'then go to the earliest from Monday, on %s',
    (date) => {
      const { bestHour } = suggest({
        posts: [
          [SUNDAY, 9, 3],
          [TUESDAY, 9, 3],
        ],
        now: `${date}T12:00:00Z`,
      });

      expect(bestHour?.weekday).toBe(TUESDAY);
    },
  );
});

describe('timezones', () => {
  test.each([
    ['America/New_York', '2027-03-13T19:00:00-05:00', '2027-03-14T22:00:00Z'],
    ['America/New_York', '2027-11-06T19:00:00-04:00', '2027-11-07T23:00:00Z'],
    ['Asia/Kolkata', '2027-02-01T00:00:00Z', '2027-02-01T12:30:00Z'],
    ['Asia/Kathmandu', '2027-02-01T12:05:00Z', '2027-02-02T12:15:00Z'],
    ['Australia/Lord_Howe', '2027-04-03T19:00:00+11:00', '2027-04-04T07:30:00Z'],
  ])('in %s at %s the default is %s', (timezone, now, expectedInstant) => {
    const { localTime } = suggest({ now, timezone });

    expect(getInstantMs(localTime, timezone)).toBe(Date.parse(expectedInstant));
  });

  test('any best hour is suggested from 15 minutes to a week and 2 hours ahead', () => {
    const timezones = [
      'America/Santiago',
      'Europe/Berlin',
      'Pacific/Chatham',
      'Pacific/Kiritimati',
    ];
    const dates = { min: new Date('2027-01-01'), max: new Date('2028-01-01'), noInvalidDate: true };
    fc.assert(
      fc.property(
        fc.constantFrom(...timezones),
        fc.date(dates),
        fc.nat(6),
        fc.nat(23),
        (timezone, now, weekday, hour) => {
          const { localTime } = suggest({
            posts: [[weekday, hour, 5]],
            now: now.toISOString(),
            timezone,
          });
          const leadMinutes = (getInstantMs(localTime, timezone) - now.getTime()) / 60_000;
          return leadMinutes >= 15 && leadMinutes <= (7 * 24 + 2) * 60;
        },
      ),
    );
  });
});

describe('an hour that already has a post', () => {
  const bookedTimes = [
    { date: '2027-01-13', time: '18:30' },
    { date: '2027-01-14', time: '09:00' },
  ];

  test('is still the suggestion, marked as taken', () => {
    expect(suggest({ bookedTimes })).toMatchObject({
      localTime: { date: '2027-01-13', time: '18:00' },
      isTaken: true,
    });
  });

  test('starts the picker on the next day without a post', () => {
    expect(suggest({ bookedTimes }).startTime).toEqual({ date: '2027-01-15', time: '18:00' });
  });

  test('is not taken by a post at another hour of that day', () => {
    expect(suggest({ bookedTimes: [{ date: '2027-01-13', time: '17:59' }] }).isTaken).toBe(false);
  });

  test('starts the picker on the suggestion when no day within 30 is free', () => {
    const everyDay = listDates('2027-01-13', '2027-02-11').map((date) => ({ date, time: '18:00' }));

    expect(suggest({ bookedTimes: everyDay }).startTime.date).toBe('2027-01-13');
  });
});

describe('the reason', () => {
  test('counts the posts behind the suggestion', () => {
    const suggestion = suggest({
      posts: [
        [THURSDAY, 18, 7],
        [MONDAY, 9, 6],
        [TUESDAY, 9, 6],
      ],
    });

    expect(getSuggestionReason(suggestion, true)).toBe('7 of your 19 posts went out at this hour');
  });

  test('explains the default', () => {
    expect(getSuggestionReason(suggest({ posts: [[MONDAY, 9, 2]] }), true)).toBe(
      '6:00 PM is the default until you’ve posted 5 times (2 so far)',
    );
  });

  test('claims no count when the history did not load', () => {
    expect(getSuggestionReason(suggest({}), false)).toBe(
      '6:00 PM is the default while your past posts can’t be loaded',
    );
  });
});
