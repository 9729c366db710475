import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import type {
  BrandCheck,
  BrandCheckState,
  RunBrandCheckRequest,
  Word,
} from '@/api/generated/types.gen';
import { useApi, usePendingWrites } from '@/api/use-api';
import { useSendOrQueue } from '@/api/use-send-or-queue';
import { getTakeUrl } from '@/features/takes/take-writes';

import { getStaleReason, type StaleReason } from './check-result';
import { GUIDELINES_QUERY_KEY, useGuidelinesQuery } from './guidelines-queries';

const CHECK_URL = '/brand-check';

export type BrandCheckView =
  | { status: 'noGuidelines' | 'noWords' | 'checking' | 'waiting' }
  | { status: 'failed'; error: Error; retry(): void }
  | { status: 'ready'; check: BrandCheck; staleReason: StaleReason | null; checkAgain(): void };

interface BrandCheckOptions {
  takeId: string;
  words: Word[];
  /** No check is loaded or run until this is true. */
  isEnabled: boolean;
}

/** Loads the take's latest check, or runs its first. Offline, a check is queued as a write. */
export function useBrandCheck({ takeId, words, isEnabled }: BrandCheckOptions): BrandCheckView {
  const { t } = useTranslation('brandCheck');
  const api = useApi();
  const sendOrQueue = useSendOrQueue();
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const guidelines = useGuidelinesQuery();
  const queryKey = ['brand-check', takeId];
  const parentUrl = getTakeUrl(takeId);
  const isQueued = usePendingWrites().some(
    (write) => write.url === CHECK_URL && write.parentUrl === parentUrl,
  );

  /** Resolves to null if the check was queued. */
  async function runCheck(): Promise<BrandCheck | null> {
    try {
      return await sendOrQueue<BrandCheck>({
        method: 'POST',
        url: CHECK_URL,
        body: { takeId, words } satisfies RunBrandCheckRequest,
        parentUrl,
        label: t('write'),
        queryKeys: [queryKey],
      });
    } finally {
      // Another phone may have changed the guidelines that the server used.
      void queryClient.invalidateQueries({ queryKey: GUIDELINES_QUERY_KEY });
    }
  }

  const latestCheck = useQuery({
    queryKey,
    queryFn: async () => {
      const { data } = await api.get<BrandCheckState>(`/takes/${takeId}/brand-check`);
      return data.check ?? runCheck();
    },
    enabled: isEnabled && words.length > 0 && Boolean(guidelines.data?.ruleCount),
    // A check holds the take's words, which must not stay on the phone after its deletion.
    meta: { persist: false },
  });
  const repeatedCheck = useMutation({
    mutationFn: runCheck,
    onSuccess: async (check) => {
      if (!check) return;
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, check);
    },
  });

  // Offline, the query cannot ask whether the take has a check.
  const needsQueuedCheck = isEnabled && !isOnline && latestCheck.isPaused && !latestCheck.data;
  const queueCheck = useEffectEvent(() => isQueued || repeatedCheck.mutate());
  useEffect(() => {
    if (needsQueuedCheck) queueCheck();
  }, [needsQueuedCheck]);

  if (!guidelines.data) return getUnfinishedView(guidelines, guidelines.refetch);
  if (guidelines.data.ruleCount === 0) return { status: 'noGuidelines' };
  if (words.length === 0) return { status: 'noWords' };
  if (isQueued) return { status: isOnline ? 'checking' : 'waiting' };
  if (!latestCheck.data) return getUnfinishedView(latestCheck, latestCheck.refetch);

  const checkAgain = () => repeatedCheck.mutate();
  if (repeatedCheck.isPending || repeatedCheck.isError) {
    return getUnfinishedView(repeatedCheck, checkAgain);
  }
  const staleReason = getStaleReason(latestCheck.data, guidelines.data, words);
  return { status: 'ready', check: latestCheck.data, staleReason, checkAgain };
}

function getUnfinishedView(
  { error, isPaused }: { error: Error | null; isPaused: boolean },
  retry: () => void,
): BrandCheckView {
  if (isPaused) return { status: 'waiting' };
  return error ? { status: 'failed', error, retry } : { status: 'checking' };
}
