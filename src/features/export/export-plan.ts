import type { Range, UploadStartRequest } from '@/api/generated/types.gen';
import { retimePages, type CaptionPage } from '@/features/captions/caption-page';
import { paginateCaptions } from '@/features/captions/pagination';
import type { CaptionStyle } from '@/features/captions/presets';
import { getRetainedRanges, mapToOutputTime } from '@/features/editing/time-mapping';
import { getActiveCuts, getCoverTimeMs } from '@/features/takes/take-cuts';
import type { LocalTake } from '@/features/takes/take-record';

/** Everything that decides the posted file. Times refer to the recording. */
export interface ExportPlan {
  takeId: string;
  directory: string;
  videoPath: string;
  durationMs: number;
  hasCuts: boolean;
  retainedRanges: Range[];
  captionStyle: CaptionStyle;
  captionPages: CaptionPage[];
  coverTimeMs: number;
}

export interface ExportedFile {
  exportId: string;
  path: string;
  sizeBytes: number;
  /** The measured duration in the file of each of the plan's retained ranges. */
  segmentDurationsMs: number[];
}

export function createExportPlan(take: LocalTake): ExportPlan {
  const { id, directory, videoPath, durationMs, words, captionsOn, captionStyle } = take;
  const cuts = getActiveCuts(take);
  return {
    takeId: id,
    directory,
    videoPath,
    durationMs,
    hasCuts: cuts.length > 0,
    retainedRanges: getRetainedRanges(cuts, durationMs),
    captionStyle,
    captionPages: captionsOn ? paginateCaptions({ words, cuts, style: captionStyle }) : [],
    coverTimeMs: getCoverTimeMs(take),
  };
}

/** Returns whether the plan of `take` will change when its transcription ends. */
export function needsTranscript({ status, captionsOn, autoEditOn }: LocalTake): boolean {
  return (captionsOn || autoEditOn) && (status === 'recorded' || status === 'processing');
}

/** Two plans of a take have the same key if they give the same posted file. */
export function getPlanKey({
  retainedRanges,
  captionStyle,
  captionPages,
  coverTimeMs,
}: ExportPlan): string {
  return JSON.stringify({ retainedRanges, captionStyle, captionPages, coverTimeMs });
}

export function createUploadRequest(plan: ExportPlan, file: ExportedFile): UploadStartRequest {
  const mapTimeMs = (timeMs: number) =>
    mapToOutputTime(timeMs, plan.retainedRanges, file.segmentDurationsMs);
  return {
    exportId: file.exportId,
    sizeBytes: file.sizeBytes,
    captionStyle: plan.captionStyle,
    captionPages: retimePages(plan.captionPages, mapTimeMs),
    coverTimeMs: Math.round(mapTimeMs(plan.coverTimeMs)),
  };
}
