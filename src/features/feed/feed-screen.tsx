import { router, useScrollToTop } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Video from 'lucide-react-native/icons/video';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatList } from 'react-native';

import { getErrorMessage } from '@/api/api-error';
import { useIsOnline } from '@/api/connectivity';
import type { Prompt } from '@/api/generated/types.gen';
import { Banner } from '@/components/banner';
import { ErrorState } from '@/components/error-state';
import { IconButton } from '@/components/icon-button';
import { OfflineBanner } from '@/components/offline-banner';
import { Screen } from '@/components/screen';
import { LargeHeader } from '@/components/screen-header';
import { SegmentedControl } from '@/components/segmented-control';
import { useShowToast } from '@/components/toast';
import { useTopics } from '@/features/profile/topic-queries';
import { SPACING } from '@/theme/tokens';
import { useNow } from '@/utils/use-now';

import { FeedEmptyState } from './feed-empty-state';
import { PromptList, PromptSkeletons } from './prompt-list';
import { useGeneratePrompts, useIsGenerationQueued } from './prompt-queries';
import { StreakCard } from './streak-card';
import { useAutomaticGeneration } from './use-automatic-generation';
import { useFeed, type Segment } from './use-feed';
import { useImpressionLogging } from './use-impression-logging';

const SEGMENTS = ['hot', 'slow', 'all'] as const;
const CLOCK_INTERVAL_MS = 60_000;

export function FeedScreen(): ReactElement {
  const { t } = useTranslation(['feed', 'common']);
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const listRef = useRef<FlatList<Prompt>>(null);
  const [segment, setSegment] = useState<Segment>('all');
  const [isPulled, setIsPulled] = useState(false);

  const topics = useTopics();
  const feed = useFeed(segment, nowMs);
  const generation = useGeneratePrompts();
  const isGenerationQueued = useIsGenerationQueued();
  const viewabilityProps = useImpressionLogging();
  useScrollToTop(listRef);
  useAutomaticGeneration(topics.data, feed.needsPrompts, generation.mutate);

  const isGenerating = isOnline && (generation.isPending || isGenerationQueued);
  const error = generation.error ?? feed.error;
  const retry = generation.error ? refreshFeed : feed.reload;

  function refreshFeed(): void {
    if (isGenerating) return;
    generation.mutate(undefined, {
      onSuccess: (result) => {
        if (!result) return;
        listRef.current?.scrollToOffset({ offset: 0, animated: true });
        showToast({
          message: t('toasts.refreshed', { count: result.hotCount + result.slowCount }),
        });
      },
      onSettled: () => setIsPulled(false),
    });
  }

  function handlePull(): void {
    setIsPulled(true);
    refreshFeed();
  }

  function renderEmptyList(): ReactElement {
    if (isGenerating) return <PromptSkeletons />;
    if (error || (!feed.isLoaded && !isOnline)) return <ErrorState error={error} onRetry={retry} />;
    if (!feed.isLoaded || topics.isLoading) return <PromptSkeletons />;
    return (
      <FeedEmptyState
        segment={segment}
        hasTopics={topics.data?.length !== 0}
        onRefresh={refreshFeed}
        onShowSlowBurns={() => setSegment('slow')}
      />
    );
  }

  const headerButtons = (
    <>
      <IconButton
        icon={RefreshCw}
        label={t('refresh')}
        loading={isGenerating}
        onPress={refreshFeed}
      />
      <IconButton
        icon={Bookmark}
        label={t('openSaved')}
        onPress={() => router.navigate('/saved')}
      />
      <IconButton
        icon={Video}
        label={t('recordFreely')}
        onPress={() => router.navigate('/record')}
      />
    </>
  );

  const listHeader = (
    <View style={styles.listHeader}>
      <StreakCard nowMs={nowMs} />
      <SegmentedControl<Segment>
        segments={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
        value={segment}
        onChange={setSegment}
      />
      <OfflineBanner message={t(isGenerationQueued ? 'refreshWaiting' : 'offline')} />
      {error && isOnline && feed.prompts.length > 0 && (
        <Banner
          tone="error"
          icon={TriangleAlert}
          message={getErrorMessage(error)}
          action={{ label: t('common:tryAgain'), onPress: retry }}
        />
      )}
    </View>
  );

  return (
    <Screen
      inTab
      scrollable={false}
      header={<LargeHeader title={t('title')} trailing={headerButtons} />}>
      <PromptList
        ref={listRef}
        testID="feed-list"
        prompts={feed.prompts}
        nowMs={nowMs}
        refreshing={isPulled && isGenerating}
        onRefresh={handlePull}
        onEndReached={feed.loadMore}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={feed.isLoadingMore ? <PromptSkeletons count={1} /> : null}
        {...viewabilityProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: SPACING.md, paddingBottom: SPACING.md },
});
