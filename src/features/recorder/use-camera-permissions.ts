import { useEffect, useState } from 'react';

import type { CameraPermissions } from '@/services/camera';
import { useServices } from '@/services/services';
import { useIsForeground } from '@/utils/use-is-foreground';

interface CameraPermissionsState {
  /** Undefined until the system has answered. */
  permissions?: CameraPermissions;
  /** True once the user has been asked or sent to Settings on this screen. */
  wasRequested: boolean;
  requestPermissions(): Promise<void>;
  openSettings(): Promise<void>;
}

export function useCameraPermissions(): CameraPermissionsState {
  const { camera, externalLinks } = useServices();
  const isForeground = useIsForeground();
  const [permissions, setPermissions] = useState<CameraPermissions>();
  const [wasRequested, setWasRequested] = useState(false);

  useEffect(() => {
    if (isForeground) void camera.getPermissions().then(setPermissions);
  }, [camera, isForeground]);

  async function requestPermissions(): Promise<void> {
    setWasRequested(true);
    setPermissions(await camera.requestPermissions());
  }

  async function openSettings(): Promise<void> {
    setWasRequested(true);
    await externalLinks.openSettings();
    setPermissions(await camera.getPermissions());
  }

  return { permissions, wasRequested, requestPermissions, openSettings };
}
