import { useTranslation } from 'react-i18next';

import { useProfile } from '@/features/profile/profile-queries';
import { dayjs } from '@/utils/dayjs';
import { getTimeFormat } from '@/utils/device-locale';

/** Returns the reminder's time in the phone's clock style, or "Off". */
export function useReminderSummary(): string {
  const { t } = useTranslation('reminder');
  const { reminderTime } = useProfile();
  return reminderTime ? dayjs.utc(`2000-01-01T${reminderTime}`).format(getTimeFormat()) : t('off');
}
