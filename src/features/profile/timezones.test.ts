import { getDeviceTimezone } from '@/utils/device-locale';

import { getPhoneTimezone, getTimezoneCity, searchTimezones } from './timezones';

jest.mock('@/utils/device-locale');

const SAO_PAULO = { name: 'America/Sao_Paulo', country: 'Brazil' };
const BERLIN = { name: 'Europe/Berlin', country: 'Germany' };

test.each([' são paulo', 'BRAZIL', 'America/Sao_Paulo'])(
  'searching for %j finds São Paulo',
  (searchText) => {
    expect(searchTimezones([BERLIN, SAO_PAULO], searchText)).toEqual([SAO_PAULO]);
  },
);

test('the city is the last part of the name', () => {
  expect(getTimezoneCity('America/Argentina/Buenos_Aires')).toBe('Buenos Aires');
});

test('a phone that reports only an offset counts as UTC', () => {
  jest.mocked(getDeviceTimezone).mockReturnValue('GMT+05:00');

  expect(getPhoneTimezone()).toBe('UTC');
});
