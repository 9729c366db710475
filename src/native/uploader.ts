import { File } from 'expo-file-system';

import type { Uploader } from '@/services/uploader';

export function createNativeUploader(): Uploader {
  return {
    async uploadFile({ fileUri, url, contentType, signal, onProgress }) {
      const { status } = await new File(fileUri).upload(url, {
        httpMethod: 'PUT',
        headers: { 'Content-Type': contentType },
        sessionType: 'background',
        signal,
        onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
      });
      return status;
    },
  };
}
