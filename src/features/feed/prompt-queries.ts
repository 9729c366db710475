import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type {
  GenerationResult,
  PaginatedPromptList,
  PatchedPromptStatusRequest,
  Prompt,
} from '@/api/generated/types.gen';
import { useApi, usePendingWrites, useWriteQueue } from '@/api/use-api';
import { useSendOrQueue } from '@/api/use-send-or-queue';

import { flattenPages, upsertPrompt, type PromptPages } from './prompt-lists';

export type PromptFilter = Prompt['type'] | 'saved';
export type EditableStatus = NonNullable<PatchedPromptStatusRequest['status']>;

const LISTS_KEY = ['prompts', 'list'];
const GENERATION_URL = '/prompts/generate';

export function usePromptList(filter: PromptFilter): UseInfiniteQueryResult<PromptPages> {
  const api = useApi();
  return useInfiniteQuery<PaginatedPromptList, Error, PromptPages, string[], string | null>({
    queryKey: [...LISTS_KEY, filter],
    queryFn: async ({ pageParam }) =>
      (await api.get<PaginatedPromptList>('/prompts', { params: { filter, cursor: pageParam } }))
        .data,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  });
}

/** Returns the prompt from any cached list, also offline. Only an uncached one is fetched. */
export function usePrompt(id: string | null | undefined): Prompt | undefined {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['prompt', id],
    queryFn: async () => (await api.get<Prompt>(`/prompts/${encodeURIComponent(id ?? '')}`)).data,
    enabled: Boolean(id),
    initialData: () => findCachedPrompt(queryClient, id),
    staleTime: Infinity,
    gcTime: 0,
    meta: { persist: false },
  }).data;
}

export function useSetPromptStatus(): (prompt: Prompt, status: EditableStatus) => void {
  const { t } = useTranslation('feed');
  const queryClient = useQueryClient();
  const writeQueue = useWriteQueue();

  return useCallback(
    (prompt, status) => {
      writeQueue.enqueue({
        method: 'PATCH',
        url: `/prompts/${prompt.id}`,
        body: { status } satisfies PatchedPromptStatusRequest,
        label: t(`writes.${status}`),
        queryKeys: [LISTS_KEY],
      });
      cachePrompt(queryClient, { ...prompt, status });
    },
    [queryClient, t, writeQueue],
  );
}

/** Offline, the generation is queued as a write, which survives a restart, and the result is null. */
export function useGeneratePrompts(): UseMutationResult<GenerationResult | null, Error, void> {
  const { t } = useTranslation('feed');
  const queryClient = useQueryClient();
  const sendOrQueue = useSendOrQueue();
  return useMutation({
    mutationFn: () =>
      sendOrQueue<GenerationResult>({
        method: 'POST',
        url: GENERATION_URL,
        label: t('writes.refresh'),
        queryKeys: [LISTS_KEY],
      }),
    // A failed generation may still have stored Hot Takes.
    onSettled: () => queryClient.invalidateQueries({ queryKey: LISTS_KEY }),
  });
}

export function useIsGenerationQueued(): boolean {
  return usePendingWrites().some(({ url }) => url === GENERATION_URL);
}

export function findCachedPrompt(
  queryClient: QueryClient,
  id: string | null | undefined,
): Prompt | undefined {
  return queryClient
    .getQueriesData<PromptPages>({ queryKey: LISTS_KEY })
    .flatMap(([, data]) => flattenPages(data))
    .find((prompt) => prompt.id === id);
}

/** Puts `prompt` in both lists that may show it. Each screen filters its list by status. */
export function cachePrompt(queryClient: QueryClient, prompt: Prompt): void {
  for (const filter of [prompt.type, 'saved']) {
    queryClient.setQueryData<PromptPages>(
      [...LISTS_KEY, filter],
      (data) => data && upsertPrompt(data, prompt),
    );
  }
}
