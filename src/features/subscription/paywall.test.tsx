import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createRoute, FakeError } from '@dev/fake-server/fake-route';
import { createFakeEntitlement } from '@dev/fake-server/routes/billing-routes';
import { createTestDevice, type TestDevice } from '@test/create-test-device';
import { FAKE_PURCHASE_ID } from '@test/fakes/billing';
import { advanceTime, renderApp } from '@test/render-app';
import { pressButton } from '@test/user-actions';

const BUY_LABEL = 'Buy for $99.99 a year';

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice({ isSubscribed: false });
});

test('a purchase shows the success message and then the Feed', async () => {
  const app = await renderApp(device, '/queue');

  await pressButton(BUY_LABEL);
  expect(screen.getByText('You’re in')).toBeOnTheScreen();

  await advanceTime(2000);
  expect(screen.queryByText('You’re in')).toBeNull();
  expect(app.getPathname()).toBe('/');
});

test('Buy buys the selected plan', async () => {
  await renderApp(device);

  fireEvent.press(screen.getByRole('radio', { name: /^Monthly/ }));
  await pressButton('Buy for $14.99 a month');

  expect(device.services.billing.purchaseProduct.mock.lastCall?.[0]).toBe('daytake.monthly');
});

test('a double tap buys once', async () => {
  await renderApp(device);
  const buyButton = screen.getByRole('button', { name: BUY_LABEL });

  fireEvent.press(buyButton);
  fireEvent.press(buyButton);
  await advanceTime(100);

  expect(device.services.billing.purchaseProduct).toHaveBeenCalledTimes(1);
});

test.each([
  ['Purchase cancelled', async () => ({ status: 'cancelled' }) as const],
  ['Waiting for approval', async () => ({ status: 'pending' }) as const],
  ['The purchase didn’t go through', () => Promise.reject(new Error('Declined'))],
])('the Paywall stays with the message "%s"', async (expectedMessage, purchaseProduct) => {
  device.services.billing.purchaseProduct.mockImplementation(purchaseProduct);
  await renderApp(device);

  await pressButton(BUY_LABEL);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
});

test('an approval that arrives later unlocks the app', async () => {
  const { billing } = device.services;
  await renderApp(device);

  billing.getUnfinishedPurchaseIds.mockResolvedValue([FAKE_PURCHASE_ID]);
  billing.subscribeToUpdates.mock.lastCall?.[0]();
  await advanceTime(100);

  expect(screen.getByText('You’re in')).toBeOnTheScreen();
});

test('a purchase made during a store outage is confirmed without another tap', async () => {
  let isStoreDown = true;
  device.server.override(
    createRoute('POST', '/purchases', () => {
      if (isStoreDown) throw new FakeError(503, 'store_unavailable');
      return createFakeEntitlement();
    }),
  );
  await renderApp(device);
  device.services.billing.getUnfinishedPurchaseIds.mockResolvedValue([FAKE_PURCHASE_ID]);
  await pressButton(BUY_LABEL);
  expect(screen.getByText('Confirming your purchase')).toBeOnTheScreen();

  isStoreDown = false;
  await advanceTime(1500);

  expect(screen.getByText('You’re in')).toBeOnTheScreen();
});

test('Restore without a purchase says so and can be used again', async () => {
  await renderApp(device);

  await pressButton('Restore');

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Restore' })).toBeEnabled();
});

test('Restore says when the purchase belongs to another account', async () => {
  device.services.billing.getOwnedPurchaseIds.mockResolvedValue([FAKE_PURCHASE_ID]);
  device.server.override(
    createRoute('POST', '/purchases', () =>
      Promise.reject(new FakeError(409, 'purchase_owned_by_another_account')),
    ),
  );
  await renderApp(device);

  await pressButton('Restore');

  expect(screen.getByText('This plan is on another account')).toBeOnTheScreen();
});

test('Try again loads the plans after the store was unavailable', async () => {
  device.services.billing.getProducts.mockRejectedValueOnce(new Error('Unavailable'));
  await renderApp(device);
  expect(screen.getByText('Plans didn’t load')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: BUY_LABEL })).toBeOnTheScreen();
});

test('nothing can be bought offline', async () => {
  await renderApp(device);

  act(() => device.server.setOnline(false));
  await advanceTime(100);

  expect(screen.getByRole('button', { name: 'Waiting for connection' })).toBeDisabled();
});

test('a plan on hold offers the store’s payment page instead of a second purchase', async () => {
  const entitlement = createFakeEntitlement({
    active: false,
    status: 'billing_retry',
    store: 'play_store',
  });
  device.server.override(createRoute('GET', '/entitlement', () => entitlement));
  await renderApp(device);

  await pressButton('Update payment method');

  expect(screen.queryByRole('button', { name: BUY_LABEL })).toBeNull();
  expect(device.services.externalLinks.openUrl).toHaveBeenCalledWith(
    'https://play.google.com/store/account/subscriptions',
  );
});

test('the Terms link opens the server’s page', async () => {
  await renderApp(device);

  fireEvent.press(screen.getByRole('link', { name: 'Terms' }));

  expect(device.services.externalLinks.openPage).toHaveBeenCalledWith(
    'https://api.daytake.test/terms',
  );
});
