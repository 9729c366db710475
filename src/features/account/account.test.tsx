import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { getAccountDirectory } from '@/features/session/account-directory';
import { SESSION_KEY } from '@/features/session/session-storage';
import { createRoute, FakeError } from '@dev/fake-server/fake-route';
import { FAKE_SESSION } from '@dev/fake-server/fake-state';
import { createTestDevice, type TestDevice } from '@test/create-test-device';
import { advanceTime, renderApp } from '@test/render-app';
import { getRequestBodies, pressButton } from '@test/user-actions';

const OWN_FILE = `${getAccountDirectory(FAKE_SESSION.userId)}/draft.txt`;
const OTHER_ACCOUNT_FILE = `${getAccountDirectory('other-user')}/draft.txt`;

let device: TestDevice;

beforeEach(async () => {
  device = createTestDevice({ isSubscribed: false });
  await device.services.fileStore.writeText(OWN_FILE, 'own');
  await device.services.fileStore.writeText(OTHER_ACCOUNT_FILE, 'other');
});

function failRoute(method: 'GET' | 'DELETE', path: string, status: number) {
  device.server.override(
    createRoute(method, path, () => Promise.reject(new FakeError(status, 'failure'))),
  );
}

async function signOut() {
  await pressButton('Sign out');
  await pressButton('Sign out');
}

async function deleteAccount() {
  await pressButton('Delete account');
  await pressButton('Delete my account');
  await pressButton('Delete everything');
}

describe('signing out', () => {
  test('revokes the token and keeps the drafts', async () => {
    const app = await renderApp(device, '/settings');

    await signOut();

    expect(app.getPathname()).toBe('/sign-in');
    expect(getRequestBodies(device, 'DELETE', '/auth/session')).toHaveLength(1);
    expect(await device.services.fileStore.readText(OWN_FILE)).toBe('own');
  });

  test('while offline revokes the token once, on a later launch', async () => {
    const firstLaunch = await renderApp(device, '/settings');
    act(() => device.server.setOnline(false));
    await signOut();
    firstLaunch.unmount();

    device.server.setOnline(true);
    (await renderApp(device)).unmount();
    await renderApp(device);

    expect(getRequestBodies(device, 'DELETE', '/auth/session')).toHaveLength(1);
  });
});

describe('deleting the account', () => {
  test('removes its files and cache, but not those of another account', async () => {
    await renderApp(device, '/settings');
    await advanceTime(1000);

    await deleteAccount();
    await advanceTime(1000);

    expect(screen.getByText('Your account was deleted')).toBeOnTheScreen();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(await device.services.fileStore.readText(OWN_FILE)).toBeNull();
    expect(await device.services.fileStore.readText(OTHER_ACCOUNT_FILE)).toBe('other');
  });

  test('removes its files on the next launch if the response was lost', async () => {
    failRoute('DELETE', '/account', 0);
    const firstLaunch = await renderApp(device, '/settings');
    await deleteAccount();
    firstLaunch.unmount();

    failRoute('GET', '/entitlement', 401);
    failRoute('GET', '/profile', 401);
    await advanceTime(60_000);
    await renderApp(device);

    expect(await device.services.fileStore.readText(OWN_FILE)).toBeNull();
  });

  test('keeps the drafts if it fails, even after signing out', async () => {
    failRoute('DELETE', '/account', 0);
    await renderApp(device, '/settings');

    await deleteAccount();
    expect(screen.getByText(/We can’t reach Daytake/)).toBeOnTheScreen();
    await pressButton('Back');
    await signOut();

    expect(await device.services.fileStore.readText(OWN_FILE)).toBe('own');
  });

  test('keeps the drafts if it fails and the session is lost later', async () => {
    failRoute('DELETE', '/account', 0);
    const firstLaunch = await renderApp(device, '/settings');
    await deleteAccount();
    firstLaunch.unmount();
    (await renderApp(device)).unmount();

    await device.services.secureStore.removeItem(SESSION_KEY);
    await renderApp(device);

    expect(await device.services.fileStore.readText(OWN_FILE)).toBe('own');
  });
});

describe('Passkeys', () => {
  test('explains a failed system prompt', async () => {
    device.services.passkeys.createCredential.mockRejectedValue(new Error('InvalidStateError'));
    await renderApp(device, '/settings/passkeys');

    await pressButton('Add a passkey');

    expect(screen.getByText(/We couldn’t add a passkey/)).toBeOnTheScreen();
  });

  test('keeps a passkey listed if its removal fails', async () => {
    failRoute('DELETE', '/passkeys/:id', 0);
    await renderApp(device, '/settings/passkeys');
    await pressButton('Add a passkey');

    await pressButton(/^Remove the passkey/);
    await pressButton('Remove passkey');

    expect(screen.getByText(/We can’t reach Daytake/)).toBeOnTheScreen();
    expect(screen.getByText('Added Jan 1, 2027')).toBeOnTheScreen();
  });
});
