import type { ReactElement } from 'react';

import { ControlButton, ControlGroup, SettingControl } from './control';
import { cameraSourceSetting, interruptionSetting, permissionSetting } from '../stand-ins/camera';
import { offlineSetting } from '../stand-ins/offline-switch';

export function DeviceControls(): ReactElement {
  return (
    <>
      <SettingControl
        title="Connection"
        setting={offlineSetting}
        options={{ Online: false, Offline: true }}
      />
      <SettingControl
        title="Camera permission"
        setting={permissionSetting}
        options={{ Granted: 'granted', 'Not asked': 'undetermined', Denied: 'denied' }}
      />
      <SettingControl
        title="Camera"
        setting={cameraSourceSetting}
        options={{ Webcam: 'webcam', 'Sample take': 'sample' }}
      />
      <ControlGroup title="Interruption">
        <ControlButton
          label="Incoming call"
          onPress={() => interruptionSetting.set(interruptionSetting.get() + 1)}
        />
      </ControlGroup>
    </>
  );
}
