import { useMutation, useQueryClient } from '@tanstack/react-query';

import { isApiError } from '@/api/api-error';

import type { BillingOutcome } from './billing';
import { UNFINISHED_PURCHASES_QUERY_KEY, useBilling } from './subscription-queries';

const MUTATION_KEY = ['purchase'];

type Action = { type: 'buy'; planId: string } | { type: 'restore' };

export type PurchaseNotice =
  Exclude<BillingOutcome, 'entitled'> | 'failed' | 'restoreFailed' | 'serverUnavailable';

export interface PurchaseFlow {
  activeAction: Action['type'] | null;
  /** Why the last action did not end in an entitlement. */
  notice: PurchaseNotice | null;
  buy(planId: string): void;
  restore(): void;
}

export function usePurchaseFlow(onEntitled?: () => void): PurchaseFlow {
  const billing = useBilling();
  const queryClient = useQueryClient();
  const {
    mutate,
    variables: action,
    data: outcome,
    error,
    isPending,
  } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (next: Action) =>
      next.type === 'buy' ? billing.buy(next.planId) : billing.restore(),
    onSuccess(result) {
      if (result === 'entitled') onEntitled?.();
      if (result === 'unconfirmed') {
        void queryClient.invalidateQueries({ queryKey: UNFINISHED_PURCHASES_QUERY_KEY });
      }
    },
  });

  function startAction(next: Action): void {
    // The cache knows of a first tap before the render that disables the button.
    if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 0) mutate(next);
  }

  return {
    activeAction: isPending ? action.type : null,
    notice: action ? getNotice(action, outcome, error) : null,
    buy: (planId) => startAction({ type: 'buy', planId }),
    restore: () => startAction({ type: 'restore' }),
  };
}

function getNotice(
  action: Action,
  outcome: BillingOutcome | undefined,
  error: Error | null,
): PurchaseNotice | null {
  if (error && action.type === 'restore') return 'restoreFailed';
  if (error) return isApiError(error) ? 'serverUnavailable' : 'failed';
  if (outcome === 'cancelled' && action.type === 'restore') return null;
  return outcome === undefined || outcome === 'entitled' ? null : outcome;
}
