import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createRoute, FakeError } from '@dev/fake-server/fake-route';
import { createTestDevice } from '@test/create-test-device';
import { advanceTime, renderApp } from '@test/render-app';

async function toggleReminder() {
  fireEvent.press(screen.getByRole('switch', { name: 'Remind me' }));
  await advanceTime(100);
}

async function enableReminder({ isAllowed = true } = {}) {
  const device = createTestDevice();
  const { notifier } = device.services;
  notifier.isAllowed = isAllowed;
  const app = await renderApp(device, '/settings/reminder');
  await toggleReminder();
  notifier.cancel.mockClear();
  return { app, device, notifier };
}

test('turning the reminder on asks for permission, schedules it and saves the time', async () => {
  const { device, notifier } = await enableReminder();

  expect(notifier.requestPermission).toHaveBeenCalledTimes(1);
  expect(notifier.scheduleDaily).toHaveBeenLastCalledWith('09:00');
  expect(device.server.requests).toContainEqual(
    expect.objectContaining({ method: 'PATCH', body: { reminderTime: '09:00' } }),
  );
});

test('turning the reminder off cancels it', async () => {
  const { notifier } = await enableReminder();

  await toggleReminder();

  expect(notifier.cancel).toHaveBeenCalled();
});

test('a denied permission schedules nothing and offers the phone’s settings', async () => {
  const { device, notifier } = await enableReminder({ isAllowed: false });

  fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  expect(device.services.externalLinks.openSettings).toHaveBeenCalled();
  expect(notifier.scheduleDaily).not.toHaveBeenCalled();
});

test('allowing notifications in the phone’s settings schedules the reminder', async () => {
  const { notifier } = await enableReminder({ isAllowed: false });

  act(() => focusManager.setFocused(false));
  notifier.isAllowed = true;
  act(() => focusManager.setFocused(true));
  await advanceTime(100);

  expect(notifier.scheduleDaily).toHaveBeenCalledWith('09:00');
});

test('pressing the reminder opens the Feed', async () => {
  const { app, notifier } = await enableReminder();

  act(() => notifier.pressReminder());
  await advanceTime(100);

  expect(app.getPathname()).toBe('/');
});

test('closing the app keeps the reminder, and the next session schedules it again', async () => {
  const { app, device, notifier } = await enableReminder();
  await advanceTime(1000);
  app.unmount();
  notifier.scheduleDaily.mockClear();

  await renderApp(device, '/settings/reminder');

  expect(notifier.cancel).not.toHaveBeenCalled();
  expect(notifier.scheduleDaily).toHaveBeenCalledWith('09:00');
});

test('the end of the session cancels the reminder', async () => {
  const { device, notifier } = await enableReminder();
  device.server.override(
    createRoute('GET', '/profile', () => Promise.reject(new FakeError(401, 'signed_out'))),
  );

  act(() => device.server.state.emitChange('profile'));
  await advanceTime(100);

  expect(notifier.cancel).toHaveBeenCalled();
});
