import type { Billing } from '@/services/billing';

export function createNativeBilling(): Billing {
  return {};
}
