import type { StoreName } from '@/services/billing';
import { useServices } from '@/services/services';

import { useEntitlement } from './subscription-provider';

const MANAGEMENT_URLS: Record<StoreName, string> = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  play_store: 'https://play.google.com/store/account/subscriptions',
};

/** Returns the function that opens the page of the store that sold the plan. */
export function useManageSubscription(): () => void {
  const { billing: store, externalLinks } = useServices();
  const storeName = useEntitlement().entitlement?.store ?? store.getName();
  return () => void externalLinks.openUrl(MANAGEMENT_URLS[storeName]);
}
