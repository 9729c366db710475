import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, isApiError } from '@/api/api-error';
import { useShowToast } from '@/components/toast';
import { getExportErrorMessage } from '@/features/export/export-error';
import { useUploadQueue } from '@/features/export/use-export';
import { useRetryPost } from '@/features/posts/post-mutations';
import type { QueueEntry } from '@/features/posts/queue-entries';
import { useServices } from '@/services/services';

import type { PostAction } from './post-actions';

type ConfirmedAction = 'cancel' | 'edit' | 'delete';

interface PostActionHandlers {
  handlers: Record<PostAction, () => void>;
  isRetrying: boolean;
  /** The action whose confirmation sheet is open. */
  openSheet: ConfirmedAction | null;
  closeSheet(): void;
}

export function usePostActionHandlers({ takeId, post }: QueueEntry): PostActionHandlers {
  const { t } = useTranslation('queue');
  const { externalLinks } = useServices();
  const showToast = useShowToast();
  const uploadQueue = useUploadQueue();
  const retry = useRetryPost();
  const [openSheet, setOpenSheet] = useState<ConfirmedAction | null>(null);

  const showError = (message: string) => showToast({ message, tone: 'error' });
  const openSchedule = () => router.push(`/takes/${takeId}/schedule`);

  function retryPost(): void {
    if (!post) return;
    retry.mutate(post, {
      onSuccess: () => showToast({ message: t('retrying') }),
      onError: (error) =>
        showError(isApiError(error, 'upload_required') ? t('uploadAgain') : getErrorMessage(error)),
    });
  }

  function retryUpload(): void {
    uploadQueue.enqueue(takeId).catch((error) => showError(getExportErrorMessage(error)));
  }

  function openInstagram(): void {
    if (!post?.permalink) return;
    externalLinks.openUrl(post.permalink).catch((error) => showError(getErrorMessage(error)));
  }

  return {
    handlers: {
      openInstagram,
      reconnect: () => router.push('/settings/channels'),
      retry: retryPost,
      retryUpload,
      schedule: openSchedule,
      reschedule: openSchedule,
      edit: () => (post ? setOpenSheet('edit') : router.push(`/takes/${takeId}`)),
      cancel: () => setOpenSheet('cancel'),
      delete: () => setOpenSheet('delete'),
    },
    isRetrying: retry.isPending,
    openSheet,
    closeSheet: () => setOpenSheet(null),
  };
}
