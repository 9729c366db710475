import { createHttpClient } from '@/api/http-client';
import { createRoute, FakeError } from '@dev/fake-server/fake-route';
import { FakeServer } from '@dev/fake-server/fake-server';
import { createFakeEntitlement } from '@dev/fake-server/routes/billing-routes';
import { createFakeBilling, FAKE_PURCHASE_ID } from '@test/fakes/billing';

import { createBilling } from './billing';

const EXPIRED_ENTITLEMENT = createFakeEntitlement({ active: false, status: 'expired' });

beforeEach(() => void jest.useFakeTimers());

function createFixture() {
  const server = new FakeServer({ isSubscribed: false });
  const store = createFakeBilling();
  const api = createHttpClient(server.transport);
  const billing = createBilling({ store, api, userId: 'user-1', onEntitlement: jest.fn() });
  const answerReports = (handle: () => unknown) =>
    server.override(createRoute('POST', '/purchases', handle));
  return { server, store, billing, answerReports };
}

async function runWithTimers<Result>(promise: Promise<Result>): Promise<Result> {
  const [result] = await Promise.all([promise, jest.runAllTimersAsync()]);
  return result;
}

test('a purchase carries the user’s identifier and is finished after verification', async () => {
  const { billing, store } = createFixture();

  expect(await billing.buy('daytake.yearly')).toBe('entitled');
  expect(store.purchaseProduct).toHaveBeenCalledWith('daytake.yearly', 'user-1');
  expect(store.finishPurchase).toHaveBeenCalledWith(FAKE_PURCHASE_ID);
});

test.each([
  [0, 'network'],
  [503, 'store_unavailable'],
  [400, 'purchase_not_found'],
])('a purchase stays unfinished when its report fails with %i %s', async (status, code) => {
  const { billing, store, answerReports } = createFixture();
  answerReports(() => Promise.reject(new FakeError(status, code)));

  expect(await runWithTimers(billing.buy('daytake.yearly'))).toBe('unconfirmed');
  expect(store.finishPurchase).not.toHaveBeenCalled();
});

test('Buy does not charge a customer who already owns a plan', async () => {
  const { billing, store } = createFixture();
  store.getOwnedPurchaseIds.mockResolvedValue([FAKE_PURCHASE_ID]);

  expect(await billing.buy('daytake.monthly')).toBe('entitled');
  expect(store.purchaseProduct).not.toHaveBeenCalled();
});

test('Buy does not charge an account that subscribed on another phone', async () => {
  const { billing, store, server } = createFixture();
  server.state.isSubscribed = true;

  expect(await billing.buy('daytake.monthly')).toBe('entitled');
  expect(store.purchaseProduct).not.toHaveBeenCalled();
});

test('Buy does not charge while the server is unreachable', async () => {
  const { billing, store, server } = createFixture();
  server.setOnline(false);

  await expect(billing.buy('daytake.monthly')).rejects.toMatchObject({ code: 'network' });
  expect(store.purchaseProduct).not.toHaveBeenCalled();
});

test('Buy does not start a second purchase while one is pending', async () => {
  const { billing, store, answerReports } = createFixture();
  store.getOwnedPurchaseIds.mockResolvedValue([FAKE_PURCHASE_ID]);
  answerReports(() => createFakeEntitlement({ active: false, status: 'pending' }));

  expect(await billing.buy('daytake.monthly')).toBe('pending');
  expect(store.purchaseProduct).not.toHaveBeenCalled();
});

test('a purchase that the store says is already owned is restored', async () => {
  const { billing, store } = createFixture();
  store.purchaseProduct.mockResolvedValue({ status: 'alreadyOwned' });
  store.getOwnedPurchaseIds.mockResolvedValueOnce([]).mockResolvedValue([FAKE_PURCHASE_ID]);

  expect(await billing.buy('daytake.monthly')).toBe('entitled');
});

test('a restore succeeds when the store’s API lags 2 s behind the device', async () => {
  const { billing, store, answerReports } = createFixture();
  const confirmationTimeMs = Date.now() + 2000;
  store.getOwnedPurchaseIds.mockResolvedValue([FAKE_PURCHASE_ID]);
  answerReports(() =>
    Date.now() < confirmationTimeMs ? EXPIRED_ENTITLEMENT : createFakeEntitlement(),
  );

  expect(await runWithTimers(billing.restore())).toBe('entitled');
});

test('an expired purchase is nothing to restore', async () => {
  const { billing, store, answerReports } = createFixture();
  store.getOwnedPurchaseIds.mockResolvedValue([FAKE_PURCHASE_ID]);
  answerReports(() => EXPIRED_ENTITLEMENT);

  expect(await runWithTimers(billing.restore())).toBe('nothingToRestore');
});

test('a store that sells none of the products is unavailable', async () => {
  const { billing, store } = createFixture();
  store.getProducts.mockResolvedValue([]);

  await expect(billing.getPlans()).rejects.toThrow('The store sells none');
});
