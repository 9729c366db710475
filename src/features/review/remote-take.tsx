import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Smartphone from 'lucide-react-native/icons/smartphone';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isApiError } from '@/api/api-error';
import type { Take } from '@/api/generated/types.gen';
import { useApi } from '@/api/use-api';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SectionLabel } from '@/components/section-label';
import { Text } from '@/components/text';
import { TakeCover } from '@/features/takes/take-cover';

import { ReviewSkeleton } from './review-skeleton';

/** Shows what the server knows of a take whose video is not on this phone. */
export function RemoteTake({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('review');
  const api = useApi();
  const {
    data: take,
    error,
    isPaused,
    refetch,
  } = useQuery({
    queryKey: ['takes', 'record', id],
    queryFn: async () => (await api.get<Take>(`/takes/${encodeURIComponent(id)}`)).data,
    gcTime: 0,
    meta: { persist: false },
  });
  const header = <ScreenHeader title={t('title')} />;
  const queueAction = { label: t('remote.openQueue'), onPress: () => router.dismissTo('/queue') };

  if (isApiError(error) && error.status === 404) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={VideoOff}
          title={t('missing.title')}
          message={t('missing.message')}
          action={queueAction}
        />
      </Screen>
    );
  }
  if (!take && (error || isPaused)) {
    return (
      <Screen header={header}>
        <ErrorState error={error} onRetry={refetch} />
      </Screen>
    );
  }
  if (!take) return <ReviewSkeleton />;

  const transcript = take.transcript.flatMap((word) => word.text || []).join(' ');
  return (
    <Screen header={header} footer={<Button {...queueAction} />}>
      <TakeCover takeId={id} coverUrl={take.coverUrl} style={styles.cover} />
      {take.question ? (
        <Text variant="heading" centered>
          {take.question}
        </Text>
      ) : null}
      <Banner
        tone="info"
        icon={Smartphone}
        title={t('remote.title')}
        message={t('remote.message')}
      />
      {transcript ? (
        <>
          <SectionLabel>{t('remote.transcript')}</SectionLabel>
          <Card>
            <Text selectable>{transcript}</Text>
          </Card>
        </>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { width: 112, alignSelf: 'center' },
});
