import { router, useLocalSearchParams } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePostCounts } from '@/api/use-post-counts';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ErrorState } from '@/components/error-state';
import { OfflineBanner } from '@/components/offline-banner';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Skeleton } from '@/components/skeleton';
import { RADIUS } from '@/theme/tokens';
import { goBack } from '@/utils/go-back';

import { ChannelCard } from './channel-card';
import { ChannelFacts } from './channel-facts';
import { useChannels } from './channel-queries';

export function ChannelsScreen(): ReactElement {
  const { t } = useTranslation('channels');
  const { from } = useLocalSearchParams<{ from?: 'schedule' }>();
  const { data: channels, error, isPaused, refetch } = useChannels();
  const failedCount = usePostCounts()?.failedCount ?? 0;
  const isConnected = channels?.some(({ state }) => state === 'connected') ?? false;
  const header = <ScreenHeader title={t('title')} />;

  if (!channels && (error || isPaused)) {
    return (
      <Screen header={header}>
        <ErrorState error={error} onRetry={refetch} />
      </Screen>
    );
  }

  const isFromSchedule = from === 'schedule';
  return (
    <Screen
      header={header}
      footer={
        isConnected && isFromSchedule && <Button label={t('backToSchedule')} onPress={goBack} />
      }>
      <OfflineBanner message={t('offline')} />
      {channels?.map((channel) => <ChannelCard key={channel.id} channel={channel} />) ?? (
        <Skeleton height={146} radius={RADIUS.card} />
      )}
      {isConnected && !isFromSchedule && failedCount > 0 && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={t('failedPosts', { count: failedCount })}
          action={{ label: t('openQueue'), onPress: () => router.dismissTo('/queue?filter=all') }}
        />
      )}
      <ChannelFacts />
    </Screen>
  );
}
