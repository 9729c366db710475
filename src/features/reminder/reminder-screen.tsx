import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { OfflineBanner } from '@/components/offline-banner';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SectionLabel } from '@/components/section-label';
import { TimePicker } from '@/components/time-picker';
import { Toggle } from '@/components/toggle';
import { useProfile, useUpdateProfile } from '@/features/profile/profile-queries';
import { useServices } from '@/services/services';

import { ReminderPreview } from './reminder-preview';
import { useNotificationPermission } from './use-notification-permission';

const DEFAULT_TIME = '09:00';

/** Edits the profile's reminder time. `ReminderSync` asks for permission and schedules it. */
export function ReminderScreen(): ReactElement {
  const { t } = useTranslation(['reminder', 'common']);
  const { externalLinks } = useServices();
  const { reminderTime } = useProfile();
  const updateProfile = useUpdateProfile();
  const { isAllowed } = useNotificationPermission();
  const [lastTime, setLastTime] = useState(DEFAULT_TIME);
  const isDenied = reminderTime !== null && isAllowed === false;

  function setEnabled(isEnabled: boolean): void {
    if (reminderTime) setLastTime(reminderTime);
    updateProfile({ reminderTime: isEnabled ? lastTime : null });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      footer={
        isDenied && <Button label={t('common:openSettings')} onPress={externalLinks.openSettings} />
      }>
      <OfflineBanner />
      <ListGroup>
        <ListRow
          icon={Bell}
          label={t('toggle')}
          trailing={
            <Toggle label={t('toggle')} value={reminderTime !== null} onChange={setEnabled} />
          }
        />
      </ListGroup>
      {isDenied && (
        <Banner
          tone="warning"
          icon={BellOff}
          title={t('denied.title')}
          message={t('denied.message')}
        />
      )}
      {reminderTime === null ? (
        <EmptyState icon={Bell} title={t('intro.title')} message={t('intro.message')} />
      ) : (
        <>
          <SectionLabel>{t('time')}</SectionLabel>

          <TimePicker
            value={reminderTime}
            onChange={(time) => updateProfile({ reminderTime: time })}
          />

          <SectionLabel>{t('preview')}</SectionLabel>
          <ReminderPreview />
        </>
      )}
    </Screen>
  );
}
