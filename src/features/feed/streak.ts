import { dayjs } from '@/utils/dayjs';

const DAY_FORMAT = 'YYYY-MM-DD';
const WEEK_LENGTH = 7;

export interface Streak {
  /** Consecutive days with a take, up to today or, until today has one, up to yesterday. */
  dayCount: number;
  isRecordedToday: boolean;
  /** The last seven days, ending today. */
  week: { day: string; isRecorded: boolean }[];
}

export function formatDay(time: number | string, timezone: string): string {
  return dayjs(time).tz(timezone).format(DAY_FORMAT);
}

export function calculateStreak(recordedDays: string[], timezone: string, nowMs: number): Streak {
  const days = new Set(recordedDays);
  // Calendar dates are counted in UTC, where no day has 23 or 25 hours.
  const today = dayjs.utc(formatDay(nowMs, timezone));
  const getDay = (daysAgo: number) => today.subtract(daysAgo, 'day').format(DAY_FORMAT);

  const isRecordedToday = days.has(getDay(0));
  const offset = isRecordedToday ? 0 : 1;
  let dayCount = 0;
  while (days.has(getDay(offset + dayCount))) dayCount++;

  const week = Array.from({ length: WEEK_LENGTH }, (_, index) => {
    const day = getDay(WEEK_LENGTH - 1 - index);
    return { day, isRecorded: days.has(day) };
  });
  return { dayCount, isRecordedToday, week };
}
