import { router, useLocalSearchParams } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { EntryPlaceholder } from '@/features/posts/entry-placeholder';
import type { QueueEntry } from '@/features/posts/queue-entries';
import { useQueueEntry } from '@/features/posts/queue-queries';
import { useTypedCaption } from '@/features/posts/typed-caption';
import { useAreTakesLoaded } from '@/features/takes/use-takes';

import { ScheduleForm } from './schedule-form';

const OBSTACLE_ICONS = { alreadySent: Send, otherDevice: Smartphone };

export function ScheduleScreen(): ReactElement {
  const { t } = useTranslation('schedule');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { entry, query } = useQueueEntry(id);
  const typedCaption = useTypedCaption(id);
  const areTakesLoaded = useAreTakesLoaded();
  const header = <ScreenHeader title={t('title')} />;

  if (!entry || typedCaption === undefined || !(entry.isLocal || areTakesLoaded)) {
    return (
      <Screen header={header}>
        <EntryPlaceholder query={query} />
      </Screen>
    );
  }

  const obstacle = findObstacle(entry);
  if (obstacle) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={OBSTACLE_ICONS[obstacle]}
          title={t(`${obstacle}.title`)}
          message={t(`${obstacle}.message`)}
          action={{ label: t('openQueue'), onPress: () => router.dismissTo('/queue') }}
        />
      </Screen>
    );
  }

  const caption = typedCaption ?? entry.post?.caption ?? query.data?.lastCaption ?? entry.question;
  return <ScheduleForm entry={entry} initialCaption={caption} />;
}

function findObstacle({
  post,
  isLocal,
  isUploaded,
}: QueueEntry): keyof typeof OBSTACLE_ICONS | null {
  if (post?.status === 'posting' || post?.status === 'posted') return 'alreadySent';
  return post || isLocal || isUploaded ? null : 'otherDevice';
}
