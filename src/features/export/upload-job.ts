import { z } from 'zod';

import type { ExportProgress } from './export-ranges';
import type { TransferProgress } from './upload-take';

export type ActiveJob =
  { stage: 'queued' | 'transcribing'; progress: 0 } | ExportProgress | TransferProgress;

export type UploadJob = ActiveJob | { stage: 'failed'; progress: 0; errorMessage: string };

const storedJobsSchema = z.object({
  version: z.literal(1),
  jobs: z.array(z.object({ takeId: z.string(), errorMessage: z.string().nullable() })),
});

type StoredJob = z.infer<typeof storedJobsSchema>['jobs'][number];

/** These stages stop while the app is suspended. A transfer does not. */
export function needsForeground(stage: string): boolean {
  return ['queued', 'transcribing', 'cutting', 'joining'].includes(stage);
}

/** Progress is not stored: each step of a resumed job finds out whether it is already done. */
export function serializeJobs(jobsByTakeId: Record<string, UploadJob>): string {
  const jobs = Object.entries(jobsByTakeId).map(([takeId, job]) => ({
    takeId,
    errorMessage: job.stage === 'failed' ? job.errorMessage : null,
  }));
  return JSON.stringify({ version: 1, jobs });
}

export function parseJobs(text: string): StoredJob[] {
  return storedJobsSchema.parse(JSON.parse(text)).jobs;
}
