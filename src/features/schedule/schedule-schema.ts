import { z } from 'zod';

import { countTags } from '@/features/posts/caption-tags';
import type { Clock } from '@/features/posts/format-post-time';
import { i18n } from '@/i18n/i18n';
import { countCharacters } from '@/utils/count-characters';

import { getInstantMs, getLocalTime, listDates, type LocalTime } from './local-time';

export const MAX_CAPTION_LENGTH = 2200;
export const MAX_HASHTAG_COUNT = 30;
const MAX_MENTION_COUNT = 20;
const MIN_LEAD_TIME_MS = 10 * 60_000;
const MAX_LEAD_TIME_MS = 30 * 24 * 60 * 60_000;

const t = i18n.getFixedT(null, 'schedule');

export interface ScheduleValues {
  caption: string;
  channelIds: string[];
  localTime: LocalTime;
}

/** The server enforces the same limits. `getNowMs` is called on each validation. */
export function createScheduleSchema(
  timezone: string,
  getNowMs: () => number,
): z.ZodType<ScheduleValues, ScheduleValues> {
  const getLeadTimeMs = (localTime: LocalTime) => getInstantMs(localTime, timezone) - getNowMs();

  return z.object({
    caption: z
      .string()
      .overwrite(normalizeCaption)
      .refine(
        (caption) => countCharacters(caption) <= MAX_CAPTION_LENGTH,
        t('errors.captionLength', { limit: MAX_CAPTION_LENGTH }),
      )
      .refine(
        (caption) => countTags(caption, 'hashtag') <= MAX_HASHTAG_COUNT,
        t('errors.hashtagCount', { limit: MAX_HASHTAG_COUNT }),
      )
      .refine(
        (caption) => countTags(caption, 'mention') <= MAX_MENTION_COUNT,
        t('errors.mentionCount', { limit: MAX_MENTION_COUNT }),
      ),
    channelIds: z.array(z.string()).min(1, t('errors.noChannel')),
    localTime: z
      .object({ date: z.string(), time: z.string() })
      .refine((localTime) => getLeadTimeMs(localTime) >= MIN_LEAD_TIME_MS, t('errors.tooSoon'))
      .refine((localTime) => getLeadTimeMs(localTime) <= MAX_LEAD_TIME_MS, t('errors.tooFar')),
  });
}

export function normalizeCaption(caption: string): string {
  return caption.replace(/\r\n?/g, '\n').replaceAll('\0', '').trim();
}

export function isSchedulable(instantMs: number, nowMs: number): boolean {
  return instantMs - nowMs >= MIN_LEAD_TIME_MS && instantMs - nowMs <= MAX_LEAD_TIME_MS;
}

/** Returns the dates from today to the last one that has a schedulable time. */
export function listSchedulableDates({ nowMs, timezone }: Clock): string[] {
  const lastDate = getLocalTime(nowMs + MAX_LEAD_TIME_MS, timezone).date;
  return listDates(getLocalTime(nowMs, timezone).date, lastDate);
}
