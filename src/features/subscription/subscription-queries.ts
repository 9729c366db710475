import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { isApiError } from '@/api/api-error';
import type { Entitlement } from '@/api/generated/types.gen';
import { useApi } from '@/api/use-api';
import { useSession } from '@/features/session/account-provider';
import type { BillingStore } from '@/services/billing';
import { useServices } from '@/services/services';

import { createBilling, type Billing } from './billing';
import type { ClockReading } from './entitlement-age';
import type { Plan } from './plans';

export const ENTITLEMENT_QUERY_KEY = ['entitlement'];
export const UNFINISHED_PURCHASES_QUERY_KEY = ['unfinishedPurchases'];

const ENTITLEMENT_REFETCH_INTERVAL_MS = 60 * 60 * 1000;
const PLANS_STALE_TIME_MS = 5 * 60 * 1000;
const MAX_REPORT_RETRY_COUNT = 8;

export interface CachedEntitlement extends Entitlement {
  receivedAt: ClockReading;
}

export function readClocks(store: BillingStore): ClockReading {
  return { wallMs: Date.now(), uptimeMs: store.getUptimeMs() };
}

export function useBilling(): Billing {
  const { billing: store } = useServices();
  const { userId } = useSession();
  const api = useApi();
  const queryClient = useQueryClient();

  return useMemo(() => {
    function onEntitlement(entitlement: Entitlement): void {
      const cached: CachedEntitlement = { ...entitlement, receivedAt: readClocks(store) };
      // A response that is already on its way may predate the purchase.
      void queryClient.cancelQueries({ queryKey: ENTITLEMENT_QUERY_KEY });
      queryClient.setQueryData(ENTITLEMENT_QUERY_KEY, cached);
    }
    return createBilling({ store, api, userId, onEntitlement });
  }, [store, api, userId, queryClient]);
}

export function useEntitlementQuery(): UseQueryResult<CachedEntitlement> {
  const { billing: store } = useServices();
  const billing = useBilling();
  return useQuery({
    queryKey: ENTITLEMENT_QUERY_KEY,
    queryFn: async () => ({ ...(await billing.getEntitlement()), receivedAt: readClocks(store) }),
    // Staleness is measured by the wall clock, which may have been turned back.
    refetchOnMount: 'always',
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: 'always',
    refetchInterval: ENTITLEMENT_REFETCH_INTERVAL_MS,
  });
}

export function usePlansQuery(): UseQueryResult<Plan[]> {
  const billing = useBilling();
  return useQuery({
    queryKey: ['plans'],
    queryFn: () => billing.getPlans(),
    staleTime: PLANS_STALE_TIME_MS,
    // A stored price or trial could differ from what the store will charge.
    meta: { persist: false },
  });
}

/** Reports unfinished purchases at launch, on focus, on reconnect and when the store asks. */
export function useUnfinishedPurchaseReports(): void {
  const { billing: store } = useServices();
  const billing = useBilling();
  const { refetch } = useQuery({
    queryKey: UNFINISHED_PURCHASES_QUERY_KEY,
    queryFn: () => billing.reportUnfinishedPurchases().then(() => null),
    staleTime: 0,
    retry: (failureCount, error) => isApiError(error) && failureCount < MAX_REPORT_RETRY_COUNT,
    meta: { persist: false },
  });

  useEffect(() => store.subscribeToUpdates(() => void refetch()), [store, refetch]);
}
