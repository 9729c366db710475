import { i18n } from '@/i18n/i18n';
import { formatTimeOfDay } from '@/utils/time-of-day';

import { MIN_HISTORY_POST_COUNT, type Suggestion } from './suggested-time';

const t = i18n.getFixedT(null, 'schedule');

export function getSuggestionReason(suggestion: Suggestion, isHistoryLoaded: boolean): string {
  const { bestHour, publishedCount, localTime } = suggestion;
  const time = formatTimeOfDay(localTime.time);

  if (!isHistoryLoaded) return t('suggestion.noHistory', { time });
  if (bestHour) return t('suggestion.history', { postCount: bestHour.postCount, publishedCount });
  return t('suggestion.default', { time, publishedCount, minimum: MIN_HISTORY_POST_COUNT });
}
