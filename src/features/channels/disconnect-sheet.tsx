import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/api-error';
import { usePostCounts } from '@/api/use-post-counts';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { useShowToast } from '@/components/toast';

import { useDisconnectChannel } from './channel-queries';

interface DisconnectSheetProps {
  isOpen: boolean;
  onClose(): void;
}

export function DisconnectSheet({ isOpen, onClose }: DisconnectSheetProps): ReactElement {
  const { t } = useTranslation('channels');
  const showToast = useShowToast();
  const disconnection = useDisconnectChannel();
  const count = usePostCounts()?.scheduledCount;

  function disconnectChannel(): void {
    disconnection.mutate(undefined, {
      onSuccess: () => showToast({ message: t('disconnect.done') }),
      onError: (error) => showToast({ message: getErrorMessage(error), tone: 'error' }),
      onSettled: onClose,
    });
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('disconnect.title')}
      message={count ? t('disconnect.scheduledPosts', { count }) : t('disconnect.message')}
      confirmLabel={t('disconnect.confirm')}
      cancelLabel={t('disconnect.keep')}
      loading={disconnection.isPending}
      onConfirm={disconnectChannel}
      onClose={onClose}
    />
  );
}
