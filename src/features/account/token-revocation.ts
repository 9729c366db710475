/** Signing out works offline: the token is kept, unusable by the app, until the server revokes it. */

import { z } from 'zod';

import { isApiError } from '@/api/api-error';
import { createHttpClient } from '@/api/http-client';
import type { SecureStore } from '@/services/secure-store';
import type { Transport } from '@/services/transport';

const TOKENS_KEY = 'daytake.signed-out-tokens';

export async function queueTokenRevocation(secureStore: SecureStore, token: string): Promise<void> {
  await saveTokens(secureStore, [...(await loadTokens(secureStore)), token]);
}

/** Rejects at the first token that the server cannot revoke, which stays queued. */
export async function revokeQueuedTokens(
  secureStore: SecureStore,
  transport: Transport,
): Promise<void> {
  for (const token of await loadTokens(secureStore)) {
    try {
      await createHttpClient(transport, { token }).delete('/auth/session');
    } catch (error) {
      const isAlreadyRevoked = isApiError(error) && error.status === 401;
      if (!isAlreadyRevoked) throw error;
    }
    const remainingTokens = (await loadTokens(secureStore)).filter((other) => other !== token);
    await saveTokens(secureStore, remainingTokens);
  }
}

async function loadTokens(secureStore: SecureStore): Promise<string[]> {
  const text = await secureStore.getItem(TOKENS_KEY);
  return text === null ? [] : z.array(z.string()).parse(JSON.parse(text));
}

function saveTokens(secureStore: SecureStore, tokens: string[]): Promise<void> {
  return tokens.length > 0
    ? secureStore.setItem(TOKENS_KEY, JSON.stringify(tokens))
    : secureStore.removeItem(TOKENS_KEY);
}
