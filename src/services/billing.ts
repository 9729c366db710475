import type { PurchaseRequest } from '@/api/generated/types.gen';

import type { StoreBilling } from '../../modules/store-billing/src/StoreBilling.types';

export type {
  StoreProduct,
  StorePurchaseResult,
} from '../../modules/store-billing/src/StoreBilling.types';

export type StoreName = PurchaseRequest['store'];

/** The device's store. `createBilling` combines it with the server's verification. */
export interface BillingStore extends Omit<StoreBilling, 'addListener'> {
  getName(): StoreName;
  /** Reports a purchase that changed outside `purchaseProduct`, such as an approval. */
  subscribeToUpdates(listener: () => void): () => void;
}
