import type { BillingStore } from '@/services/billing';
import { createFakeProducts } from '@dev/fake-server/fake-products';

export const FAKE_PURCHASE_ID = '2000000000000001';

/** A store with two plans and no purchases, in which every purchase succeeds. */
export function createFakeBilling(): jest.Mocked<BillingStore> {
  return {
    getName: jest.fn().mockReturnValue('app_store'),
    getProducts: jest.fn().mockResolvedValue(createFakeProducts()),
    purchaseProduct: jest
      .fn()
      .mockResolvedValue({ status: 'purchased', purchaseId: FAKE_PURCHASE_ID }),
    getUnfinishedPurchaseIds: jest.fn().mockResolvedValue([]),
    getOwnedPurchaseIds: jest.fn().mockResolvedValue([]),
    syncPurchases: jest.fn().mockResolvedValue(true),
    finishPurchase: jest.fn().mockResolvedValue(undefined),
    getUptimeMs: jest.fn().mockReturnValue(0),
    subscribeToUpdates: jest.fn().mockReturnValue(() => undefined),
  };
}
