import type { ReactElement } from 'react';

import { useDevSetting } from '../dev-settings';
import { ControlButton, ControlGroup, SettingControl } from './control';
import {
  notificationsAllowedSetting,
  pressReminder,
  scheduledReminderSetting,
} from '../stand-ins/notifier';

export function ReminderControls(): ReactElement {
  const time = useDevSetting(scheduledReminderSetting);
  return (
    <>
      <SettingControl
        title="Notification permission"
        setting={notificationsAllowedSetting}
        options={{ Granted: true, Denied: false }}
      />
      {time && (
        <ControlGroup title={`Reminder at ${time}`}>
          <ControlButton label="Press the notification" onPress={pressReminder} />
        </ControlGroup>
      )}
    </>
  );
}
