import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flame from 'lucide-react-native/icons/flame';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';

import type { Segment } from './use-feed';

interface FeedEmptyStateProps {
  segment: Segment;
  hasTopics: boolean;
  onRefresh(): void;
  onShowSlowBurns(): void;
}

export function FeedEmptyState({
  segment,
  hasTopics,
  onRefresh,
  onShowSlowBurns,
}: FeedEmptyStateProps): ReactElement {
  const { t } = useTranslation('feed');

  if (!hasTopics) {
    return (
      <EmptyState
        icon={Sparkles}
        title={t('empty.topics.title')}
        message={t('empty.topics.message')}
        action={{ label: t('empty.topics.action'), onPress: () => router.push('/settings/topics') }}
      />
    );
  }
  if (segment === 'hot') {
    return (
      <EmptyState
        icon={Flame}
        title={t('empty.hot.title')}
        message={t('empty.hot.message')}
        action={{ label: t('empty.hot.action'), onPress: onShowSlowBurns }}
      />
    );
  }
  return (
    <EmptyState
      icon={CircleCheck}
      title={t('empty.done.title')}
      message={t('empty.done.message')}
      action={{ label: t('empty.done.action'), onPress: onRefresh }}
    />
  );
}
