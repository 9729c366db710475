import type { ExternalLinks } from '@/services/external-links';

import { openAuthPopup } from './auth-popup';
import { permissionSetting } from './camera';

export function createExternalLinksStandIn(): ExternalLinks {
  const openTab = async (url: string) => void window.open(url, '_blank', 'noopener');
  return {
    openAuthSession: openAuthPopup,
    openUrl: openTab,
    openPage: openTab,
    // A browser has no settings page. This acts as a visit that allowed the camera.
    openSettings: async () => permissionSetting.set('granted'),
  };
}
