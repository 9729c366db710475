import type { MediaSharing } from '@/services/media-sharing';

/** A browser has neither a gallery nor the phone's share sheet, so both download the file. */
export function createMediaSharingStandIn(): MediaSharing {
  return {
    async saveToGallery(fileUri) {
      downloadFile(fileUri);
      return 'saved';
    },
    shareVideo: async (fileUri) => downloadFile(fileUri),
  };
}

function downloadFile(fileUri: string): void {
  const link = document.createElement('a');
  link.href = fileUri;
  link.download = 'Daytake.mp4';
  link.click();
}
