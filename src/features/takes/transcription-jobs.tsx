import { useQueries } from '@tanstack/react-query';

import { isApiError, PLAN_REFUSAL_CODE } from '@/api/api-error';
import { useApi } from '@/api/use-api';
import { useServices } from '@/services/services';

import { advanceTranscription } from './transcription';
import { useLocalTakes, useTakeStore } from './use-takes';

/** The "transcripts" event normally comes first. Polling covers a lost socket. */
const POLL_INTERVAL_MS = 5000;

/**
 * Transcribes every unfinished take, whichever screen is open. Each step runs as a query, which
 * waits for a connection and runs again on a "transcripts" event.
 */
export function TranscriptionJobs(): null {
  const api = useApi();
  const services = useServices();
  const store = useTakeStore();
  const unfinishedTakes = useLocalTakes().filter(
    ({ status }) => status === 'recorded' || status === 'processing',
  );

  useQueries({
    queries: unfinishedTakes.map(({ id, status }) => ({
      queryKey: ['transcripts', id, status],
      queryFn: () => advanceTranscription(id, { api, services, store }).then(() => null),
      refetchInterval: status === 'processing' && POLL_INTERVAL_MS,
      staleTime: 0,
      gcTime: 0,
      // A retry waits for the connection. A purchase repeats a query that was refused.
      retry: (_failureCount: number, error: Error) => !isApiError(error, PLAN_REFUSAL_CODE),
      meta: { persist: false },
    })),
  });
  return null;
}
