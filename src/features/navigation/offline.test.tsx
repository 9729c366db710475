import { act, screen } from '@testing-library/react-native';

import { createRoute, FakeError } from '@dev/fake-server/fake-route';
import { createTestDevice, type TestDevice } from '@test/create-test-device';
import { storeTake, TAKE_ID } from '@test/factories/takes';
import { advanceTime, renderApp } from '@test/render-app';
import { getRequestBodies, pressButton, typeText } from '@test/user-actions';

const REVIEW_URL = `/takes/${TAKE_ID}`;

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
});

async function setOnline(isOnline: boolean) {
  act(() => device.server.setOnline(isOnline));
  await advanceTime(1000);
}

async function restartApp(app: { unmount(): void }, url: string) {
  await advanceTime(1000);
  app.unmount();
  return renderApp(device, url);
}

describe('without a connection', () => {
  test('guidelines open although their screen was never visited', async () => {
    const app = await renderApp(device);
    await setOnline(false);

    await restartApp(app, '/settings/brand-guidelines');

    expect(screen.getByLabelText('Your guidelines')).toBeVisible();
  });

  test('a refresh survives a restart and is sent once', async () => {
    const app = await renderApp(device);
    await setOnline(false);
    await pressButton('Refresh prompts');
    await pressButton('Refresh prompts');
    await restartApp(app, '/');
    expect(screen.getByText('Waiting for connection to get new prompts.')).toBeVisible();

    await setOnline(true);

    expect(getRequestBodies(device, 'POST', '/prompts/generate')).toHaveLength(1);
  });

  test('a brand check survives a restart and is sent once', async () => {
    storeTake(device);
    const guidelines = { text: 'No swearing.', ruleCount: 1, updatedAt: null };
    device.server.override(createRoute('GET', '/brand-guidelines', () => guidelines));
    const app = await renderApp(device, REVIEW_URL);
    await setOnline(false);
    await pressButton('Brand check');
    expect(screen.getByText('Waiting for connection')).toBeVisible();
    await restartApp(app, '/');

    await setOnline(true);

    expect(getRequestBodies(device, 'POST', '/brand-check')).toHaveLength(1);
  });
});

describe('rejected text', () => {
  async function saveRejectedText(url: string, label: string) {
    const reject = () => Promise.reject(new FakeError(400, 'invalid', 'Not allowed.'));
    device.server.override(createRoute('PUT', '/brand-guidelines', reject));
    device.server.override(createRoute('PATCH', '/profile', reject));
    const app = await renderApp(device, url);
    await typeText(label, 'My own words');
    await pressButton('Save');
    await restartApp(app, '/settings');
  }

  test.each([
    ['/settings/brand-guidelines', 'Your guidelines'],
    ['/settings/experience', 'Experience'],
  ])('is back in %s after a restart', async (url, label) => {
    await saveRejectedText(url, label);
    expect(screen.getByText('Not allowed.')).toBeVisible();

    await pressButton('Edit');

    expect(screen.getByLabelText(label)).toHaveDisplayValue('My own words');
  });

  test('is not dismissed without a question', async () => {
    await saveRejectedText('/settings/brand-guidelines', 'Your guidelines');

    await pressButton('Dismiss');

    expect(screen.getByText('Discard what you typed?')).toBeVisible();
  });
});

test('a take that another phone deleted is removed from this one', async () => {
  storeTake(device);
  device.server.override(createRoute('GET', '/deleted-takes', () => ({ ids: [TAKE_ID] })));

  await renderApp(device, '/queue');

  const paths = [...device.services.fileStore.files.keys()];
  expect(paths.filter((path) => path.includes(TAKE_ID))).toEqual([]);
});

test('an open sheet does not stay over the Paywall', async () => {
  storeTake(device);
  await renderApp(device, REVIEW_URL);
  await pressButton('Brand check');
  const querySheet = () => screen.UNSAFE_queryByProps({ role: 'dialog' });
  expect(querySheet()).not.toBeNull();

  device.server.state.isSubscribed = false;
  device.server.state.emitChange('entitlement');
  await advanceTime(100);

  expect(querySheet()).toBeNull();
});

test('an account whose profile cannot load can sign out', async () => {
  const error = new FakeError(500, 'server_error');
  device.server.override(createRoute('GET', '/profile', () => Promise.reject(error)));
  const app = await renderApp(device);

  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(app.getPathname()).toBe('/sign-in');
});
