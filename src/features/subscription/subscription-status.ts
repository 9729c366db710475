import type { Entitlement } from '@/api/generated/types.gen';

export type SubscriptionStatus = Exclude<Entitlement['status'], 'active'> | 'renewing' | 'ending';

export function getSubscriptionStatus({
  status,
  renewalProductId,
}: Entitlement): SubscriptionStatus {
  if (status !== 'active') return status;
  return renewalProductId === null ? 'ending' : 'renewing';
}

/** A suspended plan is resumed in the store. Buying another could charge the creator twice. */
export function isSuspended(status: SubscriptionStatus): status is 'billing_retry' | 'paused' {
  return status === 'billing_retry' || status === 'paused';
}

export function hasEnded(status: SubscriptionStatus): boolean {
  return status === 'expired' || status === 'revoked';
}
