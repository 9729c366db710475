import type { MediaSharing } from '@/services/media-sharing';

export function createFakeMediaSharing(): MediaSharing {
  return {};
}
