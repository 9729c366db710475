import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/utils/use-required-context';

import type { TakeExporter } from './take-exporter';
import type { UploadJob } from './upload-job';
import type { UploadQueue } from './upload-queue';

export const ExportContext = createContext<{ exporter: TakeExporter; queue: UploadQueue } | null>(
  null,
);

export function useTakeExporter(): TakeExporter {
  return useRequiredContext(ExportContext, 'ExportContext').exporter;
}

export function useUploadQueue(): UploadQueue {
  return useRequiredContext(ExportContext, 'ExportContext').queue;
}

/** Returns undefined if the take was never queued, or if the server has verified its file. */
export function useUploadJob(takeId: string): UploadJob | undefined {
  return useStore(useUploadQueue().state, (jobs) => jobs[takeId]);
}
