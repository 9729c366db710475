import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { addPost } from '@dev/fake-server/fake-queue';
import { createRoute, FakeError } from '@dev/fake-server/fake-route';
import { FAKE_CHANNEL } from '@dev/fake-server/fake-state';
import { createTestDevice } from '@test/create-test-device';
import { advanceTime, renderApp } from '@test/render-app';
import { getRequestBodies, pressButton } from '@test/user-actions';

const RETURN_LINK = 'daytake://channels/callback?result=abc%3D';

function createDevice(channel = {}) {
  const device = createTestDevice();
  device.server.state.channel = {
    ...FAKE_CHANNEL,
    state: 'disconnected',
    handle: null,
    ...channel,
  };
  return device;
}

test('the row is connecting while the browser is open', async () => {
  const device = createDevice();
  device.services.externalLinks.openAuthSession.mockReturnValue(new Promise(() => undefined));
  await renderApp(device, '/settings/channels');

  await pressButton('Connect');

  expect(screen.getByText('Connecting…')).toBeOnTheScreen();
});

test('a return link that also reaches the router, as on Android, is submitted once', async () => {
  const device = createDevice();
  device.services.externalLinks.openAuthSession.mockResolvedValue(RETURN_LINK);
  const app = await renderApp(device, '/settings/channels');

  await pressButton('Connect');
  act(() => router.push('/channels/callback?result=abc%3D'));
  await advanceTime(100);

  expect(getRequestBodies(device, 'POST', '/channels/instagram/complete')).toEqual([
    { result: 'abc=' },
  ]);
  expect(app.getPathname()).toBe('/settings/channels');
});

test('a return link that starts the app completes the attempt', async () => {
  await renderApp(createDevice({ state: 'connecting' }), '/channels/callback?result=abc');
  await advanceTime(100);

  expect(screen.getByText('Connected as @moneywithmara')).toBeOnTheScreen();
});

test('an expired return link says so', async () => {
  const device = createDevice();
  device.server.override(
    createRoute('POST', '/channels/instagram/complete', () => {
      throw new FakeError(400, 'invalid_attempt', 'That Instagram link has expired.');
    }),
  );

  await renderApp(device, '/channels/callback?result=abc');

  expect(screen.getByText('That Instagram link has expired.')).toBeOnTheScreen();
});

test('an attempt left over from before a restart can be cancelled', async () => {
  await renderApp(createDevice({ state: 'connecting' }), '/settings/channels');

  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'Connect' })).toBeEnabled();
});

test('Disconnect says what happens to scheduled posts before it acts', async () => {
  const device = createTestDevice();
  for (const takeId of ['first', 'second']) {
    addPost(device.server.state, {
      takeId,
      status: 'scheduled',
      scheduledAt: '2030-01-01T00:00:00Z',
    });
  }
  await renderApp(device, '/settings/channels');

  await pressButton('Disconnect');
  expect(screen.getByText(/Your 2 scheduled posts will be cancelled/)).toBeOnTheScreen();
  await pressButton('Disconnect Instagram');

  expect(screen.getByText('Not connected')).toBeOnTheScreen();
});
