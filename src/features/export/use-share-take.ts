import { useEffect, useRef, useState } from 'react';

import { useIsOnline } from '@/api/connectivity';
import { useApi } from '@/api/use-api';
import { useServices } from '@/services/services';
import { throwIfAborted } from '@/utils/abort';
import { useKeepAwake } from '@/utils/use-keep-awake';

import {
  downloadCaptionedVideo,
  findCaptionedVideo,
  type PreparationStep,
} from './captioned-video';
import { getExportErrorMessage } from './export-error';
import type { ExportPlan } from './export-plan';
import { useTakeExporter, useUploadQueue } from './use-export';

export type ShareAction = 'save' | 'share';

export type ShareState =
  | { status: 'idle' | 'denied' }
  | { status: 'preparing'; step: PreparationStep }
  | { status: 'failed'; action: ShareAction; message: string };

export interface ShareTake {
  state: ShareState;
  /** False if the take has no captions, or if they need a connection that the phone lacks. */
  includesCaptions: boolean;
  start(action: ShareAction): Promise<void>;
  cancel(): void;
}

/** Prepares the file of `plan` and hands it to the system. Unmounting cancels that. */
export function useShareTake(plan: ExportPlan, onDone: (action: ShareAction) => void): ShareTake {
  const { fileStore, mediaSharing } = useServices();
  const api = useApi();
  const queue = useUploadQueue();
  const exporter = useTakeExporter();
  const isOnline = useIsOnline();
  const [state, setState] = useState<ShareState>({ status: 'idle' });
  const [isDownloaded, setIsDownloaded] = useState(false);
  const controllerRef = useRef<AbortController>(null);
  const includesCaptions = plan.captionPages.length > 0 && (isOnline || isDownloaded);

  useKeepAwake(state.status === 'preparing');
  useEffect(() => () => controllerRef.current?.abort(), []);
  useEffect(() => {
    findCaptionedVideo(plan, fileStore).then(
      (path) => setIsDownloaded(path !== null),
      () => setIsDownloaded(false),
    );
  }, [plan, fileStore, isOnline]);

  async function prepareFile(signal: AbortSignal): Promise<string> {
    const onProgress = (step: PreparationStep) =>
      void (signal.aborted || setState({ status: 'preparing', step }));
    onProgress({ stage: 'queued', progress: 0 });
    if (!includesCaptions) return (await exporter.exportTake(plan, { signal, onProgress })).path;
    return (
      (await findCaptionedVideo(plan, fileStore)) ??
      downloadCaptionedVideo(plan, { api, fileStore, queue, signal, onProgress })
    );
  }

  async function start(action: ShareAction): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    try {
      const fileUri = await fileStore.getUri(await prepareFile(signal));
      throwIfAborted(signal);
      setState({ status: 'idle' });
      const result =
        action === 'save'
          ? await mediaSharing.saveToGallery(fileUri)
          : await mediaSharing.shareVideo(fileUri);
      if (result === 'denied') setState({ status: 'denied' });
      else onDone(action);
    } catch (error) {
      if (!signal.aborted)
        setState({ status: 'failed', action, message: getExportErrorMessage(error) });
    }
  }

  function cancel(): void {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  return { state, includesCaptions, start, cancel };
}
