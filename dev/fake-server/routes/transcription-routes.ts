import type { Take, Transcription } from '@/api/generated/types.gen';

import { createRoute, FakeError, type FakeRoute } from '../fake-route';
import type { FakeState } from '../fake-state';
import { SAMPLE_TRANSCRIPTION } from '../sample-transcription';

export function createTranscriptionRoutes({ takes }: FakeState): FakeRoute[] {
  function getTake(id = ''): Take {
    const take = takes.get(id);
    if (!take) throw new FakeError(404, 'not_found');
    return take;
  }

  return [
    createRoute<Transcription, FormData>('POST', '/takes/:id/transcribe', ({ params }) => {
      getTake(params.id).status = 'ready';
      return SAMPLE_TRANSCRIPTION;
    }),
    createRoute<Transcription>('GET', '/takes/:id/transcript', ({ params }) => {
      const { status } = getTake(params.id);
      return status === 'ready'
        ? SAMPLE_TRANSCRIPTION
        : { status, words: [], silences: [], levels: [] };
    }),
  ];
}
