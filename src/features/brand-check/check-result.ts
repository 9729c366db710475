import type { BrandCheck, BrandGuidelines, Word } from '@/api/generated/types.gen';

export type Rating = 'onBrand' | 'mostlyOnBrand' | 'offBrand' | 'unrated';
export type StaleReason = 'guidelines' | 'words';

const MIN_MOSTLY_ON_BRAND_SCORE = 60;

export function getRating({ score, flags }: BrandCheck): Rating {
  if (score === null) return 'unrated';
  if (flags.length === 0) return 'onBrand';
  return score >= MIN_MOSTLY_ON_BRAND_SCORE ? 'mostlyOnBrand' : 'offBrand';
}

/** Returns what has changed since `check` was made, or null if it is current. */
export function getStaleReason(
  check: BrandCheck,
  { updatedAt }: BrandGuidelines,
  words: Word[],
): StaleReason | null {
  // updatedAt is null while an edit waits to be sent.
  if (!updatedAt || Date.parse(updatedAt) > Date.parse(check.guidelinesUpdatedAt)) {
    return 'guidelines';
  }
  return words.map(({ text }) => text.trim()).join(' ') === check.checkedText ? null : 'words';
}
