import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useFormState, useWatch, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { OfflineBanner } from '@/components/offline-banner';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SectionLabel } from '@/components/section-label';
import { useShowToast } from '@/components/toast';
import { getExportErrorMessage } from '@/features/export/export-error';
import { formatPostTime } from '@/features/posts/format-post-time';
import { useSchedulePost } from '@/features/posts/post-mutations';
import type { QueueEntry } from '@/features/posts/queue-entries';
import { getRejectionMessage } from '@/features/posts/rejection-message';
import { playSuccessHaptic } from '@/utils/haptics';

import { CaptionCard } from './caption-card';
import { ChannelChecklist } from './channel-checklist';
import { getInstantMs } from './local-time';
import type { ScheduleValues } from './schedule-schema';
import { SuggestionCard } from './suggestion-card';
import { useScheduleForm } from './use-schedule-form';
import { WhenCard } from './when-card';

interface ScheduleFormProps {
  entry: QueueEntry;
  initialCaption: string;
}

export function ScheduleForm({ entry, initialCaption }: ScheduleFormProps): ReactElement {
  const { t } = useTranslation('schedule');
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const scheduling = useSchedulePost(entry);
  const { form, clock, history, suggestion, localTime, isSuggested, selectSuggestion, selectTime } =
    useScheduleForm(entry, initialCaption);
  const { control, handleSubmit } = form;
  const { errors } = useFormState({ control });
  const hasChannel = useWatch({ control, name: 'channelIds' }).length > 0;

  const scheduledAtMs = getInstantMs(localTime, clock.timezone);
  const time = formatPostTime(scheduledAtMs, clock, 'inline');
  const isScheduled = entry.post?.status === 'scheduled';

  function confirmPost({ caption, channelIds }: ScheduleValues): void {
    const scheduledAt = new Date(scheduledAtMs).toISOString();
    scheduling.mutate(
      { caption, channelIds, scheduledAt, suggested: isSuggested },
      {
        onSuccess: () => {
          playSuccessHaptic();
          showToast({ message: isOnline ? t('confirmed', { time }) : t('confirmedOffline') });
          router.dismissTo('/queue?filter=all');
        },
        onError: (error) => showToast({ message: getExportErrorMessage(error), tone: 'error' }),
      },
    );
  }

  /** The invalid field may be scrolled out of view. */
  function showFirstError(fieldErrors: FieldErrors<ScheduleValues>): void {
    const message = (fieldErrors.caption ?? fieldErrors.localTime)?.message;
    if (message) showToast({ message, tone: 'error' });
  }

  return (
    <Screen
      header={<ScreenHeader title={entry.post ? t('rescheduleTitle') : t('title')} />}
      footer={
        <Button
          label={errors.localTime ? t('confirm') : t('confirmFor', { time })}
          disabled={!hasChannel}
          loading={scheduling.isPending || scheduling.isSuccess}
          onPress={() => void handleSubmit(confirmPost, showFirstError)()}
        />
      }>
      <OfflineBanner message={isScheduled ? t('offlineReschedule') : t('offline')} />
      {entry.rejection && (
        <Banner tone="error" icon={TriangleAlert} message={getRejectionMessage(entry.rejection)} />
      )}
      <CaptionCard entry={entry} control={control} />
      <SectionLabel>{t('channels.title')}</SectionLabel>
      <ChannelChecklist control={control} />
      <SectionLabel>{t('when.title')}</SectionLabel>
      <SuggestionCard
        suggestion={suggestion}
        history={history}
        clock={clock}
        isSelected={isSuggested}
        onSelect={selectSuggestion}
      />
      <WhenCard
        value={localTime}
        error={errors.localTime?.message}
        bookedTimes={history.bookedTimes}
        clock={clock}
        onChange={selectTime}
      />
    </Screen>
  );
}
