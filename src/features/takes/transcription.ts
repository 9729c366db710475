import { onlineManager } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { isApiError, isOutageError, PLAN_REFUSAL_CODE } from '@/api/api-error';
import type { Transcription } from '@/api/generated/types.gen';
import type { Services } from '@/services/services';

import type { LocalTake } from './take-record';
import type { TakeStore } from './take-store';

interface Dependencies {
  api: AxiosInstance;
  services: Pick<Services, 'fileStore' | 'videoEditor' | 'crashReporter'>;
  store: TakeStore;
}

/**
 * Sends the take's audio, or asks for the result once it is sent. Rejects only if the step has to
 * wait, for a connection or for a subscription.
 */
export async function advanceTranscription(id: string, dependencies: Dependencies): Promise<void> {
  const { api, services, store } = dependencies;
  const take = store.getTake(id);
  if (!take) return;

  let isResending = false;
  try {
    let transcription = take.status === 'recorded' ? null : await fetchTranscription(id, api);
    // "recorded" from the server means that the audio never arrived.
    if (transcription === null || transcription.status === 'recorded') {
      isResending = transcription !== null;
      transcription = await sendAudio(take, dependencies);
    }
    if (transcription.status === 'ready') store.applyTranscription(id, transcription);
    else store.setStatus(id, transcription.status === 'processing' ? 'processing' : 'failed');
  } catch (error) {
    const isUnavailable = !onlineManager.isOnline() || isOutageError(error);
    if (isUnavailable || isApiError(error, PLAN_REFUSAL_CODE)) throw error;
    if (!isApiError(error) && store.getTake(id)) services.crashReporter.reportError(error);
    // Without a clear answer, the job may be running. The audio is resent only once.
    const isOutcomeUnknown = isApiError(error) && (error.status === 0 || error.status >= 500);
    store.setStatus(id, isOutcomeUnknown && !isResending ? 'processing' : 'failed');
  }
}

async function fetchTranscription(id: string, api: AxiosInstance): Promise<Transcription> {
  return (await api.get<Transcription>(`/takes/${id}/transcript`)).data;
}

async function sendAudio(take: LocalTake, { api, services }: Dependencies): Promise<Transcription> {
  const { fileStore, videoEditor } = services;
  const audioPath = `${take.directory}/audio.m4a`;
  try {
    await videoEditor.extractAudio({ sourcePath: take.videoPath, outputPath: audioPath });
    const form = new FormData();
    form.append('audio', await fileStore.getFormPart(audioPath, 'audio/mp4'));
    const response = await api.post<Transcription>(`/takes/${take.id}/transcribe`, form, {
      // axios would otherwise label React Native's FormData as URL-encoded.
      headers: { 'Content-Type': 'multipart/form-data' },
    });
    return response.data;
  } finally {
    await fileStore.remove(audioPath);
  }
}
