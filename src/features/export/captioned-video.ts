import type { AxiosInstance } from 'axios';

import type { Take } from '@/api/generated/types.gen';
import { i18n } from '@/i18n/i18n';
import type { FileStore } from '@/services/file-store';
import { throwIfAborted, waitForDelay, waitUntil } from '@/utils/abort';

import { ExportError } from './export-error';
import { getExportPaths } from './export-paths';
import { getPlanKey, type ExportPlan } from './export-plan';
import type { ActiveJob } from './upload-job';
import type { UploadQueue } from './upload-queue';

const POLL_INTERVAL_MS = 1000;

export type PreparationStep = ActiveJob | { stage: 'rendering' | 'downloading'; progress: null };

interface DownloadOptions {
  api: AxiosInstance;
  fileStore: FileStore;
  queue: UploadQueue;
  signal: AbortSignal;
  onProgress(step: PreparationStep): void;
}

/** Returns the path of the plan's captioned file, if it was downloaded before. */
export async function findCaptionedVideo(
  plan: ExportPlan,
  fileStore: FileStore,
): Promise<string | null> {
  const paths = getExportPaths(plan);
  const downloadedPlanKey = await fileStore.readText(paths.captionedPlanKey);
  return downloadedPlanKey === getPlanKey(plan) ? paths.captionedVideo : null;
}

/** Has the server draw the plan's captions, and returns the path of the downloaded result. */
export async function downloadCaptionedVideo(
  plan: ExportPlan,
  options: DownloadOptions,
): Promise<string> {
  const { fileStore, signal, onProgress } = options;
  const paths = getExportPaths(plan);
  await waitForUpload(plan.takeId, options);

  onProgress({ stage: 'rendering', progress: null });
  const videoUrl = await waitForRender(plan.takeId, options);

  onProgress({ stage: 'downloading', progress: null });
  await fileStore.remove(paths.captionedDirectory);
  await fileStore.downloadFile(videoUrl, paths.captionedVideo).catch(() => {
    throw new ExportError(i18n.t('export:errors.download'));
  });
  await fileStore.writeText(paths.captionedPlanKey, getPlanKey(plan));
  throwIfAborted(signal);
  return paths.captionedVideo;
}

async function waitForUpload(
  takeId: string,
  { queue, signal, onProgress }: DownloadOptions,
): Promise<void> {
  await queue.enqueue(takeId);

  function reportJob(): boolean {
    const job = queue.state.getState()[takeId];
    const hasEnded = job === undefined || job.stage === 'failed';
    if (!hasEnded) onProgress(job);
    return hasEnded;
  }
  await waitUntil(reportJob, queue.state.subscribe, signal);

  const job = queue.state.getState()[takeId];
  if (job?.stage === 'failed') throw new ExportError(job.errorMessage);
}

async function waitForRender(takeId: string, { api, signal }: DownloadOptions): Promise<string> {
  for (;;) {
    const { data: take } = await api.get<Take>(`/takes/${takeId}`);
    if (take.videoUrl !== null) return take.videoUrl;
    if (take.mediaStatus !== 'rendering')
      throw new ExportError(take.mediaError || i18n.t('export:errors.upload'));
    await waitForDelay(POLL_INTERVAL_MS, signal);
  }
}
