import type { Range } from '@/api/generated/types.gen';
import type { FileStore } from '@/services/file-store';
import type { VideoEditor } from '@/services/video-editor';
import { throwIfAborted } from '@/utils/abort';

/** A merge opens all of its inputs at once: 8 took 0.5 GB, and 61 took 3.1 GB. */
export const MAX_MERGE_INPUT_COUNT = 8;

export interface ExportProgress {
  stage: 'cutting' | 'joining';
  /** Counted from 1, within the stage. */
  step: number;
  stepCount: number;
  /** From 0 to 1, over both stages. */
  progress: number;
}

export interface ExportRangesOptions {
  videoEditor: Pick<VideoEditor, 'trimVideo' | 'mergeVideos' | 'getDuration'>;
  fileStore: Pick<FileStore, 'remove'>;
  sourcePath: string;
  ranges: readonly Range[];
  outputPath: string;
  /** Holds the segments, and is removed afterwards. */
  temporaryDirectory: string;
  signal: AbortSignal;
  onProgress(progress: ExportProgress): void;
}

/** A file that holds consecutive segments. */
interface Part {
  path: string;
  segmentDurationsMs: number[];
}

/** Writes `ranges` of the source to one file, and returns the measured duration of each there. */
export async function exportRanges(options: ExportRangesOptions): Promise<number[]> {
  const { videoEditor, fileStore, sourcePath, ranges, outputPath, temporaryDirectory, signal } =
    options;
  const mergeCount = countMerges(ranges.length);
  let partCount = 0;

  function startPart(): string {
    throwIfAborted(signal);
    const isCutting = partCount < ranges.length;
    const index = isCutting ? partCount : partCount - ranges.length;
    const stepCount = isCutting ? ranges.length : mergeCount;
    const stageProgress = index / stepCount;
    options.onProgress({
      stage: isCutting ? 'cutting' : 'joining',
      step: index + 1,
      stepCount,
      progress: (stageProgress + (isCutting ? 0 : 1)) / 2,
    });
    partCount += 1;
    return partCount === ranges.length + mergeCount
      ? outputPath
      : `${temporaryDirectory}/${partCount}.mp4`;
  }

  async function trimRange({ startMs, endMs }: Range): Promise<Part> {
    const path = startPart();
    await videoEditor.trimVideo({ sourcePath, startMs, endMs, outputPath: path });
    return { path, segmentDurationsMs: [await videoEditor.getDuration(path)] };
  }

  async function mergeParts(parts: Part[]): Promise<Part> {
    const path = startPart();
    await videoEditor.mergeVideos({
      sourcePaths: parts.map((part) => part.path),
      outputPath: path,
    });
    await Promise.all(parts.map((part) => fileStore.remove(part.path)));
    return { path, segmentDurationsMs: fitDurations(parts, await videoEditor.getDuration(path)) };
  }

  try {
    let parts: Part[] = [];
    for (const range of ranges) parts.push(await trimRange(range));
    while (parts.length > 1) {
      const groups = splitIntoGroups(parts);
      parts = [];
      for (const group of groups) parts.push(await mergeParts(group));
    }
    return parts.flatMap((part) => part.segmentDurationsMs);
  } finally {
    await fileStore.remove(temporaryDirectory);
  }
}

function countMerges(partCount: number): number {
  const groupCount = Math.ceil(partCount / MAX_MERGE_INPUT_COUNT);
  return partCount <= 1 ? 0 : groupCount + countMerges(groupCount);
}

/** Returns groups of nearly equal size, so that no group has a single part. */
function splitIntoGroups(parts: Part[]): Part[][] {
  const groupCount = Math.ceil(parts.length / MAX_MERGE_INPUT_COUNT);
  const getStartIndex = (groupIndex: number) =>
    Math.floor((groupIndex * parts.length) / groupCount);
  return Array.from({ length: groupCount }, (_, index) =>
    parts.slice(getStartIndex(index), getStartIndex(index + 1)),
  );
}

/** A merge pads each part to whole frames. Shares the measured padding equally among the parts. */
function fitDurations(parts: Part[], mergedDurationMs: number): number[] {
  const expectedMs = parts
    .flatMap((part) => part.segmentDurationsMs)
    .reduce((sum, durationMs) => sum + durationMs, 0);
  const paddingMs = (mergedDurationMs - expectedMs) / parts.length;
  return parts.flatMap(({ segmentDurationsMs }) =>
    segmentDurationsMs.map((durationMs, index) =>
      index === segmentDurationsMs.length - 1 ? durationMs + paddingMs : durationMs,
    ),
  );
}
