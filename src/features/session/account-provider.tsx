import { QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { openAccountClient, type AccountClient } from '@/api/account-client';
import type { Session } from '@/api/generated/types.gen';
import { AccountClientContext } from '@/api/use-api';
import { useServices } from '@/services/services';
import { useRequiredContext } from '@/utils/use-required-context';

import { useSessionState } from './session-provider';

const SessionContext = createContext<Session | null>(null);

/** Provides the account's data layer, and renders `children` once its cache is restored. */
export function AccountProvider({
  session,
  children,
}: PropsWithChildren<{ session: Session }>): ReactElement | null {
  const { transport } = useServices();
  const { setSession } = useSessionState();
  const [client, setClient] = useState<AccountClient | null>(null);
  const { userId, token } = session;

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const onSessionEnd = () => void (signal.aborted || setSession(null));
    void openAccountClient({ transport, userId, token, signal, onSessionEnd }).then((opened) => {
      if (!signal.aborted) setClient(opened);
    });
    return () => controller.abort();
  }, [transport, userId, token, setSession]);

  if (!client) return null;
  return (
    <SessionContext value={session}>
      <AccountClientContext value={client}>
        <QueryClientProvider client={client.queryClient}>{children}</QueryClientProvider>
      </AccountClientContext>
    </SessionContext>
  );
}

/** Returns the session inside a signed-in screen. */
export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}
