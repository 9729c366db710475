import { createNativeExternalLinks } from '@/native/external-links';
import type { ExternalLinks } from '@/services/external-links';

import { permissionSetting } from './camera';

export function createExternalLinksStandIn(): ExternalLinks {
  const openTab = async (url: string) => void window.open(url, '_blank', 'noopener');
  return {
    ...createNativeExternalLinks(),
    openUrl: openTab,
    openPage: openTab,
    // A browser has no settings page. This acts as a visit that allowed the camera.
    openSettings: async () => permissionSetting.set('granted'),
  };
}
