import { useTranslation } from 'react-i18next';

import { useEntitlement } from './subscription-provider';
import { getSubscriptionStatus } from './subscription-status';

/** Returns the value of the Subscription row in Settings. */
export function useSubscriptionSummary(): string | undefined {
  const { t } = useTranslation('subscription');
  const { entitlement } = useEntitlement();
  return entitlement && t(`status.${getSubscriptionStatus(entitlement)}.label`);
}
