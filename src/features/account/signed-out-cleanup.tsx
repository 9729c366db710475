import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { useShowToast } from '@/components/toast';
import { useSessionState } from '@/features/session/session-provider';
import { useServices } from '@/services/services';

import { cancelFailedDeletion, removeDeletedAccountData } from './account-deletion';
import { revokeQueuedTokens } from './token-revocation';

/** Finishes a sign-out or a deletion. It is mounted for the app's lifetime. */
export function SignedOutCleanup(): null {
  const { t } = useTranslation('account');
  const { crashReporter, fileStore, secureStore, transport } = useServices();
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  const { session } = useSessionState();
  const isSignedOut = session === null;

  useEffect(() => {
    // A token that fails stays queued for the next connection or launch.
    if (isOnline) revokeQueuedTokens(secureStore, transport).catch(() => undefined);
  }, [isOnline, isSignedOut, secureStore, transport]);

  useEffect(() => {
    // Without an answer, the deletion stays recorded until the next connection or launch.
    if (isOnline && session) cancelFailedDeletion(transport, session).catch(() => undefined);
  }, [isOnline, session, transport]);

  useEffect(() => {
    if (!isSignedOut) return;
    removeDeletedAccountData(fileStore).then(
      (isRemoved) => isRemoved && showToast({ message: t('deletion.done') }),
      crashReporter.reportError,
    );
  }, [crashReporter, fileStore, isSignedOut, showToast, t]);

  return null;
}
