import { fireEvent, render, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import '@/i18n/i18n';

import { TimePicker } from './time-picker';

function getChangedValue(value: string, label: string, uses24hourClock = false) {
  jest.mocked(getCalendars).mockReturnValue([{ ...getCalendars()[0], uses24hourClock }]);
  const onChange = jest.fn();
  render(<TimePicker value={value} onChange={onChange} />);
  fireEvent.press(screen.getByLabelText(label));
  return onChange.mock.lastCall[0];
}

test.each([
  ['18:00', 'Hour 9', '21:00'],
  ['18:00', 'Hour 12', '12:00'],
  ['09:30', 'Hour 12', '00:30'],
  ['18:00', 'Minute 45', '18:45'],
  ['12:15', 'AM', '00:15'],
  ['00:15', 'PM', '12:15'],
  ['18:00', 'One minute earlier', '17:59'],
  ['23:59', 'One minute later', '00:00'],
])('at %s, "%s" gives %s', (value, label, expectedValue) => {
  expect(getChangedValue(value, label)).toBe(expectedValue);
});

test('a 24-hour phone offers every hour of the day', () => {
  expect(getChangedValue('18:00', 'Hour 07', true)).toBe('07:00');
});
