import { focusManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import type { Range } from '@/api/generated/types.gen';
import { i18n } from '@/i18n/i18n';
import type { Services } from '@/services/services';
import { throwIfAborted, waitUntil } from '@/utils/abort';

import { ExportError } from './export-error';
import { getExportPaths } from './export-paths';
import type { ExportedFile, ExportPlan } from './export-plan';
import { exportRanges, type ExportProgress } from './export-ranges';

/** The segments and the merged file exist at the same time. */
const REQUIRED_SPACE_RATIO = 2.2;

const recordSchema = z.object({
  version: z.literal(1),
  exportId: z.string(),
  ranges: z.array(z.object({ startMs: z.number(), endMs: z.number() })),
  segmentDurationsMs: z.array(z.number()),
});

export interface ExportOptions {
  signal: AbortSignal;
  onProgress(progress: ExportProgress): void;
}

/** Produces the cut file of a take: one export at a time, and once for each set of cuts. */
export class TakeExporter {
  private previousExport: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly services: Pick<Services, 'fileStore' | 'videoEditor' | 'crashReporter'>,
  ) {}

  exportTake(plan: ExportPlan, options: ExportOptions): Promise<ExportedFile> {
    const result = this.previousExport.then(() => this.findOrExport(plan, options));
    this.previousExport = result.catch(() => undefined);
    return result;
  }

  /** Returns the file that already holds the plan's cuts: the recording itself if it has none. */
  async findExport(plan: ExportPlan): Promise<ExportedFile | null> {
    const { fileStore } = this.services;
    const paths = getExportPaths(plan);
    const path = plan.hasCuts ? paths.cutVideo : plan.videoPath;
    const sizeBytes = await fileStore.getSize(path);
    if (sizeBytes === null) return null;
    if (!plan.hasCuts)
      return { exportId: plan.takeId, path, sizeBytes, segmentDurationsMs: [plan.durationMs] };

    const recordText = await fileStore.readText(paths.cutRecord);
    const record = recordSchema.safeParse(JSON.parse(recordText ?? 'null')).data;
    if (!record || !areRangesEqual(record.ranges, plan.retainedRanges)) return null;
    return {
      exportId: record.exportId,
      path,
      sizeBytes,
      segmentDurationsMs: record.segmentDurationsMs,
    };
  }

  private async findOrExport(plan: ExportPlan, options: ExportOptions): Promise<ExportedFile> {
    throwIfAborted(options.signal);
    const existingFile = await this.findExport(plan);
    if (existingFile) return existingFile;

    const { fileStore } = this.services;
    const paths = getExportPaths(plan);
    const sourceBytes = await fileStore.getSize(plan.videoPath);
    if (sourceBytes === null) throw new ExportError(i18n.t('export:errors.missingVideo'));
    await fileStore.remove(paths.cutDirectory);
    if ((await fileStore.getFreeBytes()) < sourceBytes * REQUIRED_SPACE_RATIO) {
      throw new ExportError(i18n.t('export:errors.storage'));
    }

    const segmentDurationsMs = await this.exportInForeground(plan, options);
    const sizeBytes = await fileStore.getSize(paths.cutVideo);
    if (sizeBytes === null) throw new ExportError(i18n.t('export:errors.export'));
    const exportId = randomUUID();
    // Written last: a cut file without its record is incomplete.
    const record = { version: 1, exportId, ranges: plan.retainedRanges, segmentDurationsMs };
    await fileStore.writeText(paths.cutRecord, JSON.stringify(record));
    return { exportId, path: paths.cutVideo, sizeBytes, segmentDurationsMs };
  }

  /** iOS stops the video encoder in the background, so such a failure starts the export again. */
  private async exportInForeground(plan: ExportPlan, options: ExportOptions): Promise<number[]> {
    const { fileStore, videoEditor, crashReporter } = this.services;
    const paths = getExportPaths(plan);
    for (;;) {
      await waitUntil(
        () => focusManager.isFocused(),
        (listener) => focusManager.subscribe(listener),
        options.signal,
      );
      let wasInBackground = false;
      const unsubscribe = focusManager.subscribe(() => (wasInBackground = true));
      try {
        return await exportRanges({
          ...options,
          videoEditor,
          fileStore,
          sourcePath: plan.videoPath,
          ranges: plan.retainedRanges,
          outputPath: paths.cutVideo,
          temporaryDirectory: paths.segmentDirectory,
        });
      } catch (error) {
        throwIfAborted(options.signal);
        if (wasInBackground) continue;
        crashReporter.reportError(error);
        throw new ExportError(i18n.t('export:errors.export'));
      } finally {
        unsubscribe();
      }
    }
  }
}

function areRangesEqual(first: readonly Range[], second: readonly Range[]): boolean {
  const formatRanges = (ranges: readonly Range[]) =>
    ranges.map(({ startMs, endMs }) => `${startMs}-${endMs}`).join();
  return formatRanges(first) === formatRanges(second);
}
