import {
  createContext,
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import type { Entitlement } from '@/api/generated/types.gen';
import { usePlanRefusals } from '@/api/use-api';
import { useRequiredContext } from '@/utils/use-required-context';

import { useEntitlementQuery, useUnfinishedPurchaseReports } from './subscription-queries';
import { useEntitlementValidity } from './use-entitlement-validity';

/** `unverified`: the server cannot be reached, and no cached answer counts. */
export type Access = 'checking' | 'granted' | 'denied' | 'unverified';

interface EntitlementState {
  access: Access;
  /** The server's last answer, however old. */
  entitlement: Entitlement | undefined;
  error: Error | null;
  refetch(): void;
}

const EntitlementContext = createContext<EntitlementState | null>(null);

export function SubscriptionProvider({ children }: PropsWithChildren): ReactElement {
  const { data: entitlement, error, fetchStatus, refetch } = useEntitlementQuery();
  const planRefusals = usePlanRefusals();
  const isValid = useEntitlementValidity(entitlement);
  const access = getAccess(entitlement, isValid, fetchStatus === 'fetching');
  const isOutdated = entitlement?.active === true && isValid === false;

  useEffect(() => {
    if (isOutdated) void refetch({ cancelRefetch: false });
  }, [isOutdated, refetch]);
  useUnfinishedPurchaseReports();
  // `entitlement` changes with each response, so every confirmation of a plan retries.
  useEffect(() => {
    if (access === 'granted') planRefusals.retryAll();
  }, [access, entitlement, planRefusals]);

  const state = useMemo(
    () => ({ access, entitlement, error, refetch: () => void refetch() }),
    [access, entitlement, error, refetch],
  );
  return <EntitlementContext value={state}>{children}</EntitlementContext>;
}

export function useEntitlement(): EntitlementState {
  return useRequiredContext(EntitlementContext, 'EntitlementContext');
}

/** Returns whether requests that need a subscription are worth sending. */
export function useIsEntitled(): boolean {
  return useEntitlement().access === 'granted';
}

function getAccess(
  entitlement: Entitlement | undefined,
  isValid: boolean | undefined,
  isFetching: boolean,
): Access {
  if (entitlement && !entitlement.active) return 'denied';
  if (entitlement && isValid === undefined) return 'checking';
  if (isValid) return 'granted';
  return isFetching ? 'checking' : 'unverified';
}
