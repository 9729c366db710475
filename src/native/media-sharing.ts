import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

import type { MediaSharing } from '@/services/media-sharing';

export function createNativeMediaSharing(): MediaSharing {
  return {
    async saveToGallery(fileUri) {
      const isWriteOnly = true;
      const { granted } = await requestPermissionsAsync(isWriteOnly, []);
      if (!granted) return 'denied';
      await Asset.create(fileUri);
      return 'saved';
    },
    shareVideo: (fileUri) => shareAsync(fileUri, { mimeType: 'video/mp4', UTI: 'public.movie' }),
  };
}
