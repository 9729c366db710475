import { createNativePasskeys } from '@/native/passkeys';
import type { Passkeys } from '@/services/passkeys';

import type { StandInContext } from './stand-in-context';

/** react-native-passkeys uses WebAuthn in a browser. The demo has no server to verify it. */
export function createPasskeysStandIn({ isDemo }: StandInContext): Passkeys {
  if (!isDemo) return createNativePasskeys();
  const getCredential = async () => ({ id: 'demo' });
  return { isSupported: () => true, createCredential: getCredential, getCredential };
}
