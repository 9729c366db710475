import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import Film from 'lucide-react-native/icons/film';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isApiError } from '@/api/api-error';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { Skeleton } from '@/components/skeleton';
import { RADIUS } from '@/theme/tokens';

/** Stands in for a screen's content while its take is loading, unreachable or deleted. */
export function EntryPlaceholder({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation('queue');

  if (isApiError(query.error, 'not_found')) {
    return (
      <EmptyState
        icon={Film}
        title={t('deleted.title')}
        message={t('deleted.message')}
        action={{ label: t('deleted.action'), onPress: () => router.dismissTo('/queue') }}
      />
    );
  }
  if (query.error || query.isPaused) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return (
    <>
      <Skeleton height={160} radius={RADIUS.card} />
      <Skeleton height={72} radius={RADIUS.card} />
      <Skeleton height={200} radius={RADIUS.card} />
    </>
  );
}
