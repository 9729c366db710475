import { useMutation, useQueryClient } from '@tanstack/react-query';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/api-error';
import { useApi } from '@/api/use-api';
import { usePostCounts } from '@/api/use-post-counts';
import { Banner } from '@/components/banner';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { useShowToast } from '@/components/toast';

/** Lets a creator without a plan, who cannot open the Queue, stop the posts that remain in it. */
export function ScheduledPostsNotice(): ReactElement {
  const { t } = useTranslation('subscription');
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const count = usePostCounts()?.scheduledCount ?? 0;
  const cancellation = useMutation({
    mutationFn: () => api.post('/posts/cancel-scheduled'),
    onSuccess: () => showToast({ message: t('scheduledPosts.cancelled') }),
    onError: (error) => showToast({ message: getErrorMessage(error), tone: 'error' }),
    onSettled() {
      setIsConfirming(false);
      return queryClient.invalidateQueries({ queryKey: ['posts'] });
    },
  });

  return (
    <>
      {count > 0 && (
        <Banner
          tone="info"
          icon={CalendarClock}
          message={t('scheduledPosts.title', { count })}
          action={{ label: t('scheduledPosts.action'), onPress: () => setIsConfirming(true) }}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('scheduledPosts.confirmTitle', { count })}
        message={t('scheduledPosts.confirmMessage')}
        confirmLabel={t('scheduledPosts.confirm')}
        cancelLabel={t('scheduledPosts.keep')}
        loading={cancellation.isPending}
        onConfirm={() => cancellation.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
