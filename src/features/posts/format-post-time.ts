import { i18n } from '@/i18n/i18n';
import { dayjs, type Dayjs } from '@/utils/dayjs';
import { getTimeFormat } from '@/utils/device-locale';

/** The current time, and the profile's timezone. */
export interface Clock {
  nowMs: number;
  timezone: string;
}

const NEAR_DAY_NAMES = { '-1': 'yesterday', '0': 'today', '1': 'tomorrow' } as const;

/** Returns "Tomorrow, 6:00 PM", "Thu 6:00 PM" or "Jan 28, 6:00 PM". "inline" suits mid-sentence. */
export function formatPostTime(instant: string | number, clock: Clock, context?: 'inline'): string {
  const localTime = dayjs(instant).tz(clock.timezone);
  const dayOffset = getDayOffset(localTime, clock);
  const time = localTime.format(getTimeFormat());

  // A weekday alone is ambiguous from the seventh day on.
  if (dayOffset > 1 && dayOffset < 7) return `${localTime.format('ddd')} ${time}`;
  return i18n.t('queue:dayAndTime', { day: formatPostDay(instant, clock, context), time });
}

/** Returns "Jan 28, 6:00 PM", for a sentence about the past, where "tomorrow" would be ambiguous. */
export function formatAbsoluteTime(instant: string, { timezone }: Clock): string {
  const localTime = dayjs(instant).tz(timezone);
  const time = localTime.format(getTimeFormat());
  return i18n.t('queue:dayAndTime', { day: localTime.format('MMM D'), time });
}

/** Returns "Yesterday", "Jan 28" or, in another year, "Jan 28, 2026". */
export function formatPostDay(instant: string | number, clock: Clock, context?: 'inline'): string {
  const localTime = dayjs(instant).tz(clock.timezone);
  const dayOffset = getDayOffset(localTime, clock);

  if (dayOffset === -1 || dayOffset === 0 || dayOffset === 1) {
    return i18n.t(`queue:days.${NEAR_DAY_NAMES[dayOffset]}`, { context });
  }
  const isOtherYear = localTime.year() !== dayjs(clock.nowMs).tz(clock.timezone).year();
  return localTime.format(isOtherYear && dayOffset < 0 ? 'MMM D, YYYY' : 'MMM D');
}

/** Counts calendar days, which a clock change makes 23 or 25 hours long. */
function getDayOffset(localTime: Dayjs, { nowMs, timezone }: Clock): number {
  const today = dayjs(nowMs).tz(timezone).format('YYYY-MM-DD');
  return dayjs.utc(localTime.format('YYYY-MM-DD')).diff(dayjs.utc(today), 'day');
}
