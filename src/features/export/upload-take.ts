import { onlineManager } from '@tanstack/react-query';

import type { AccountClient } from '@/api/account-client';
import { isApiError, isOutageError, PLAN_REFUSAL_CODE } from '@/api/api-error';
import type { UploadStartRequest, UploadState, UploadTarget } from '@/api/generated/types.gen';
import { i18n } from '@/i18n/i18n';
import type { Services } from '@/services/services';
import { throwIfAborted, waitForDelay, waitUntil } from '@/utils/abort';

import { ExportError } from './export-error';

/** Delays between attempts that fail although the phone reports a connection. */
const RETRY_DELAYS_MS = [1000, 4000];
const OUTAGE_RETRY_DELAY_MS = 15_000;

export interface TransferProgress {
  stage: 'waitingForConnection' | 'waitingForPlan' | 'uploading' | 'verifying';
  /** From 0 to 1. */
  progress: number;
}

interface UploadOptions {
  client: Pick<AccountClient, 'api' | 'planRefusals'>;
  services: Pick<Services, 'fileStore' | 'uploader'>;
  takeId: string;
  path: string;
  request: UploadStartRequest;
  signal: AbortSignal;
  onProgress(progress: TransferProgress): void;
}

/** The transfer got no response, or one that another attempt can fix. */
class TransferError extends ExportError {
  constructor() {
    super(i18n.t('export:errors.upload'));
  }
}

/** Resolves once the server has verified the file. Waits for a connection and for a plan. */
export async function uploadTake(options: UploadOptions): Promise<void> {
  const { client, signal, onProgress } = options;
  const retryDelaysMs = [...RETRY_DELAYS_MS];
  for (;;) {
    if (!onlineManager.isOnline()) onProgress({ stage: 'waitingForConnection', progress: 0 });
    await waitUntil(
      () => onlineManager.isOnline(),
      (listener) => onlineManager.subscribe(listener),
      signal,
    );
    try {
      return await attemptUpload(options);
    } catch (error) {
      throwIfAborted(signal);
      if (isApiError(error, PLAN_REFUSAL_CODE)) {
        onProgress({ stage: 'waitingForPlan', progress: 0 });
        await client.planRefusals.waitForRetry(signal);
        continue;
      }
      if (!isTemporary(error)) throw error;
      if (!onlineManager.isOnline()) continue;
      if (isOutageError(error)) onProgress({ stage: 'waitingForConnection', progress: 0 });
      const delayMs = isOutageError(error) ? OUTAGE_RETRY_DELAY_MS : retryDelaysMs.shift();
      if (delayMs === undefined) throw error;
      await waitForDelay(delayMs, signal);
    }
  }
}

/** Each step is idempotent, so an attempt continues where the last one stopped. */
async function attemptUpload(options: UploadOptions): Promise<void> {
  const { client, takeId, request, signal, onProgress } = options;
  onProgress({ stage: 'uploading', progress: 0 });
  const { data } = await client.api.post<UploadState>(`/takes/${takeId}/upload`, request);
  if (data.target === null) return;

  await transferFile(data.target, options);
  throwIfAborted(signal);
  onProgress({ stage: 'verifying', progress: 1 });
  await client.api.post(`/takes/${takeId}/upload/complete`);
}

async function transferFile(
  target: UploadTarget,
  { services, path, signal, onProgress }: UploadOptions,
): Promise<void> {
  const fileUri = await services.fileStore.getUri(path);
  throwIfAborted(signal);
  // A background transfer stalls without an error while the phone is offline.
  let progress = 0;
  const reportProgress = () =>
    onProgress({
      stage: onlineManager.isOnline() ? 'uploading' : 'waitingForConnection',
      progress,
    });
  const unsubscribe = onlineManager.subscribe(reportProgress);

  const status = await services.uploader
    .uploadFile({
      ...target,
      fileUri,
      signal,
      onProgress(sentRatio) {
        progress = sentRatio;
        reportProgress();
      },
    })
    .catch(() => 0)
    .finally(unsubscribe);
  if (status < 200 || status >= 300) throw new TransferError();
}

function isTemporary(error: unknown): boolean {
  if (!isApiError(error)) return error instanceof TransferError;
  return error.status === 0 || error.status >= 500 || error.code === 'upload_missing';
}
