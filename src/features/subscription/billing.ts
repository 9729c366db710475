import type { AxiosInstance } from 'axios';

import { isApiError } from '@/api/api-error';
import type { Entitlement, ProductList, PurchaseRequest } from '@/api/generated/types.gen';
import type { BillingStore } from '@/services/billing';

import { createPlans, type Plan } from './plans';

/** A store's API can lag a few seconds behind the device. */
const CONFIRMATION_DELAYS_MS = [1000, 2000];

export type BillingOutcome =
  | 'entitled'
  | 'pending'
  | 'cancelled'
  | 'ownedByAnotherAccount'
  /** The store has a purchase that the server has not confirmed. It is reported again later. */
  | 'unconfirmed'
  | 'nothingToRestore';

/** The store sells the plans and the server keeps the entitlement. A failure of either rejects. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  buy(planId: string): Promise<BillingOutcome>;
  restore(): Promise<BillingOutcome>;
  getEntitlement(): Promise<Entitlement>;
  /** Reports purchases that the server may not have heard of, such as after a crash. */
  reportUnfinishedPurchases(): Promise<void>;
}

interface BillingOptions {
  store: BillingStore;
  api: AxiosInstance;
  userId: string;
  /** Receives each entitlement that the server returns during a purchase or a restore. */
  onEntitlement(entitlement: Entitlement): void;
}

type Verdict = 'entitled' | 'pending' | 'ownedByAnotherAccount' | 'inactive';

/** When several purchases are reported, the first of these that applies is the result. */
const VERDICT_PRECEDENCE: Verdict[] = ['entitled', 'pending', 'ownedByAnotherAccount'];

export function createBilling({ store, api, userId, onEntitlement }: BillingOptions): Billing {
  async function getPlans(): Promise<Plan[]> {
    const { productIds } = (await api.get<ProductList>('/products')).data;
    const plans = createPlans(await store.getProducts(productIds));
    if (plans.length === 0) throw new Error(`The store sells none of ${productIds.join(', ')}`);
    return plans;
  }

  async function getEntitlement(): Promise<Entitlement> {
    return (await api.get<Entitlement>('/entitlement')).data;
  }

  async function buy(planId: string): Promise<BillingOutcome> {
    // Nobody is charged who has already paid, or while the server cannot be reached.
    if (await checkIsEntitled()) return 'entitled';
    const existingVerdict = await reportPurchases(await store.getOwnedPurchaseIds());
    if (existingVerdict !== 'inactive') return existingVerdict;

    const result = await store.purchaseProduct(planId, userId);
    switch (result.status) {
      case 'cancelled':
        return 'cancelled';
      case 'alreadyOwned':
        return restore();
      case 'pending':
        // A failed report is repeated by `reportUnfinishedPurchases`.
        if (result.purchaseId) await reportPurchases([result.purchaseId]).catch(() => undefined);
        return 'pending';
      case 'purchased': {
        const verdict = await confirmPurchases([result.purchaseId]).catch(
          () => 'inactive' as const,
        );
        return verdict === 'inactive' ? 'unconfirmed' : verdict;
      }
    }
  }

  async function restore(): Promise<BillingOutcome> {
    if (!(await store.syncPurchases())) return 'cancelled';
    const verdict = await confirmPurchases(await store.getOwnedPurchaseIds());
    if (verdict === 'entitled' || (await checkIsEntitled())) return 'entitled';
    return verdict === 'inactive' ? 'nothingToRestore' : verdict;
  }

  async function reportUnfinishedPurchases(): Promise<void> {
    await confirmPurchases(await store.getUnfinishedPurchaseIds());
  }

  async function checkIsEntitled(): Promise<boolean> {
    const entitlement = await getEntitlement();
    onEntitlement(entitlement);
    return entitlement.active;
  }

  /** Reports purchases that the device believes in, and asks again while the server does not. */
  async function confirmPurchases(purchaseIds: string[]): Promise<Verdict> {
    let verdict = await reportPurchases(purchaseIds);
    for (const delayMs of CONFIRMATION_DELAYS_MS) {
      if (verdict !== 'inactive' || purchaseIds.length === 0) break;
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      verdict = await reportPurchases(purchaseIds);
    }
    return verdict;
  }

  async function reportPurchases(purchaseIds: string[]): Promise<Verdict> {
    const verdicts: Verdict[] = [];
    for (const purchaseId of purchaseIds) verdicts.push(await reportPurchase(purchaseId));
    return VERDICT_PRECEDENCE.find((verdict) => verdicts.includes(verdict)) ?? 'inactive';
  }

  /** Finishes the purchase only after the server has stored it. */
  async function reportPurchase(purchaseId: string): Promise<Verdict> {
    const request: PurchaseRequest = { store: store.getName(), purchaseId };
    try {
      const entitlement = (await api.post<Entitlement>('/purchases', request)).data;
      onEntitlement(entitlement);
      if (entitlement.status === 'pending') return 'pending';
      await store.finishPurchase(purchaseId);
      return entitlement.active ? 'entitled' : 'inactive';
    } catch (error) {
      if (isApiError(error, 'purchase_not_found')) return 'inactive';
      if (!isApiError(error, 'purchase_owned_by_another_account')) throw error;
      await store.finishPurchase(purchaseId);
      return 'ownedByAnotherAccount';
    }
  }

  return { getPlans, buy, restore, getEntitlement, reportUnfinishedPurchases };
}
