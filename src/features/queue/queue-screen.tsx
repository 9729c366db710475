import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/chip';
import { Screen } from '@/components/screen';
import { LargeHeader } from '@/components/screen-header';
import type { QueueFilter } from '@/features/posts/queue-queries';
import { SCREEN_MARGIN, SPACING } from '@/theme/tokens';

import { QueueList } from './queue-list';

const FILTERS: QueueFilter[] = ['all', 'drafts', 'scheduled', 'posted', 'failed'];

export function QueueScreen(): ReactElement {
  const { t } = useTranslation('queue');
  const params = useLocalSearchParams<{ filter?: string }>();
  const selectedFilter = FILTERS.find((filter) => filter === params.filter) ?? 'all';
  const filterBarRef = useRef<ScrollView>(null);

  // The chips overflow a narrow screen, and a link can select one that is out of view.
  useEffect(() => {
    const isInSecondHalf = FILTERS.indexOf(selectedFilter) > FILTERS.length / 2;
    if (isInSecondHalf) filterBarRef.current?.scrollToEnd();
    else filterBarRef.current?.scrollTo({ x: 0 });
  }, [selectedFilter]);

  return (
    <Screen inTab scrollable={false} header={<LargeHeader title={t('title')} />}>
      <ScrollView
        ref={filterBarRef}
        horizontal
        role="radiogroup"
        aria-label={t('filterLabel')}
        showsHorizontalScrollIndicator={false}
        style={styles.filterBar}
        contentContainerStyle={styles.filters}>
        {FILTERS.map((filter) => (
          <Chip
            key={filter}
            role="radio"
            compact
            label={t(`filters.${filter}`)}
            selected={filter === selectedFilter}
            onPress={() => router.setParams({ filter })}
          />
        ))}
      </ScrollView>
      <QueueList key={selectedFilter} filter={selectedFilter} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filterBar: { flexGrow: 0, flexShrink: 0 },
  filters: { flexGrow: 1, gap: 6, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});
