import { z } from 'zod';

import type { Session } from '@/api/generated/types.gen';
import type { SecureStore } from '@/services/secure-store';

export const SESSION_KEY = 'daytake.session';

const sessionSchema = z.object({ token: z.string(), userId: z.string(), email: z.string() });

export async function loadSession(secureStore: SecureStore): Promise<Session | null> {
  const text = await secureStore.getItem(SESSION_KEY);
  return text === null ? null : sessionSchema.parse(JSON.parse(text));
}

export function saveSession(secureStore: SecureStore, session: Session | null): Promise<void> {
  return session
    ? secureStore.setItem(SESSION_KEY, JSON.stringify(session))
    : secureStore.removeItem(SESSION_KEY);
}
