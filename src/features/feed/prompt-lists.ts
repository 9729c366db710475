import type { InfiniteData } from '@tanstack/react-query';

import type { PaginatedPromptList, Prompt } from '@/api/generated/types.gen';

export type PromptPages = InfiniteData<PaginatedPromptList, string | null>;

export function flattenPages(data: PromptPages | undefined): Prompt[] {
  return data?.pages.flatMap((page) => page.results) ?? [];
}

/** Applies the server's rule to cached prompts, so that it also holds offline. */
function isListedInFeed({ status, expiresAt }: Prompt, nowMs: number): boolean {
  const isOpen = status === 'new' || status === 'saved';
  return isOpen && (expiresAt === null || Date.parse(expiresAt) > nowMs);
}

/** Merges lists by rank, down to the rank at which a list's next page could still insert a card. */
export function mergeFeedLists(lists: (PromptPages | undefined)[], nowMs: number): Prompt[] {
  const minRank = Math.max(...lists.map(getLowestCompleteRank));
  const promptsById = new Map(lists.flatMap(flattenPages).map((prompt) => [prompt.id, prompt]));
  return [...promptsById.values()]
    .filter((prompt) => prompt.rank >= minRank && isListedInFeed(prompt, nowMs))
    .sort((first, second) => second.rank - first.rank);
}

/** Replaces `prompt` in the list, or adds it at the start. */
export function upsertPrompt(data: PromptPages, prompt: Prompt): PromptPages {
  const isPresent = flattenPages(data).some(({ id }) => id === prompt.id);
  const pages = data.pages.map((page, index) => {
    const results = page.results.map((item) => (item.id === prompt.id ? prompt : item));
    return { ...page, results: !isPresent && index === 0 ? [prompt, ...results] : results };
  });
  return { ...data, pages };
}

function getLowestCompleteRank(data: PromptPages | undefined): number {
  const lastPage = data?.pages.at(-1);
  return lastPage?.nextCursor ? (lastPage.results.at(-1)?.rank ?? 0) : 0;
}
