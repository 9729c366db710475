import type {
  ActivityBatchRequest,
  GenerationResult,
  PaginatedPromptList,
  PatchedPromptStatusRequest,
  Prompt,
  RecordingHistory,
} from '@/api/generated/types.gen';
import { dayjs } from '@/utils/dayjs';

import { createCannedPrompts } from '../fake-prompts';
import { createRoute, FakeError, type FakeRoute } from '../fake-route';
import type { FakeState } from '../fake-state';

const TIMEZONE = 'America/New_York';

export function createCoachRoutes(state: FakeState, prompts = createCannedPrompts()): FakeRoute[] {
  function getPrompt(id: string | undefined): Prompt {
    const prompt = prompts.find((item) => item.id === id);
    if (!prompt) throw new FakeError(404, 'not_found');
    return prompt;
  }

  function isListed(prompt: Prompt, filter: string | undefined): boolean {
    const isUsed = [...state.takes.values()].some((take) => take.promptId === prompt.id);
    if (isUsed || prompt.status === 'dismissed') return false;
    return filter === 'saved' ? prompt.status === 'saved' : prompt.type === filter;
  }

  return [
    createRoute<PaginatedPromptList>('GET', '/prompts', ({ query }) => ({
      results: prompts.filter((prompt) => isListed(prompt, query.filter)),
      nextCursor: null,
    })),
    createRoute<GenerationResult>('POST', '/prompts/generate', () => ({
      hotCount: 0,
      slowCount: 0,
    })),
    createRoute<Prompt>('GET', '/prompts/:id', ({ params }) => getPrompt(params.id)),
    createRoute<Prompt, PatchedPromptStatusRequest>('PATCH', '/prompts/:id', ({ params, body }) =>
      Object.assign(getPrompt(params.id), body),
    ),
    createRoute<void, ActivityBatchRequest>('POST', '/activities', () => undefined),
    createRoute<RecordingHistory>('GET', '/streak', () => {
      const pastTimes = [1, 2, 3, 4, 5].map((daysAgo) => dayjs().subtract(daysAgo, 'day'));
      const takeTimes = [...state.takes.values()].map((take) => dayjs(take.createdAt));
      const recordedDays = [...pastTimes, ...takeTimes].map((time) =>
        time.tz(TIMEZONE).format('YYYY-MM-DD'),
      );
      return { timezone: TIMEZONE, recordedDays };
    }),
  ];
}
