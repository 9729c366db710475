import axios from 'axios';

import type { Uploader } from '@/services/uploader';

import type { StandInContext } from './stand-in-context';

/** Sends the file through the transport, so that the offline switch and the demo server apply. */
export function createUploaderStandIn({ transport }: StandInContext): Uploader {
  return {
    async uploadFile({ fileUri, url, contentType, signal, onProgress }) {
      const file = await (await fetch(fileUri)).blob();
      const response = await axios.put(url, file, {
        adapter: transport.adapter,
        headers: { 'Content-Type': contentType },
        signal,
        validateStatus: null,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      });
      return response.status;
    },
  };
}
