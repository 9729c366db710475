import { createRoute, FakeError } from '@dev/fake-server/fake-route';
import { createTestDevice } from '@test/create-test-device';
import { renderApp } from '@test/render-app';

test('a signed-out user starts on Welcome', async () => {
  const app = await renderApp(createTestDevice({ isSignedIn: false }));

  expect(app.getPathname()).toBe('/sign-in');
});

test('a deep link does not open a signed-in screen without a session', async () => {
  const app = await renderApp(createTestDevice({ isSignedIn: false }), '/settings/topics');

  expect(app.getPathname()).toBe('/sign-in');
});

test('a new user starts on Onboarding', async () => {
  const app = await renderApp(createTestDevice({ isOnboarded: false }));

  expect(app.getPathname()).toBe('/onboarding');
});

test('a returning user opens the linked screen', async () => {
  const app = await renderApp(createTestDevice(), '/queue');

  expect(app.getPathname()).toBe('/queue');
});

test('a 401 leads to Sign-in', async () => {
  const device = createTestDevice();
  device.server.override(
    createRoute('GET', '/profile', () =>
      Promise.reject(new FakeError(401, 'authentication_failed')),
    ),
  );

  const app = await renderApp(device);

  expect(app.getPathname()).toBe('/sign-in');
});
