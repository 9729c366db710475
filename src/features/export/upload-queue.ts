import { onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import type { AccountClient } from '@/api/account-client';
import { getAccountDirectory } from '@/features/session/account-directory';
import type { LocalTake } from '@/features/takes/take-record';
import type { TakeStore } from '@/features/takes/take-store';
import { getTakeUrl } from '@/features/takes/take-writes';
import { i18n } from '@/i18n/i18n';
import type { Services } from '@/services/services';
import { throwIfAborted, waitForDelay, waitUntil } from '@/utils/abort';

import { ExportError, getExportErrorMessage } from './export-error';
import { getExportPaths } from './export-paths';
import { createExportPlan, createUploadRequest, getPlanKey, needsTranscript } from './export-plan';
import type { TakeExporter } from './take-exporter';
import { parseJobs, serializeJobs, type ActiveJob, type UploadJob } from './upload-job';
import { uploadTake } from './upload-take';

interface UploadQueueOptions {
  userId: string;
  client: AccountClient;
  services: Pick<Services, 'fileStore' | 'uploader' | 'crashReporter'>;
  takeStore: TakeStore;
  exporter: TakeExporter;
}

interface Run {
  controller: AbortController;
  /** Null while the run waits for a transcript, after which it reads the take's edit. */
  planKey: string | null;
}

/** Exports and uploads takes, across screens and restarts. A verified upload's job is removed. */
export class UploadQueue {
  /** Jobs by the identifier of their take. */
  readonly state = createStore<Record<string, UploadJob>>(() => ({}));

  private readonly runs = new Map<string, Run>();
  private readonly storagePath: string;
  private previousOperation: Promise<unknown> = Promise.resolve();
  private unsubscribeFromTakes: (() => void) | null = null;

  constructor(private readonly options: UploadQueueOptions) {
    this.storagePath = `${getAccountDirectory(options.userId)}/upload-jobs.json`;
  }

  /** Restores the stored jobs, and resumes those that had not failed. */
  open(): void {
    const { services, takeStore } = this.options;
    this.unsubscribeFromTakes = takeStore.state.subscribe(({ isLoaded, takes }) => {
      const deletedIds = Object.keys(this.state.getState()).filter(
        (id) => isLoaded && !takes.has(id),
      );
      deletedIds.forEach((id) => this.cancel(id).catch(this.reportError));
    });
    this.runInOrder(async () => {
      const text = await services.fileStore.readText(this.storagePath);
      for (const { takeId, errorMessage } of text === null ? [] : parseJobs(text)) {
        await takeStore.loadTake(takeId);
        if (!takeStore.getTake(takeId)) continue;
        if (errorMessage === null) this.startRun(takeId);
        else this.setJob(takeId, { stage: 'failed', progress: 0, errorMessage });
      }
    }).catch(this.reportError);
  }

  /** Stops every run. The stored jobs remain for the next `open`. */
  close(): void {
    this.unsubscribeFromTakes?.();
    this.unsubscribeFromTakes = null;
    for (const takeId of this.runs.keys()) this.stopRun(takeId);
  }

  /**
   * Queues the take's current edit, or retries its failed job. Await it before queueing a post: it
   * first queues the removal of an earlier edit's video, which the post would otherwise get.
   */
  enqueue(takeId: string): Promise<void> {
    return this.runInOrder(async () => {
      const take = this.getTake(takeId);
      if (this.runs.get(takeId)?.planKey === getPlanKey(createExportPlan(take))) return;
      this.stopRun(takeId);
      this.options.takeStore.sendTake(takeId);
      if (await this.hasOutdatedUpload(take)) this.queueMediaDeletion(takeId);
      this.startRun(takeId);
      await this.saveJobs();
    });
  }

  cancel(takeId: string): Promise<void> {
    return this.runInOrder(() => this.endRun(takeId, null));
  }

  private async hasOutdatedUpload(take: LocalTake): Promise<boolean> {
    const { services, exporter } = this.options;
    const plan = createExportPlan(take);
    const sentRequest = await services.fileStore.readText(getExportPaths(plan).uploadRequest);
    if (sentRequest === null) return false;
    const file = await exporter.findExport(plan);
    return (
      !file ||
      needsTranscript(take) ||
      sentRequest !== JSON.stringify(createUploadRequest(plan, file))
    );
  }

  private queueMediaDeletion(takeId: string): void {
    this.options.client.writeQueue.enqueue({
      method: 'DELETE',
      url: `/takes/${takeId}/media`,
      parentUrl: getTakeUrl(takeId),
      label: i18n.t('export:replaceVideo'),
      queryKeys: [['takes']],
    });
  }

  private startRun(takeId: string): void {
    const isClosed = this.unsubscribeFromTakes === null;
    this.setJob(takeId, { stage: 'queued', progress: 0 });
    if (isClosed) return;

    const run: Run = { controller: new AbortController(), planKey: null };
    this.stopRun(takeId);
    this.runs.set(takeId, run);
    this.exportAndUpload(takeId, run)
      .then(
        () => null,
        (error): UploadJob => ({
          stage: 'failed',
          progress: 0,
          errorMessage: getExportErrorMessage(error),
        }),
      )
      .then((job) =>
        this.runInOrder(async () => {
          if (!run.controller.signal.aborted) await this.endRun(takeId, job);
        }),
      )
      .catch(this.reportError);
  }

  private async exportAndUpload(takeId: string, run: Run): Promise<void> {
    const { client, services, exporter } = this.options;
    const { signal } = run.controller;
    const onProgress = (job: ActiveJob) => void (signal.aborted || this.setJob(takeId, job));

    const isAwaitingTranscript = needsTranscript(this.getTake(takeId));
    await this.waitForTranscript(takeId, signal, onProgress);
    if (isAwaitingTranscript && this.getTake(takeId).status === 'failed') {
      throw new ExportError(i18n.t('export:errors.transcription'));
    }
    const plan = createExportPlan(this.getTake(takeId));
    run.planKey = getPlanKey(plan);
    const file = await exporter.exportTake(plan, { signal, onProgress });
    throwIfAborted(signal);

    const request = createUploadRequest(plan, file);
    await services.fileStore.writeText(getExportPaths(plan).uploadRequest, JSON.stringify(request));
    await uploadTake({
      client,
      services,
      takeId,
      path: file.path,
      request,
      signal,
      onProgress,
    });
    void client.queryClient.invalidateQueries({ queryKey: ['posts'] });
    // The Queue shows a post with neither a job nor an uploaded video as "Upload stopped".
    await client.queryClient.invalidateQueries({ queryKey: ['takes'] });
    // React Query notifies components in the next task.
    await waitForDelay(0, signal);
  }

  /** A take that was scheduled before its transcript arrived is still posted with captions. */
  private waitForTranscript(
    takeId: string,
    signal: AbortSignal,
    onProgress: (job: ActiveJob) => void,
  ): Promise<void> {
    const { takeStore } = this.options;

    function reportWait(): boolean {
      const take = takeStore.getTake(takeId);
      if (!take || !needsTranscript(take)) return true;
      onProgress({
        stage: onlineManager.isOnline() ? 'transcribing' : 'waitingForConnection',
        progress: 0,
      });
      return false;
    }

    function subscribe(listener: () => void): () => void {
      const unsubscribers = [
        takeStore.state.subscribe(listener),
        onlineManager.subscribe(listener),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    }

    return waitUntil(reportWait, subscribe, signal);
  }

  private endRun(takeId: string, job: UploadJob | null): Promise<void> {
    this.stopRun(takeId);
    this.setJob(takeId, job);
    return this.saveJobs();
  }

  private stopRun(takeId: string): void {
    this.runs.get(takeId)?.controller.abort();
    this.runs.delete(takeId);
  }

  private getTake(takeId: string): LocalTake {
    const take = this.options.takeStore.getTake(takeId);
    if (!take) throw new ExportError(i18n.t('export:errors.missingVideo'));
    return take;
  }

  private setJob(takeId: string, job: UploadJob | null): void {
    const jobs = { ...this.state.getState() };
    if (job) jobs[takeId] = job;
    else delete jobs[takeId];
    this.state.setState(jobs, true);
  }

  private saveJobs(): Promise<void> {
    return this.options.services.fileStore.writeText(
      this.storagePath,
      serializeJobs(this.state.getState()),
    );
  }

  /** Keeps changes of the job list from interleaving, and from preceding its restoration. */
  private runInOrder(operation: () => Promise<void>): Promise<void> {
    const result = this.previousOperation.then(operation);
    this.previousOperation = result.catch(() => undefined);
    return result;
  }

  private readonly reportError = (error: unknown): void => {
    this.options.services.crashReporter.reportError(error);
  };
}
