import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '@/api/connectivity';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { OfflineBanner } from '@/components/offline-banner';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SPACING } from '@/theme/tokens';
import { goBack } from '@/utils/go-back';
import { useNow } from '@/utils/use-now';

import { PromptList, PromptSkeletons } from './prompt-list';
import { flattenPages } from './prompt-lists';
import { usePromptList } from './prompt-queries';

const CLOCK_INTERVAL_MS = 60_000;

export function SavedPromptsScreen(): ReactElement {
  const { t } = useTranslation('feed');
  const isOnline = useIsOnline();
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const insets = useSafeAreaInsets();
  const query = usePromptList('saved');
  const prompts = flattenPages(query.data).filter(({ status }) => status === 'saved');
  const header = <ScreenHeader title={t('saved.title')} />;

  function renderEmptyList(): ReactElement {
    if (query.isLoading) return <PromptSkeletons />;
    if (!query.data) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return (
      <EmptyState
        icon={Bookmark}
        title={t('saved.empty.title')}
        message={t('saved.empty.message')}
        action={{ label: t('saved.empty.action'), onPress: goBack }}
      />
    );
  }

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  if (prompts.length === 0) return <Screen header={header}>{renderEmptyList()}</Screen>;
  return (
    <Screen scrollable={false} header={header}>
      <PromptList
        prompts={prompts}
        nowMs={nowMs}
        bottomInset={insets.bottom}
        onEndReached={loadMore}
        ListHeaderComponent={
          <View style={!isOnline && styles.banner}>
            <OfflineBanner />
          </View>
        }
        ListFooterComponent={query.isFetchingNextPage ? <PromptSkeletons count={1} /> : null}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingBottom: SPACING.md },
});
