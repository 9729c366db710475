import { create, get, isSupported } from 'react-native-passkeys';

import type { Passkeys, WebAuthnJson } from '@/services/passkeys';

/** The library has no error code: these are its texts on iOS, on Android and from WebAuthn. */
const CANCELLATION_PATTERN = /User cancelled|UserCancelled|NotAllowedError/;

export function createNativePasskeys(): Passkeys {
  return {
    isSupported,
    createCredential: (options) => awaitPrompt(create(options as Parameters<typeof create>[0])),
    getCredential: (options) => awaitPrompt(get(options as Parameters<typeof get>[0])),
  };
}

async function awaitPrompt(prompt: Promise<object | null>): Promise<WebAuthnJson | null> {
  try {
    return (await prompt) as WebAuthnJson | null;
  } catch (error) {
    if (CANCELLATION_PATTERN.test(String(error))) return null;
    throw error;
  }
}
