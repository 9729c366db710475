import type { MediaSharing } from '@/services/media-sharing';

export function createNativeMediaSharing(): MediaSharing {
  return {};
}
