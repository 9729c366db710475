import type { VideoEditor } from '@/services/video-editor';

import type { FakeFileStore } from './file-store';

/** Returns the content of a fake video file, which holds only its duration. */
export function createFakeVideo(durationMs: number): string {
  return `video:${durationMs}`;
}

export function createFakeVideoEditor({ files }: FakeFileStore): VideoEditor {
  function readDuration(path: string): number {
    const durationText = files.get(path)?.match(/^video:(.+)$/)?.[1];
    if (!durationText) throw new Error(`No playable video at path ${path}.`);
    return Number(durationText);
  }

  return {
    trimVideo: async ({ outputPath, startMs, endMs }) =>
      void files.set(outputPath, createFakeVideo(endMs - startMs)),
    async mergeVideos({ sourcePaths, outputPath }) {
      const durationMs = sourcePaths.reduce((sum, path) => sum + readDuration(path), 0);
      files.set(outputPath, createFakeVideo(durationMs));
    },
    extractAudio: async ({ outputPath }) => void files.set(outputPath, 'audio'),
    getFrame: async ({ outputPath, timeMs }) => void files.set(outputPath, `frame:${timeMs}`),
    getDuration: async (path) => readDuration(path),
  };
}
