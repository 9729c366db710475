import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { isApiError } from '@/api/api-error';
import type { Entitlement } from '@/api/generated/types.gen';
import { useWriteQueue } from '@/api/use-api';
import { useRequiredContext } from '@/utils/use-required-context';

import { useEntitlementQuery, useUnfinishedPurchaseReports } from './subscription-queries';
import { useEntitlementValidity } from './use-entitlement-validity';

const REFUSAL_CODE = 'subscription_required';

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
  const isValid = useEntitlementValidity(entitlement);
  const access = getAccess(entitlement, isValid, fetchStatus === 'fetching');
  const isOutdated = entitlement?.active === true && isValid === false;

  useEffect(() => {
    if (isOutdated) void refetch({ cancelRefetch: false });
  }, [isOutdated, refetch]);
  useUnfinishedPurchaseReports();
  useRefusedRequestRetries(access === 'granted' ? entitlement : undefined);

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

/** Repeats what the server refused for lack of a plan, each time it confirms that there is one. */
function useRefusedRequestRetries(activeEntitlement: Entitlement | undefined): void {
  const queryClient = useQueryClient();
  const writeQueue = useWriteQueue();

  useEffect(() => {
    if (!activeEntitlement) return;
    for (const rejectedWrite of writeQueue.getRejected()) {
      if (rejectedWrite.error.code === REFUSAL_CODE) writeQueue.retry(rejectedWrite);
    }
    void queryClient.invalidateQueries({
      predicate: (query) => isApiError(query.state.error, REFUSAL_CODE),
    });
  }, [activeEntitlement, queryClient, writeQueue]);
}
