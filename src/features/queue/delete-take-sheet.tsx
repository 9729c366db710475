import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/confirm-sheet';
import { useShowToast } from '@/components/toast';
import { getCancelErrorMessage } from '@/features/posts/cancel-post-sheet';
import { useDeleteEntry } from '@/features/posts/post-mutations';
import type { QueueEntry } from '@/features/posts/queue-entries';
import { goBack } from '@/utils/go-back';

interface DeleteTakeSheetProps {
  entry: QueueEntry;
  isOpen: boolean;
  onClose(): void;
}

export function DeleteTakeSheet({ entry, isOpen, onClose }: DeleteTakeSheetProps): ReactElement {
  const { t } = useTranslation('queue');
  const showToast = useShowToast();
  const deletion = useDeleteEntry();
  const { post } = entry;
  const consequence = post?.status === 'posted' ? 'posted' : post ? 'withPost' : 'draft';

  function deleteTake(): void {
    // The deletion unmounts this sheet, after which the callbacks of `mutate` would not run.
    deletion.mutateAsync(entry).then(
      () => {
        showToast({ message: t('takeDeleted') });
        goBack();
      },
      (error) => {
        showToast({ message: getCancelErrorMessage(error, post), tone: 'error' });
        onClose();
      },
    );
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('sheets.delete.title')}
      message={t(`sheets.delete.${consequence}`)}
      confirmLabel={t('sheets.delete.confirm')}
      cancelLabel={t('sheets.delete.keep')}
      loading={deletion.isPending}
      onConfirm={deleteTake}
      onClose={onClose}
    />
  );
}
