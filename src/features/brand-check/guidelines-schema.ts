import { z } from 'zod';

import { i18n } from '@/i18n/i18n';
import { countCharacters } from '@/utils/count-characters';

export const MAX_GUIDELINES_LENGTH = 5000;

export const guidelinesSchema = z.object({
  text: z
    .string()
    .overwrite(normalizeGuidelines)
    .refine((text) => countCharacters(text) <= MAX_GUIDELINES_LENGTH, {
      error: () => i18n.t('brandCheck:editor.tooLong', { limit: MAX_GUIDELINES_LENGTH }),
    }),
});

/** Returns `text` as the server stores it. Pasted text may hold CRLF, or an invisible NUL. */
export function normalizeGuidelines(text: string): string {
  return text.replaceAll('\0', '').replaceAll('\r\n', '\n').trim();
}
