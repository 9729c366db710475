import type { Timezone } from '@/api/generated/types.gen';
import { getDeviceTimezone } from '@/utils/device-locale';

const IANA_NAME_PATTERN = /^[A-Za-z]+(\/[\w+-]+)+$/;

/** Returns the phone's IANA timezone, or UTC if it reports only an offset such as "GMT+05:00". */
export function getPhoneTimezone(): string {
  const timezone = getDeviceTimezone();
  return IANA_NAME_PATTERN.test(timezone) ? timezone : 'UTC';
}

/** Returns "New York" for "America/New_York". */
export function getTimezoneCity(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

export function searchTimezones(timezones: Timezone[], searchText: string): Timezone[] {
  const term = foldText(searchText.trim());
  return timezones.filter(({ name, country }) => foldText(`${name} ${country}`).includes(term));
}

/** Removes the differences between "São Paulo" and "sao_paulo". */
function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('_', ' ')
    .toLowerCase();
}
