import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type {
  BrandCheck,
  BrandCheckState,
  RunBrandCheckRequest,
  Word,
} from '@/api/generated/types.gen';
import { useApi } from '@/api/use-api';

import { getStaleReason, type StaleReason } from './check-result';
import { GUIDELINES_QUERY_KEY, useGuidelinesQuery } from './guidelines-queries';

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

/** Loads the take's latest check, or runs its first. Offline, either waits for a connection. */
export function useBrandCheck({ takeId, words, isEnabled }: BrandCheckOptions): BrandCheckView {
  const api = useApi();
  const queryClient = useQueryClient();
  const guidelines = useGuidelinesQuery();
  const queryKey = ['brand-check', takeId];

  async function runCheck(): Promise<BrandCheck> {
    const body: RunBrandCheckRequest = { takeId, words };
    try {
      return (await api.post<BrandCheck>('/brand-check', body)).data;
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
    networkMode: 'online',
    onSuccess: async (check) => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, check);
    },
  });

  if (!guidelines.data) return getUnfinishedView(guidelines, guidelines.refetch);
  if (guidelines.data.ruleCount === 0) return { status: 'noGuidelines' };
  if (words.length === 0) return { status: 'noWords' };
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
