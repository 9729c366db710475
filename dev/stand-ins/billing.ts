import type { Billing } from '@/services/billing';

import type { StandInContext } from './stand-in-context';

export function createBillingStandIn(_context: StandInContext): Billing {
  return {};
}
