import type {
  DeletedTakes,
  PatchedTakeEditRequest,
  Take,
  TakeCreationRequest,
  TakeSummary,
  UploadStartRequest,
  UploadState,
} from '@/api/generated/types.gen';

import { createRoute, FakeError, type FakeRoute } from '../fake-route';
import type { FakeState } from '../fake-state';

const UPLOAD_TARGET = { url: '/storage/upload', contentType: 'application/octet-stream' };
const NO_MEDIA = {
  mediaStatus: 'none',
  mediaError: '',
  remoteKey: null,
  coverUrl: null,
  videoUrl: null,
} as const;
/** The fake renders nothing: every upload yields the sample take. */
const RENDERED_MEDIA = {
  mediaStatus: 'rendered',
  remoteKey: 'reel.mp4',
  videoUrl: '/sample-take.mp4',
} as const;

export function createTakeRoutes({ takes, emitChange }: FakeState): FakeRoute[] {
  function updateTake(id: string | undefined, changes: Partial<Take>): Take {
    const take = takes.get(id ?? '');
    if (!take) throw new FakeError(404, 'not_found');
    return Object.assign(take, changes);
  }

  return [
    createRoute<Take, TakeCreationRequest>('POST', '/takes', ({ body }) => {
      const take = takes.get(body.id) ?? createTake(body);
      takes.set(take.id, take);
      emitChange('takes');
      return take;
    }),
    createRoute<DeletedTakes>('GET', '/deleted-takes', () => ({ ids: [] })),
    createRoute<Take>('GET', '/takes/:id', ({ params }) => updateTake(params.id, {})),
    createRoute<Take, PatchedTakeEditRequest>('PATCH', '/takes/:id', ({ params, body }) =>
      updateTake(params.id, body),
    ),
    createRoute('DELETE', '/takes/:id', ({ params }) => {
      takes.delete(params.id ?? '');
      emitChange('takes');
    }),
    createRoute<UploadState, UploadStartRequest>('POST', '/takes/:id/upload', ({ params }) => ({
      take: updateTake(params.id, { ...NO_MEDIA, mediaStatus: 'uploading' }),
      target: UPLOAD_TARGET,
    })),
    createRoute('PUT', UPLOAD_TARGET.url, () => undefined),
    createRoute<TakeSummary>('POST', '/takes/:id/upload/complete', ({ params }) => {
      const take = updateTake(params.id, RENDERED_MEDIA);
      emitChange('takes');
      emitChange('posts');
      return take;
    }),
    createRoute('DELETE', '/takes/:id/media', ({ params }) => void updateTake(params.id, NO_MEDIA)),
  ];
}

function createTake(request: TakeCreationRequest): Take {
  const edit = {
    transcript: [],
    cuts: [],
    captionsOn: true,
    captionStyle: 'bold',
    coverTimeMs: 0,
  } satisfies Partial<Take>;
  return { ...request, ...edit, ...NO_MEDIA, status: 'recorded' };
}
