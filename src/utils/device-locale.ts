import { getCalendars } from 'expo-localization';

/** Asks the system, because Hermes can cache an outdated timezone. */
export function getDeviceTimezone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

export function is24HourClock(): boolean {
  return getCalendars()[0].uses24hourClock ?? false;
}

/** Returns the dayjs format of a time of day in the phone's 12-hour or 24-hour style. */
export function getTimeFormat(): string {
  return is24HourClock() ? 'HH:mm' : 'h:mm A';
}
