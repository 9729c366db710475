import type { Passkeys } from '@/services/passkeys';

export function createFakePasskeys(): Passkeys {
  return {};
}
