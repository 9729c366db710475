import { createHttpClient } from '@/api/http-client';
import type { BillingStore, StoreName, StorePurchaseResult } from '@/services/billing';

import { createDevSetting } from '../dev-settings';
import type { StandInContext } from './stand-in-context';
import { createFakeProducts, type Currency, type PlanCount } from '../fake-server/fake-products';

const PAYMENT_SHEET_DURATION_MS = 700;

type PurchaseOutcome = 'succeed' | 'cancel' | 'fail' | 'pending';

interface DevicePurchase {
  id: string;
  store: StoreName;
  isFinished: boolean;
}

export const purchaseOutcomeSetting = createDevSetting<PurchaseOutcome>(
  'purchaseOutcome',
  'succeed',
);
export const storeNameSetting = createDevSetting<StoreName>('storeName', 'play_store');
export const storeAvailableSetting = createDevSetting('storeAvailable', true);
export const currencySetting = createDevSetting<Currency>('currency', 'USD');
export const planCountSetting = createDevSetting<PlanCount>('planCount', 2);
export const trialSetting = createDevSetting('trial', false);
/** The latest purchase of the device's store account, which outlives a Daytake session. */
export const devicePurchaseSetting = createDevSetting<DevicePurchase | null>(
  'devicePurchase',
  null,
);
/** Incremented to tell the app that the purchase changed, as a store does after an approval. */
export const purchaseUpdateSetting = createDevSetting('purchaseUpdateCount', 0);

/** A store that sells from the server's simulators, so that the real verification runs. */
export function createBillingStandIn({ transport, isDemo }: StandInContext): BillingStore {
  const simulator = createHttpClient(transport);

  async function purchaseProduct(
    productId: string,
    accountToken: string,
  ): Promise<StorePurchaseResult> {
    await new Promise((resolve) => setTimeout(resolve, PAYMENT_SHEET_DURATION_MS));
    const outcome = purchaseOutcomeSetting.get();
    const isPending = outcome === 'pending';
    if (outcome === 'cancel') return { status: 'cancelled' };
    if (outcome === 'fail') throw new Error('purchaseOutcome is "fail"');
    if (isDemo) return isPending ? { status: 'pending' } : { status: 'purchased', purchaseId: '1' };

    const store = storeNameSetting.get();
    const request = { store, productId, accountToken, isPending };
    const response = await simulator.post<{ purchaseId: string }>('/dev/stores/purchases', request);
    const { purchaseId } = response.data;
    devicePurchaseSetting.set({ id: purchaseId, store, isFinished: false });
    if (!isPending) return { status: 'purchased', purchaseId };
    // The App Store creates no transaction before the approval.
    return store === 'app_store' ? { status: 'pending' } : { status: 'pending', purchaseId };
  }

  return {
    getName: storeNameSetting.get,
    async getProducts(productIds) {
      assertStoreAvailable();
      const products = createFakeProducts({
        currency: currencySetting.get(),
        planCount: planCountSetting.get(),
        hasTrial: trialSetting.get(),
      });
      return products.filter(({ id }) => productIds.includes(id));
    },
    purchaseProduct,
    getUnfinishedPurchaseIds: async () =>
      getPurchases().flatMap(({ id, isFinished }) => (isFinished ? [] : id)),
    getOwnedPurchaseIds: async () => getPurchases().map(({ id }) => id),
    async syncPurchases() {
      assertStoreAvailable();
      return true;
    },
    async finishPurchase(purchaseId) {
      const purchase = devicePurchaseSetting.get();
      if (purchase?.id === purchaseId) devicePurchaseSetting.set({ ...purchase, isFinished: true });
    },
    // JavaScript cannot read the device's uptime, so the wall clock stands in for it.
    getUptimeMs: () => Date.now(),
    subscribeToUpdates: (listener) => purchaseUpdateSetting.subscribe(listener),
  };
}

function getPurchases(): DevicePurchase[] {
  const purchase = devicePurchaseSetting.get();
  return purchase?.store === storeNameSetting.get() ? [purchase] : [];
}

function assertStoreAvailable(): void {
  if (!storeAvailableSetting.get()) throw new Error('storeAvailable is false');
}
