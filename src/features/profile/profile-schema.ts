import { z } from 'zod';

import type { NewTopicRequest } from '@/api/generated/types.gen';
import { i18n } from '@/i18n/i18n';
import { countCharacters } from '@/utils/count-characters';

export const MAX_NAME_LENGTH = 60;
export const MAX_NICHE_LENGTH = 60;
export const MAX_EXPERIENCE_LENGTH = 2000;
export const MAX_TOPIC_LENGTH = 40;
export const MAX_TOPIC_COUNT = 30;
const MIN_LINE_LENGTH = 2;
/** A comma other than a thousands separator, a semicolon, or the gap before a hashtag. */
const TOPIC_SEPARATOR = /,(?!\d{3})|;|\s(?=#[a-z])/i;

/** PostgreSQL cannot store NUL, which pasted text may contain invisibly. */
function normalizeText(text: string): string {
  return text.replaceAll('\0', '').trim();
}

function normalizeLine(text: string): string {
  return normalizeText(text).normalize('NFC').replace(/\s+/g, ' ');
}

function createTextSchema(
  normalize: (text: string) => string,
  minLength: number,
  maxLength: number,
) {
  return z
    .string()
    .overwrite(normalize)
    .refine((text) => countCharacters(text) >= minLength, {
      error: () => i18n.t('profile:errors.tooShort', { limit: minLength }),
    })
    .refine((text) => countCharacters(text) <= maxLength, {
      error: () => i18n.t('profile:errors.tooLong', { limit: maxLength }),
    });
}

export const identitySchema = z.object({
  displayName: createTextSchema(normalizeLine, MIN_LINE_LENGTH, MAX_NAME_LENGTH),
  niche: createTextSchema(normalizeLine, MIN_LINE_LENGTH, MAX_NICHE_LENGTH),
});

export const experienceSchema = z.object({
  experienceNotes: createTextSchema(normalizeText, 0, MAX_EXPERIENCE_LENGTH),
});

const topicLabelSchema = createTextSchema(normalizeLine, MIN_LINE_LENGTH, MAX_TOPIC_LENGTH);

/** Parses the "Add topic" field, which holds one label or a list, into labels new to `topics`. */
export function createNewLabelsSchema(topics: NewTopicRequest[]): z.ZodType<string[], string> {
  return z.string().transform((text, context) => {
    const newTopics: NewTopicRequest[] = [];
    const parts = splitTopicList(text);
    for (const part of parts.length > 0 ? parts : ['']) {
      const { data: label = '', error } = topicLabelSchema.safeParse(part);
      if (findTopic(newTopics, label)) continue;
      const message =
        error?.issues[0]?.message ?? getNewTopicError([...topics, ...newTopics], label);
      if (message) context.addIssue({ code: 'custom', message });
      else newTopics.push({ label, source: 'custom' });
    }
    return newTopics.map(({ label }) => label);
  });
}

export function splitTopicList(text: string): string[] {
  return text.split(TOPIC_SEPARATOR).filter((part) => part.trim() !== '');
}

export function findTopic<Item extends NewTopicRequest>(
  topics: Item[],
  label: string,
): Item | undefined {
  return topics.find((topic) => topic.label.toLowerCase() === label.toLowerCase());
}

/** Returns why `label` cannot be added to `topics`, or undefined if it can. */
function getNewTopicError(topics: NewTopicRequest[], label: string): string | undefined {
  const duplicate = findTopic(topics, label);
  if (duplicate) return i18n.t('profile:errors.duplicateTopic', { label: duplicate.label });
  if (topics.length < MAX_TOPIC_COUNT) return undefined;
  return i18n.t('profile:errors.tooManyTopics', { limit: MAX_TOPIC_COUNT });
}
