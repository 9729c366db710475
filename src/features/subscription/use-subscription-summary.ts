import { useTranslation } from 'react-i18next';

import { getPlanName } from './plan-text';
import { useEntitlement } from './subscription-provider';
import { usePlansQuery } from './subscription-queries';
import { getSubscriptionStatus } from './subscription-status';

/** Returns the value of the Subscription row in Settings: a renewing plan's name, or the status. */
export function useSubscriptionSummary(): string | undefined {
  const { t } = useTranslation('subscription');
  const { entitlement } = useEntitlement();
  const plan = usePlansQuery().data?.find(({ id }) => id === entitlement?.productId);
  if (!entitlement) return undefined;

  const status = getSubscriptionStatus(entitlement);
  return plan && status === 'renewing' ? getPlanName(plan) : t(`status.${status}.label`);
}
