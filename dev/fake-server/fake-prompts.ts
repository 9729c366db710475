import type { Prompt } from '@/api/generated/types.gen';
import { dayjs } from '@/utils/dayjs';

/** Returns a Slow Burn whose identifier ends in `number`. A lower number ranks higher. */
export function createFakePrompt(number: number, fields: Partial<Prompt> = {}): Prompt {
  return {
    id: `00000000-0000-4000-9000-${String(number).padStart(12, '0')}`,
    type: 'slow',
    question: `What is lesson ${number}?`,
    talkingPoints: ['Say your answer first', 'Give one real number', 'End with a first step'],
    topicId: null,
    topicLabel: 'Budgeting',
    sourceKind: 'topic',
    context: 'Set the record straight',
    sourceSummary: null,
    reason: 'It’s a new angle on one of your topics.',
    rank: 1000 - number,
    status: 'new',
    askedAt: null,
    createdAt: dayjs().toISOString(),
    expiresAt: null,
    ...fields,
  };
}

export function createFakeHotPrompt(
  number: number,
  ageHours: number,
  fields: Partial<Prompt> = {},
): Prompt {
  const createdAt = dayjs().subtract(ageHours, 'hour');
  return createFakePrompt(number, {
    type: 'hot',
    sourceKind: 'comments',
    context: 'From your Instagram comments',
    sourceSummary: 'Asked 4 times under your last Reel',
    reason: 'Your own audience asked this.',
    askedAt: createdAt.toISOString(),
    createdAt: createdAt.toISOString(),
    expiresAt: createdAt.add(48, 'hour').toISOString(),
    ...fields,
  });
}

export function createCannedPrompts(): Prompt[] {
  return [
    createFakeHotPrompt(1, 3, {
      question: 'Is it too late to start investing at 35?',
      topicLabel: 'Index funds',
    }),
    createFakePrompt(2, {
      question: 'You underpriced your first project. What did that teach you?',
      topicLabel: 'Freelance pricing',
      sourceKind: 'notes',
      context: 'From your experience notes',
      reason: 'It comes from your notes, so only you can answer it.',
    }),
    createFakeHotPrompt(3, 9, {
      question: 'Does the 50/30/20 rule still work?',
      sourceKind: 'feed',
      sourceSummary: 'Asked on Open Questions',
      reason: 'It’s recent, and it matches one of your topics.',
    }),
    createFakePrompt(4, { question: 'What’s the biggest myth about budgeting?' }),
  ];
}
