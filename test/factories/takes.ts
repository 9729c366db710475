import type { Word } from '@/api/generated/types.gen';
import { getAccountDirectory } from '@/features/session/account-directory';
import {
  createRecord,
  serializeRecord,
  type LocalTake,
  type TakeRecord,
} from '@/features/takes/take-record';
import { FAKE_SESSION } from '@dev/fake-server/fake-state';

import type { TestDevice } from '../create-test-device';
import { createFakeVideo } from '../fakes/video-editor';

export const TAKE_ID = '00000000-0000-4000-8000-0000000000a1';

/** Returns consecutive words of 400 ms each. "um" and "uh" are fillers. */
export function createWords(text: string, startMs = 0): Word[] {
  return text.split(' ').map((word, index) => ({
    text: word,
    startMs: startMs + index * 400,
    endMs: startMs + (index + 1) * 400,
    filler: /^u[mh],?$/i.test(word),
  }));
}

/** Returns a transcribed 10 s take of the fake session's account. */
export function createLocalTake(overrides: Partial<TakeRecord & { id: string }> = {}): LocalTake {
  const id = overrides.id ?? TAKE_ID;
  const directory = `${getAccountDirectory(FAKE_SESSION.userId)}/takes/${id}`;
  return {
    ...createRecord({
      promptId: null,
      question: 'Is it too late to start investing at 35?',
      createdAt: '2027-01-10T09:00:00.000Z',
      durationMs: 10_000,
      captionStyle: 'bold',
    }),
    status: 'ready',
    words: createWords('It is never too late to start.'),
    id,
    directory,
    videoPath: `${directory}/original.mp4`,
    ...overrides,
  };
}

/** Puts a take on the device and its server. Call it before `renderApp`. */
export function storeTake(
  { services, server }: TestDevice,
  overrides?: Parameters<typeof createLocalTake>[0],
): LocalTake {
  const take = createLocalTake(overrides);
  services.fileStore.files.set(take.videoPath, createFakeVideo(take.durationMs));
  services.fileStore.files.set(`${take.directory}/take.json`, serializeRecord(take));
  const { id, promptId, question, createdAt, status, captionsOn, captionStyle, coverTimeMs } = take;
  server.state.takes.set(id, {
    ...{ id, promptId, question, createdAt, status, captionsOn, captionStyle, coverTimeMs },
    durationSec: take.durationMs / 1000,
    transcript: take.words,
    cuts: [],
    mediaStatus: 'none',
    mediaError: '',
    remoteKey: null,
    coverUrl: null,
    videoUrl: null,
  });
  return take;
}
