import type { Entitlement, ProductList, PurchaseRequest } from '@/api/generated/types.gen';

import { createFakeProducts } from '../fake-products';
import { createRoute, type FakeRoute } from '../fake-route';
import type { FakeState } from '../fake-state';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

export function createFakeEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  return {
    active: true,
    status: 'active',
    store: 'app_store',
    productId: 'daytake.yearly',
    renewalProductId: 'daytake.yearly',
    expiresAt: new Date(Date.now() + YEAR_MS).toISOString(),
    checkedAt: new Date().toISOString(),
    ...overrides,
  };
}

export function createBillingRoutes(state: FakeState): FakeRoute[] {
  function getEntitlement(): Entitlement {
    if (state.isSubscribed) return createFakeEntitlement();
    return createFakeEntitlement({
      active: false,
      status: 'none',
      store: null,
      productId: null,
      renewalProductId: null,
      expiresAt: null,
    });
  }

  return [
    createRoute<Entitlement>('GET', '/entitlement', getEntitlement),
    createRoute<ProductList>('GET', '/products', () => ({
      productIds: createFakeProducts({ planCount: 3 }).map(({ id }) => id),
    })),
    createRoute<Entitlement, PurchaseRequest>('POST', '/purchases', () => {
      state.isSubscribed = true;
      return getEntitlement();
    }),
  ];
}
