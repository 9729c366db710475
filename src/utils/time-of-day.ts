import { dayjs } from './dayjs';
import { getTimeFormat } from './device-locale';

export interface TimeOfDay {
  /** From 0 to 23. */
  hour: number;
  minute: number;
}

/** `time` is "HH:mm". */
export function parseTimeOfDay(time: string): TimeOfDay {
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  return { hour, minute };
}

/** Returns "HH:mm". A `minute` outside 0 to 59 carries into the hour, which wraps at midnight. */
export function serializeTimeOfDay({ hour, minute }: TimeOfDay): string {
  return dayjs.utc(0).hour(hour).minute(minute).format('HH:mm');
}

/** Formats "HH:mm" in the phone's 12-hour or 24-hour style. */
export function formatTimeOfDay(time: string): string {
  return dayjs.utc(`1970-01-01 ${time}`).format(getTimeFormat());
}
