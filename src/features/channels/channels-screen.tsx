import { router, useLocalSearchParams } from 'expo-router';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePostCounts } from '@/api/use-post-counts';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ErrorState } from '@/components/error-state';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { OfflineBanner } from '@/components/offline-banner';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SectionLabel } from '@/components/section-label';
import { Skeleton } from '@/components/skeleton';
import { RADIUS } from '@/theme/tokens';
import { goBack } from '@/utils/go-back';

import { ChannelCard } from './channel-card';
import { useChannels } from './channel-queries';

const FACTS = [
  { name: 'posting', icon: Send },
  { name: 'comments', icon: MessageCircleQuestionMark },
  { name: 'accountType', icon: BriefcaseBusiness },
] as const;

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
      <SectionLabel>{t('facts.title')}</SectionLabel>
      <ListGroup>
        {FACTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            label={t(`facts.${name}.label`)}
            description={t(`facts.${name}.description`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
