import type { PatchedTakeEditRequest, TakeCreationRequest } from '@/api/generated/types.gen';
import type { Write } from '@/api/write-queue';
import { i18n } from '@/i18n/i18n';

import { getActiveCuts } from './take-cuts';
import type { LocalTake } from './take-record';

export function getTakeUrl(id: string): string {
  return `/takes/${id}`;
}

export function createCreationWrite(take: LocalTake): Write {
  const { id, promptId, question, durationMs, createdAt } = take;
  const body: TakeCreationRequest = {
    id,
    promptId,
    question,
    createdAt,
    durationSec: durationMs / 1000,
  };
  return {
    method: 'POST',
    url: '/takes',
    body,
    parentUrl: getTakeUrl(id),
    label: i18n.t('takes:writes.create'),
    queryKeys: [['takes'], ['posts']],
  };
}

export function createEditWrite(take: LocalTake): Write {
  const { id, words, captionsOn, captionStyle, coverTimeMs } = take;
  const body: PatchedTakeEditRequest = {
    transcript: words,
    cuts: getActiveCuts(take).map(({ startMs, endMs }) => ({ startMs, endMs })),
    captionsOn,
    captionStyle,
    coverTimeMs,
  };
  return {
    method: 'PATCH',
    url: getTakeUrl(id),
    body,
    parentUrl: getTakeUrl(id),
    label: i18n.t('takes:writes.edit'),
    queryKeys: [],
  };
}

export function createDeletionWrite(id: string): Write {
  return {
    method: 'DELETE',
    url: getTakeUrl(id),
    label: i18n.t('takes:writes.delete'),
    queryKeys: [['takes'], ['posts']],
  };
}

export function isCreationWrite({ method, url, body }: Write, id: string): boolean {
  return method === 'POST' && url === '/takes' && (body as TakeCreationRequest).id === id;
}

export function isEditWrite({ method, url }: Write, id: string): boolean {
  return method === 'PATCH' && url === getTakeUrl(id);
}
