import { useTimezone } from '@/features/profile/profile-queries';
import { useNow } from '@/utils/use-now';

import type { Clock } from './format-post-time';

export function useClock(intervalMs = 60_000): Clock {
  return { nowMs: useNow(intervalMs), timezone: useTimezone() };
}
