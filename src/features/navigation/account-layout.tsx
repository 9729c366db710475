import type { ReactElement } from 'react';

import { SheetProvider } from '@/components/sheet-provider';
import { ExportProvider } from '@/features/export/export-provider';
import { AccountProvider } from '@/features/session/account-provider';
import { useSessionState } from '@/features/session/session-provider';
import { SubscriptionProvider } from '@/features/subscription/subscription-provider';
import { TakesProvider } from '@/features/takes/takes-provider';

import { AccountStack } from './account-stack';

export function AccountLayout(): ReactElement | null {
  const { session } = useSessionState();
  if (!session) return null;

  // The key drops every piece of one account's state before another account's screens render.
  return (
    <AccountProvider key={session.token} session={session}>
      <SubscriptionProvider>
        <TakesProvider>
          <ExportProvider>
            <SheetProvider>
              <AccountStack />
            </SheetProvider>
          </ExportProvider>
        </TakesProvider>
      </SubscriptionProvider>
    </AccountProvider>
  );
}
