import { useScrollToTop } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/api-error';
import { useIsOnline } from '@/api/connectivity';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ErrorState } from '@/components/error-state';
import { OfflineBanner } from '@/components/offline-banner';
import { SectionLabel } from '@/components/section-label';
import { useChannels } from '@/features/channels/channel-queries';
import { useQueue, type QueueFilter } from '@/features/posts/queue-queries';
import { useClock } from '@/features/posts/use-clock';
import { SCREEN_MARGIN, SPACING } from '@/theme/tokens';

import { QueueCard, QueueCardSkeleton } from './queue-card';
import { QueueEmptyState } from './queue-empty-state';
import { createQueueRows, type QueueRow } from './queue-rows';

const SKELETON_INDEXES = [0, 1, 2, 3];

export function QueueList({ filter }: { filter: QueueFilter }): ReactElement {
  const { t } = useTranslation(['queue', 'common']);
  const { entries, query } = useQueue(filter);
  const clock = useClock();
  const isOnline = useIsOnline();
  const isChannelConnected = useChannels().data?.[0]?.state === 'connected';
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef<FlatList<QueueRow>>(null);
  useScrollToTop(listRef);

  function refreshQueue(): void {
    setIsRefreshing(true);
    void query.refetch().finally(() => setIsRefreshing(false));
  }

  function loadNextPage(): void {
    // Without the option, this would discard a refetch of the earlier pages.
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  function renderRow({ item: row }: { item: QueueRow }): ReactElement {
    return row.type === 'entry' ? (
      <QueueCard entry={row.entry} clock={clock} isChannelConnected={isChannelConnected} />
    ) : (
      <View style={styles.sectionHeader}>
        <SectionLabel>{t(`sections.${row.section}`)}</SectionLabel>
      </View>
    );
  }

  function renderPlaceholder(): ReactElement {
    if (query.data) return <QueueEmptyState filter={filter} />;
    if (query.error || query.isPaused) {
      return <ErrorState error={query.error} onRetry={query.refetch} />;
    }
    return (
      <View accessible role="progressbar" aria-label={t('common:loading')} style={styles.skeletons}>
        {SKELETON_INDEXES.map((index) => (
          <QueueCardSkeleton key={index} />
        ))}
      </View>
    );
  }

  if (entries.length === 0) {
    return (
      <ScrollView contentContainerStyle={[styles.content, styles.placeholder]}>
        {query.data && <OfflineBanner />}
        {renderPlaceholder()}
      </ScrollView>
    );
  }

  const hasRefreshFailed = isOnline && query.isError && !query.isFetchNextPageError;
  return (
    <FlatList
      ref={listRef}
      testID="queue-list"
      data={createQueueRows(entries)}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      windowSize={5}
      contentContainerStyle={styles.content}
      showsVerticalScrollIndicator={false}
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshQueue}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        hasRefreshFailed ? (
          <Banner
            tone="warning"
            icon={TriangleAlert}
            title={t('refreshFailed')}
            message={getErrorMessage(query.error)}
            action={{ label: t('common:tryAgain'), onPress: refreshQueue }}
          />
        ) : (
          <OfflineBanner />
        )
      }
      ListFooterComponent={
        query.hasNextPage && isOnline ? (
          <Button
            variant="plain"
            label={query.isFetchNextPageError ? t('loadMoreFailed') : t('loadMore')}
            loading={query.isFetching}
            onPress={loadNextPage}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.lg },
  placeholder: { flexGrow: 1 },
  sectionHeader: { paddingTop: SPACING.xs, paddingBottom: 10 },
  skeletons: { paddingTop: SPACING.md },
});
