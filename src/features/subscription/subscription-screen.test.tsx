import { fireEvent, screen } from 'expo-router/testing-library';

import type { Entitlement } from '@/api/generated/types.gen';
import { createRoute } from '@dev/fake-server/fake-route';
import { createFakeEntitlement } from '@dev/fake-server/routes/billing-routes';
import { createTestDevice } from '@test/create-test-device';
import { advanceTime, renderApp } from '@test/render-app';

function createDevice(overrides: Partial<Entitlement>) {
  const device = createTestDevice();
  const dates = { checkedAt: '2027-03-01T12:00:00Z', expiresAt: '2027-03-15T12:00:00Z' };
  device.server.override(
    createRoute('GET', '/entitlement', () => createFakeEntitlement({ ...dates, ...overrides })),
  );
  return device;
}

test.each([
  ['Renews on Mar 15, 2027', {}],
  ['Ends on Mar 15, 2027', { renewalProductId: null }],
  ['Your plan changes to Monthly then.', { renewalProductId: 'daytake.monthly' }],
  ['Update payment method', { status: 'grace_period' }],
] as const)('the screen shows the plan and "%s"', async (expectedText, overrides) => {
  await renderApp(createDevice(overrides), '/settings/subscription');

  expect(screen.getByText('Daytake Yearly')).toBeOnTheScreen();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Manage opens the store that sold the plan, which may not be this phone’s', async () => {
  const device = createDevice({ store: 'play_store' });
  await renderApp(device, '/settings/subscription');

  fireEvent.press(screen.getByRole('button', { name: /^Manage subscription/ }));

  expect(device.services.externalLinks.openUrl).toHaveBeenCalledWith(
    expect.stringContaining('play.google.com'),
  );
});

test('a lapsed subscriber can cancel the posts that are still scheduled', async () => {
  const device = createDevice({ active: false, status: 'expired' });
  let scheduledCount = 2;
  device.server.override(
    createRoute('GET', '/posts/counts', () => ({ scheduledCount, failedCount: 0 })),
  );
  device.server.override(
    createRoute('POST', '/posts/cancel-scheduled', () => void (scheduledCount = 0)),
  );
  await renderApp(device, '/settings/subscription');
  expect(screen.getByText('2 scheduled posts will still go out')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Stop' }));
  fireEvent.press(screen.getByRole('button', { name: 'Cancel posts' }));
  await advanceTime(100);

  expect(screen.queryByText(/will still go out/)).toBeNull();
});
