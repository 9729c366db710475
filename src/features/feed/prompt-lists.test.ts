import type { Prompt } from '@/api/generated/types.gen';
import { createFakePrompt } from '@dev/fake-server/fake-prompts';

import { flattenPages, mergeFeedLists, upsertPrompt } from './prompt-lists';

function createList(ranks: number[], nextCursor: string | null = null) {
  const results = ranks.map((rank) => createFakePrompt(rank, { rank }));
  return { pages: [{ results, nextCursor }], pageParams: [null] };
}

function getRanks(prompts: Prompt[]) {
  return prompts.map(({ rank }) => rank);
}

test('lists merge by rank', () => {
  expect(getRanks(mergeFeedLists([createList([9, 2]), createList([7, 5])], 0))).toEqual([
    9, 7, 5, 2,
  ]);
});

test('a card below an unfetched page waits for that page', () => {
  const lists = [createList([9, 2]), createList([7, 5], 'cursor')];

  expect(getRanks(mergeFeedLists(lists, 0))).toEqual([9, 7, 5]);
});

test('upserting a prompt twice adds it once', () => {
  const prompt = createFakePrompt(3, { rank: 3 });

  const list = upsertPrompt(upsertPrompt(createList([9]), prompt), prompt);

  expect(getRanks(flattenPages(list))).toEqual([3, 9]);
});
