import { act, fireEvent, screen } from '@testing-library/react-native';

import { createRoute, FakeError } from '@dev/fake-server/fake-route';
import { FAKE_SESSION } from '@dev/fake-server/fake-state';
import { FAKE_CODE } from '@dev/fake-server/routes/account-routes';
import { createTestDevice } from '@test/create-test-device';
import { advanceTime, renderApp } from '@test/render-app';
import { getRequestBodies, pressButton, typeText } from '@test/user-actions';

import { claimPasskeyOffer } from './passkey-offer';

const CODE_URL = '/sign-in/code?email=mara@example.com';

test('an invalid address shows an error and requests no code', async () => {
  const device = createTestDevice({ isSignedIn: false });
  await renderApp(device);

  await typeText('Email', 'mara');
  await pressButton('Email me a code');

  expect(screen.getByText('Enter an email address like you@example.com.')).toBeOnTheScreen();
  expect(device.server.requests).toEqual([]);
});

test('a refused code request shows its reason and keeps the address', async () => {
  const device = createTestDevice({ isSignedIn: false });
  device.server.override(
    createRoute('POST', '/auth/code/request', () =>
      Promise.reject(new FakeError(429, 'throttled', 'Too many codes.')),
    ),
  );
  await renderApp(device);

  await typeText('Email', 'mara@example.com');
  await pressButton('Email me a code');

  expect(screen.getByText('Too many codes.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('mara@example.com');
});

test('a wrong code shows an error and clears the field', async () => {
  await renderApp(createTestDevice({ isSignedIn: false }), CODE_URL);

  await typeText('6-digit code', '999999');

  expect(screen.getByText('That code is wrong or has expired.')).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('a code entered offline is kept for another attempt', async () => {
  const device = createTestDevice({ isSignedIn: false });
  device.server.setOnline(false);
  await renderApp(device, CODE_URL);
  await typeText('6-digit code', FAKE_CODE);

  act(() => device.server.setOnline(true));
  await pressButton('Sign in');

  expect(screen.getByRole('button', { name: 'Add a passkey' })).toBeOnTheScreen();
});

test('a new code can be requested after 30 seconds', async () => {
  const device = createTestDevice({ isSignedIn: false });
  await renderApp(device, CODE_URL);
  fireEvent.press(screen.getByRole('button', { name: 'New code in 0:30' }));

  await advanceTime(30_000);
  await pressButton('Send a new code');

  expect(getRequestBodies(device, 'POST', '/auth/code/request')).toEqual([
    { email: 'mara@example.com' },
  ]);
  expect(screen.getByRole('button', { name: 'New code in 0:30' })).toBeDisabled();
});

test('a new user who declines the passkey goes to Onboarding', async () => {
  const app = await renderApp(
    createTestDevice({ isSignedIn: false, isOnboarded: false }),
    CODE_URL,
  );

  await typeText('6-digit code', FAKE_CODE);
  await pressButton('Not now');

  expect(app.getPathname()).toBe('/onboarding');
});

test('a passkey is not offered a second time', async () => {
  await claimPasskeyOffer(FAKE_SESSION.userId);
  const app = await renderApp(createTestDevice({ isSignedIn: false }), CODE_URL);

  await typeText('6-digit code', FAKE_CODE);

  expect(app.getPathname()).toBe('/');
});

test('the session survives an exit during the passkey offer', async () => {
  const device = createTestDevice({ isSignedIn: false });
  const firstLaunch = await renderApp(device, CODE_URL);
  await typeText('6-digit code', FAKE_CODE);
  firstLaunch.unmount();

  const secondLaunch = await renderApp(device);

  expect(secondLaunch.getPathname()).toBe('/');
});

test('a cancelled passkey prompt stays on Welcome without an error', async () => {
  const device = createTestDevice({ isSignedIn: false });
  device.services.passkeys.getCredential.mockResolvedValue(null);
  const app = await renderApp(device);

  await pressButton('Use a passkey');

  expect(app.getPathname()).toBe('/sign-in');
  expect(screen.queryByText(/couldn’t use a passkey/)).toBeNull();
});

test('a failed passkey prompt points to the email code', async () => {
  const device = createTestDevice({ isSignedIn: false });
  device.services.passkeys.getCredential.mockRejectedValue(new Error('NoCredentials'));
  await renderApp(device);

  await pressButton('Use a passkey');

  expect(screen.getByText(/Sign in with an email code/)).toBeOnTheScreen();
});
