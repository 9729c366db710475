import axios from 'axios';

import type { VideoEditor } from '@/services/video-editor';

import { getObjectUrl, readBlob, writeBlob } from './browser-files';
import type { StandInContext } from './stand-in-context';

/** Reads frames and durations in the browser, and runs FFmpeg on the development server. */
export function createVideoEditorStandIn({ transport, isDemo }: StandInContext): VideoEditor {
  async function convertFiles(
    operation: string,
    sourcePaths: string[],
    outputPath: string,
    params?: object,
  ): Promise<void> {
    const sources = await Promise.all(sourcePaths.map(readBlob));
    // The demo has no FFmpeg, so its output is the first source unchanged.
    if (isDemo) return writeBlob(outputPath, new Blob(sources.slice(0, 1), { type: 'video/mp4' }));

    const form = new FormData();
    for (const source of sources) form.append('sources', source);
    // Bypasses the offline switch: on a phone this work needs no connection.
    const url = `${transport.baseUrl}/dev/video-editor/${operation}`;
    const response = await axios.post<Blob>(url, form, { params, responseType: 'blob' });
    await writeBlob(outputPath, response.data);
  }

  return {
    trimVideo: ({ sourcePath, outputPath, startMs, endMs }) =>
      convertFiles('trim', [sourcePath], outputPath, { startMs, endMs }),
    mergeVideos: ({ sourcePaths, outputPath }) => convertFiles('merge', sourcePaths, outputPath),
    extractAudio: ({ sourcePath, outputPath }) => convertFiles('audio', [sourcePath], outputPath),
    getFrame: ({ sourcePath, outputPath, timeMs, maxHeight }) =>
      withVideo(sourcePath, async (video) => {
        video.currentTime = timeMs / 1000;
        await waitForEvent(video, 'seeked');
        const scale = Math.min(1, maxHeight / video.videoHeight);
        const canvas = new OffscreenCanvas(video.videoWidth * scale, video.videoHeight * scale);
        canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
        await writeBlob(
          outputPath,
          await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 }),
        );
      }),
    getDuration: (path) => withVideo(path, async (video) => Math.round(video.duration * 1000)),
  };
}

async function withVideo<Result>(
  path: string,
  readVideo: (video: HTMLVideoElement) => Promise<Result>,
): Promise<Result> {
  const video = document.createElement('video');
  video.preload = 'auto';
  video.src = await getObjectUrl(path);
  try {
    await waitForEvent(video, 'loadeddata');
    return await readVideo(video);
  } finally {
    video.removeAttribute('src');
    video.load();
  }
}

function waitForEvent(
  video: HTMLVideoElement,
  eventName: 'loadeddata' | 'seeked',
): Promise<unknown> {
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, resolve, { once: true });
    video.onerror = () => reject(new Error(`Video failed before its ${eventName} event.`));
  });
}
