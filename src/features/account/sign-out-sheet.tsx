import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/api-error';
import { usePendingWrites } from '@/api/use-api';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { useShowToast } from '@/components/toast';
import { useSession } from '@/features/session/account-provider';
import { useSessionState } from '@/features/session/session-provider';
import { useServices } from '@/services/services';

import { cancelLocalDeletion } from './account-deletion';
import { queueTokenRevocation } from './token-revocation';

export function SignOutSheet({
  isOpen,
  onClose,
}: {
  isOpen: boolean;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('account');
  const { secureStore } = useServices();
  const showToast = useShowToast();
  const { userId, token, email } = useSession();
  const { setSession } = useSessionState();
  const hasPendingWrites = usePendingWrites().length > 0;

  const signOut = useMutation({
    mutationFn: async () => {
      await cancelLocalDeletion(userId);
      await queueTokenRevocation(secureStore, token);
      await setSession(null);
    },
    onError: (error) => showToast({ message: getErrorMessage(error), tone: 'error' }),
  });

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('signOut.title')}
      message={t(hasPendingWrites ? 'signOut.messageWithPendingWrites' : 'signOut.message', {
        email,
      })}
      confirmLabel={t('signOut.action')}
      destructive={false}
      loading={signOut.isPending}
      onConfirm={signOut.mutate}
      onClose={onClose}
    />
  );
}
