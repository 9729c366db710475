import { act, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import { createRoute, FakeError } from '@dev/fake-server/fake-route';
import { createTestDevice } from '@test/create-test-device';
import { advanceTime, renderApp } from '@test/render-app';
import { getRequestBodies, pressButton, typeText } from '@test/user-actions';

test('a saved name shows in Settings', async () => {
  await renderApp(createTestDevice(), '/settings');
  await pressButton(/^Profile/);

  await typeText('Name', ' Mara Lind ');
  await pressButton('Save');
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  await pressButton('Back');

  expect(
    screen.getByRole('button', { name: 'Profile, Mara Lind, Personal finance' }),
  ).toBeOnTheScreen();
});

test('Back asks before it discards typed notes', async () => {
  await renderApp(createTestDevice(), '/settings/experience');
  await typeText('Experience', 'Six years of freelancing');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Experience')).toHaveDisplayValue('Six years of freelancing');
});

test('notes saved offline are sent on reconnect', async () => {
  const device = createTestDevice();
  await renderApp(device, '/settings/experience');
  act(() => device.server.setOnline(false));

  await typeText('Experience', 'Six years');
  await pressButton('Save');
  expect(screen.getByText('Waiting for connection')).toBeOnTheScreen();
  act(() => device.server.setOnline(true));
  await advanceTime(100);

  expect(getRequestBodies(device, 'PATCH', '/profile')).toEqual([{ experienceNotes: 'Six years' }]);
});

test('rejected notes stay in the editor with the reason', async () => {
  const device = createTestDevice();
  device.server.override(
    createRoute('PATCH', '/profile', () =>
      Promise.reject(new FakeError(400, 'invalid', 'Refused.')),
    ),
  );
  await renderApp(device, '/settings/experience');

  await typeText('Experience', 'Six years');
  await pressButton('Save');

  expect(screen.getByText('Not saved. Refused.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Experience')).toHaveDisplayValue('Six years');
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('a topic added offline shows at once', async () => {
  const device = createTestDevice();
  await renderApp(device, '/settings/topics');
  act(() => device.server.setOnline(false));

  await typeText('Add topic', 'Pensions');
  await pressButton('Add');

  expect(screen.getByRole('button', { name: 'Remove Pensions' })).toBeOnTheScreen();
  expect(screen.getByText('Waiting for connection')).toBeOnTheScreen();
});

test('Undo restores a removed topic', async () => {
  await renderApp(createTestDevice(), '/settings/topics');

  await pressButton('Remove Freelance pricing');
  expect(screen.getByText('2 of 30')).toBeOnTheScreen();
  await pressButton('Undo');

  expect(screen.getByRole('button', { name: 'Remove Freelance pricing' })).toBeOnTheScreen();
});

test('a timezone chosen from the list is saved and not offered back', async () => {
  const device = createTestDevice();
  await renderApp(device, '/settings/profile');
  await pressButton('Time zone, New York');

  await typeText('Search for a city or country', 'japan');
  await pressButton('Tokyo, Japan');

  expect(getRequestBodies(device, 'PATCH', '/profile')).toEqual([{ timezone: 'Asia/Tokyo' }]);
  expect(screen.queryByText(/Your phone is on/)).toBeNull();
});

describe('when the phone has moved to another timezone', () => {
  const [calendar] = getCalendars();

  beforeEach(() => {
    jest.mocked(getCalendars).mockReturnValue([{ ...calendar, timeZone: 'Europe/Berlin' }]);
  });

  afterEach(() => {
    jest.mocked(getCalendars).mockReturnValue([calendar]);
  });

  test('accepting the offer updates the profile', async () => {
    const device = createTestDevice();
    await renderApp(device);

    await pressButton('Switch');

    expect(getRequestBodies(device, 'PATCH', '/profile')).toEqual([{ timezone: 'Europe/Berlin' }]);
  });

  test('a dismissed offer does not return after a restart', async () => {
    const device = createTestDevice();
    const firstLaunch = await renderApp(device, '/settings');
    await pressButton('Dismiss');
    firstLaunch.unmount();

    await renderApp(device, '/settings');

    expect(screen.queryByText(/Berlin/)).toBeNull();
    expect(getRequestBodies(device, 'PATCH', '/profile')).toEqual([]);
  });
});
