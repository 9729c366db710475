import type { Clock } from '@/features/posts/format-post-time';
import { dayjs } from '@/utils/dayjs';
import { serializeTimeOfDay } from '@/utils/time-of-day';

import { addDays, getInstantMs, getLocalTime, type LocalTime } from './local-time';
import { isSchedulable, listSchedulableDates } from './schedule-schema';

export const MIN_HISTORY_POST_COUNT = 5;
const DEFAULT_HOUR = 18;
const MIN_SUGGESTION_LEAD_MS = 15 * 60_000;

export interface HourOfWeek {
  /** 0 is Sunday. */
  weekday: number;
  hour: number;
  postCount: number;
}

export interface Suggestion {
  localTime: LocalTime;
  /** The hour that the suggestion follows, or null when it is the 18:00 default. */
  bestHour: HourOfWeek | null;
  publishedCount: number;
  /** True if another post is within the suggested hour. */
  isTaken: boolean;
  /** Where the picker starts: the suggestion or, if that is taken, its hour on the next free day. */
  startTime: LocalTime;
}

interface PostHistory {
  /** Published posts by [weekday][hour], in the clock's timezone. */
  publishedCounts: number[][];
  /** The times of the creator's other posts. */
  bookedTimes: LocalTime[];
}

export function suggestTime(history: PostHistory, clock: Clock): Suggestion {
  const rankedHours = rankHours(history.publishedCounts);
  const publishedCount = rankedHours.reduce((sum, { postCount }) => sum + postCount, 0);
  const bestHour = publishedCount >= MIN_HISTORY_POST_COUNT ? (rankedHours[0] ?? null) : null;
  const localTime = findNextOccurrence(bestHour ?? { hour: DEFAULT_HOUR }, clock);

  const isTaken = history.bookedTimes.some((booked) => isSameHour(booked, localTime));
  const freeTime = isTaken ? findFreeDay(localTime, history.bookedTimes, clock) : undefined;
  return { localTime, bestHour, publishedCount, isTaken, startTime: freeTime ?? localTime };
}

/**
 * Returns the hours that have posts, most posts first. A tie goes to the hour of the day with more
 * posts over the whole week, and then to the earliest in the week, counted from Monday.
 */
export function rankHours(publishedCounts: number[][]): HourOfWeek[] {
  const countOverWeek = ({ hour }: HourOfWeek) =>
    publishedCounts.reduce((sum, counts) => sum + (counts[hour] ?? 0), 0);
  const getWeekIndex = ({ weekday, hour }: HourOfWeek) => ((weekday + 6) % 7) * 24 + hour;

  return publishedCounts
    .flatMap((counts, weekday) => counts.map((postCount, hour) => ({ weekday, hour, postCount })))
    .filter(({ postCount }) => postCount > 0)
    .sort(
      (first, second) =>
        second.postCount - first.postCount ||
        countOverWeek(second) - countOverWeek(first) ||
        getWeekIndex(first) - getWeekIndex(second),
    );
}

/** Steps through calendar dates, so that a clock change does not shift the hour. */
function findNextOccurrence(
  { weekday, hour }: { weekday?: number; hour: number },
  { nowMs, timezone }: Clock,
): LocalTime {
  const time = serializeTimeOfDay({ hour, minute: 0 });
  for (let date = getLocalTime(nowMs, timezone).date; ; date = addDays(date, 1)) {
    if (weekday !== undefined && dayjs.utc(date).day() !== weekday) continue;
    const leadTimeMs = getInstantMs({ date, time }, timezone) - nowMs;
    if (leadTimeMs >= MIN_SUGGESTION_LEAD_MS) return { date, time };
  }
}

function findFreeDay(
  takenTime: LocalTime,
  bookedTimes: LocalTime[],
  clock: Clock,
): LocalTime | undefined {
  const bookedDates = new Set(bookedTimes.map(({ date }) => date));
  return listSchedulableDates(clock)
    .filter((date) => date > takenTime.date && !bookedDates.has(date))
    .map((date) => ({ date, time: takenTime.time }))
    .find((localTime) => isSchedulable(getInstantMs(localTime, clock.timezone), clock.nowMs));
}

function isSameHour(first: LocalTime, second: LocalTime): boolean {
  return first.date === second.date && first.time.slice(0, 2) === second.time.slice(0, 2);
}
