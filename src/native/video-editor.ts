import { extractAudio, getFrameAt, isValidFile, merge, trim } from 'react-native-video-trim';

import type { VideoEditor } from '@/services/video-editor';

import { getDocumentFile, moveToDocuments } from './document-files';

const FRAME_JPEG_QUALITY = 80;

export function createNativeVideoEditor(): VideoEditor {
  let previousOperation: Promise<unknown> = Promise.resolve();

  /**
   * The library names outputs by the current second, so two operations would overwrite each
   * other. Each one runs alone, and its output is moved before the next starts.
   */
  function runExclusively(
    outputPath: string,
    operation: () => Promise<{ outputPath: string }>,
  ): Promise<void> {
    const result = previousOperation.then(async () =>
      moveToDocuments((await operation()).outputPath, outputPath),
    );
    previousOperation = result.catch(() => undefined);
    return result;
  }

  return {
    trimVideo: ({ sourcePath, outputPath, startMs, endMs }) =>
      runExclusively(outputPath, () =>
        trim(getUri(sourcePath), {
          startTime: startMs,
          endTime: endMs,
          outputExt: 'mp4',
          enablePreciseTrimming: true,
        }),
      ),
    mergeVideos: ({ sourcePaths, outputPath }) =>
      runExclusively(outputPath, () => merge(sourcePaths.map(getUri), { outputExt: 'mp4' })),
    extractAudio: ({ sourcePath, outputPath }) =>
      runExclusively(outputPath, () => extractAudio(getUri(sourcePath), { outputExt: 'm4a' })),
    getFrame: ({ sourcePath, outputPath, timeMs, maxHeight }) =>
      runExclusively(outputPath, () =>
        getFrameAt(getUri(sourcePath), {
          time: timeMs,
          format: 'jpeg',
          quality: FRAME_JPEG_QUALITY,
          maxWidth: maxHeight,
          maxHeight,
        }),
      ),
    async getDuration(path) {
      const { isValid, duration } = await isValidFile(getUri(path));
      if (!isValid) throw new Error('The file at `path` is not playable.');
      return duration;
    },
  };
}

function getUri(path: string): string {
  return getDocumentFile(path).uri;
}
