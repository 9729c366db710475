import { Platform } from 'react-native';

import type { BillingStore } from '@/services/billing';

import storeBilling from '../../modules/store-billing/src/StoreBillingModule';

export function createNativeBilling(): BillingStore {
  return {
    getName: () => (Platform.OS === 'ios' ? 'app_store' : 'play_store'),
    getProducts: (productIds) => storeBilling.getProducts(productIds),
    purchaseProduct: (productId, accountToken) =>
      storeBilling.purchaseProduct(productId, accountToken),
    getUnfinishedPurchaseIds: () => storeBilling.getUnfinishedPurchaseIds(),
    getOwnedPurchaseIds: () => storeBilling.getOwnedPurchaseIds(),
    syncPurchases: () => storeBilling.syncPurchases(),
    finishPurchase: (purchaseId) => storeBilling.finishPurchase(purchaseId),
    getUptimeMs: () => storeBilling.getUptimeMs(),
    subscribeToUpdates(listener) {
      const subscription = storeBilling.addListener('onPurchaseUpdate', listener);
      return () => subscription.remove();
    },
  };
}
