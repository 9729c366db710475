import { dayjs } from '@/utils/dayjs';

/** What a calendar and a clock show in some timezone. */
export interface LocalTime {
  /** "YYYY-MM-DD". */
  date: string;
  /** "HH:mm". */
  time: string;
}

const DATE_FORMAT = 'YYYY-MM-DD';

export function getLocalTime(instant: number | string, timezone: string): LocalTime {
  const zonedTime = dayjs(instant).tz(timezone);
  return { date: zonedTime.format(DATE_FORMAT), time: zonedTime.format('HH:mm') };
}

/** A time that a clock change skips moves forward by the gap; one it repeats is the first. */
export function getInstantMs({ date, time }: LocalTime, timezone: string): number {
  return dayjs.tz(`${date} ${time}`, timezone).valueOf();
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Returns every date from `firstDate` to `lastDate`, inclusive. */
export function listDates(firstDate: string, lastDate: string): string[] {
  const dayCount = dayjs.utc(lastDate).diff(dayjs.utc(firstDate), 'day') + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}

/** `format` is a dayjs format. */
export function formatDate(date: string, format: string): string {
  return dayjs.utc(date).format(format);
}

/** `weekday` 0 is Sunday. */
export function formatWeekday(weekday: number, format: 'ddd' | 'dddd'): string {
  return dayjs.utc(0).day(weekday).format(format);
}
