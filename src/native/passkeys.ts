import type { Passkeys } from '@/services/passkeys';

export function createNativePasskeys(): Passkeys {
  return {};
}
