import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import type { Session } from '@/api/generated/types.gen';
import { useServices } from '@/services/services';
import { useRequiredContext } from '@/utils/use-required-context';

import { loadSession, saveSession } from './session-storage';

interface SessionState {
  session: Session | null;
  /** Signs in, or with null signs out. The account's cache, writes and drafts stay on the phone. */
  setSession(session: Session | null): Promise<void>;
}

const SessionStateContext = createContext<SessionState | null>(null);

export function SessionProvider({ children }: PropsWithChildren): ReactElement | null {
  const { secureStore } = useServices();
  const [session, setLoadedSession] = useState<Session | null>();

  useEffect(() => {
    // An unreadable session only means signing in again.
    loadSession(secureStore).then(setLoadedSession, () => setLoadedSession(null));
  }, [secureStore]);

  const setSession = useCallback(
    async (nextSession: Session | null) => {
      try {
        await saveSession(secureStore, nextSession);
      } catch (error) {
        // A token that cannot be removed must not keep the phone signed in.
        if (nextSession !== null) throw error;
      }
      setLoadedSession(nextSession);
    },
    [secureStore],
  );
  const state = useMemo(() => ({ session: session ?? null, setSession }), [session, setSession]);

  if (session === undefined) return null;
  return <SessionStateContext value={state}>{children}</SessionStateContext>;
}

export function useSessionState(): SessionState {
  return useRequiredContext(SessionStateContext, 'SessionStateContext');
}
