import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

import type { ExternalLinks } from '@/services/external-links';

export function createNativeExternalLinks(): ExternalLinks {
  return {
    openSettings: () => Linking.openSettings(),
    async openUrl(url) {
      await Linking.openURL(url);
    },
    async openPage(url) {
      await WebBrowser.openBrowserAsync(url);
    },
    async openAuthSession(url, returnUrl) {
      const result = await WebBrowser.openAuthSessionAsync(url, returnUrl);
      return result.type === 'success' ? result.url : null;
    },
  };
}
