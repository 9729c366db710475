import type { MediaSharing } from '@/services/media-sharing';

export function createFakeMediaSharing(): jest.Mocked<MediaSharing> {
  return {
    saveToGallery: jest.fn().mockResolvedValue('saved'),
    shareVideo: jest.fn().mockResolvedValue(undefined),
  };
}
