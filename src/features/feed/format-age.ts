import { i18n } from '@/i18n/i18n';
import { dayjs } from '@/utils/dayjs';

/** Formats the time since `time` as "12 min ago", "3 h ago" or "4 d ago". */
export function formatAge(time: string, nowMs: number): string {
  const minutes = dayjs(nowMs).diff(time, 'minute');
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return i18n.t('feed:age.now');
  if (hours < 1) return i18n.t('feed:age.minutes', { minutes });
  if (hours < 48) return i18n.t('feed:age.hours', { hours });
  return i18n.t('feed:age.days', { days: Math.floor(hours / 24) });
}
