import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import type { RecordingHistory } from '@/api/generated/types.gen';
import { useApi } from '@/api/use-api';
import { useTimezone } from '@/features/profile/profile-queries';

import { cachePrompt, findCachedPrompt } from './prompt-queries';
import { calculateStreak, formatDay, type Streak } from './streak';

interface RecordedTake {
  promptId: string | null;
  /** An ISO time. */
  recordedAt: string;
}

/** Under `prompts`, because the server announces that resource when it logs a take. */
function getHistoryKey(timezone: string): string[] {
  return ['prompts', 'history', timezone];
}

export function useStreak(nowMs: number): { streak: Streak | undefined; isLoading: boolean } {
  const api = useApi();
  const timezone = useTimezone();
  const { data, isLoading } = useQuery({
    queryKey: getHistoryKey(timezone),
    queryFn: async () => (await api.get<RecordingHistory>('/streak')).data,
    placeholderData: keepPreviousData,
  });
  const streak = useMemo(
    () => data && calculateStreak(data.recordedDays, timezone, nowMs),
    [data, timezone, nowMs],
  );
  return { streak, isLoading };
}

/** Returns the function that counts a take and hides its prompt before the server has the take. */
export function useMarkTakeRecorded(): (take: RecordedTake) => void {
  const queryClient = useQueryClient();
  const timezone = useTimezone();

  return useCallback(
    ({ promptId, recordedAt }) => {
      // A response that is already on its way predates the take.
      void queryClient.cancelQueries({
        queryKey: ['prompts'],
        predicate: (query) => query.state.data !== undefined,
      });
      queryClient.setQueryData<RecordingHistory>(getHistoryKey(timezone), (history) => ({
        timezone,
        recordedDays: [...(history?.recordedDays ?? []), formatDay(recordedAt, timezone)],
      }));
      const prompt = findCachedPrompt(queryClient, promptId);
      if (prompt) cachePrompt(queryClient, { ...prompt, status: 'used' });
    },
    [queryClient, timezone],
  );
}
