import { useMutationState } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { createContext, useMemo } from 'react';

import { useServices } from '@/services/services';
import { useRequiredContext } from '@/utils/use-required-context';

import type { AccountClient } from './account-client';
import { createHttpClient } from './http-client';
import type { PlanRefusals } from './plan-refusals';
import { WRITE_MUTATION_KEY, type RejectedWrite, type Write, type WriteQueue } from './write-queue';

export const AccountClientContext = createContext<AccountClient | null>(null);

/** Returns the signed-in account's HTTP client. */
export function useApi(): AxiosInstance {
  return useRequiredContext(AccountClientContext, 'AccountClientContext').api;
}

/** Returns an HTTP client without a session, for signing in. */
export function usePublicApi(): AxiosInstance {
  const { transport } = useServices();
  return useMemo(() => createHttpClient(transport), [transport]);
}

export function useWriteQueue(): WriteQueue {
  return useRequiredContext(AccountClientContext, 'AccountClientContext').writeQueue;
}

export function usePlanRefusals(): PlanRefusals {
  return useRequiredContext(AccountClientContext, 'AccountClientContext').planRefusals;
}

export function usePendingWrites(): Write[] {
  return useMutationState({
    filters: { mutationKey: WRITE_MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as Write,
  });
}

export function useRejectedWrites(): RejectedWrite[] {
  return useMutationState({
    filters: { mutationKey: WRITE_MUTATION_KEY, status: 'error' },
    select: ({ mutationId, state }) =>
      ({ id: mutationId, write: state.variables, error: state.error }) as unknown as RejectedWrite,
  });
}

/** Returns the fields that the server rejected for `url`, for an editor to reopen with. */
export function useRejectedFields<Body>(url: string): Partial<Body> {
  const rejectedWrites = useRejectedWrites().filter(({ write }) => write.url === url);
  return Object.assign({}, ...rejectedWrites.map(({ write }) => write.body));
}
