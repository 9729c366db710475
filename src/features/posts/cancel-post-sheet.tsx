import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, isApiError } from '@/api/api-error';
import type { Post } from '@/api/generated/types.gen';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { useShowToast } from '@/components/toast';
import { i18n } from '@/i18n/i18n';

import { isAwaitingPublication, useCancelPost } from './post-mutations';

interface CancelPostSheetProps {
  post: Post | null;
  /** "edit" explains that the post must go before the take can change. */
  purpose: 'cancel' | 'edit';
  isOpen: boolean;
  onCancelled?(): void;
  /** Called when the post stays, by the creator's choice or after an error. */
  onKept(): void;
}

export function CancelPostSheet(props: CancelPostSheetProps): ReactElement {
  const { post, purpose, isOpen, onCancelled, onKept } = props;
  const { t } = useTranslation('queue');
  const showToast = useShowToast();
  const cancellation = useCancelPost();

  function cancelPost(): void {
    if (!post) return;
    cancellation.mutate(post, {
      onSuccess: () => {
        showToast({ message: t('cancelled') });
        onCancelled?.();
      },
      onError: (error) => {
        showToast({ message: getCancelErrorMessage(error, post), tone: 'error' });
        onKept();
      },
    });
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t(`sheets.${purpose}.title`)}
      message={t(`sheets.${purpose}.message`)}
      confirmLabel={t(`sheets.${purpose}.confirm`)}
      cancelLabel={t('sheets.keepPost')}
      loading={cancellation.isPending}
      onConfirm={cancelPost}
      onClose={onKept}
    />
  );
}

export function getCancelErrorMessage(error: unknown, post: Post | null): string {
  const isStillScheduled = post && isAwaitingPublication(post) && isApiError(error, 'network');
  return isStillScheduled ? i18n.t('queue:stillScheduled') : getErrorMessage(error);
}
