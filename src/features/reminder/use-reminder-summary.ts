import { useTranslation } from 'react-i18next';

import { useProfile } from '@/features/profile/profile-queries';
import { formatTimeOfDay } from '@/utils/time-of-day';

/** Returns the reminder's time in the phone's clock style, or "Off". */
export function useReminderSummary(): string {
  const { t } = useTranslation('reminder');
  const { reminderTime } = useProfile();
  return reminderTime ? formatTimeOfDay(reminderTime) : t('off');
}
