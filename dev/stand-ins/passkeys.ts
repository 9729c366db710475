import type { Passkeys } from '@/services/passkeys';

import type { StandInContext } from './stand-in-context';

export function createPasskeysStandIn(_context: StandInContext): Passkeys {
  return {};
}
