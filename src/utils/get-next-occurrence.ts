import { dayjs } from './dayjs';

/** Returns the first epoch time after `nowMs` at which the phone's clock shows `time`, "HH:mm". */
export function getNextOccurrence(time: string, nowMs: number): number {
  const atTime = (dayOffset: number) =>
    dayjs(`${dayjs(nowMs).add(dayOffset, 'day').format('YYYY-MM-DD')}T${time}`).valueOf();
  return atTime(0) > nowMs ? atTime(0) : atTime(1);
}
