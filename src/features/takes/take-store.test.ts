import type { Write } from '@/api/write-queue';
import { FAKE_SESSION } from '@dev/fake-server/fake-state';
import { createTestDevice, type TestDevice } from '@test/create-test-device';
import { createWords, storeTake, TAKE_ID } from '@test/factories/takes';
import { createFakeVideo } from '@test/fakes/video-editor';

import { BATCH_SIZE } from './take-loader';
import { SYNC_DELAY_MS, TakeStore } from './take-store';

let device: TestDevice;
let files: Map<string, string>;
/** Writes stay pending, as they do offline, until a test empties the array. */
let pendingWrites: Write[];

beforeEach(() => {
  jest.useFakeTimers();
  device = createTestDevice();
  files = device.services.fileStore.files;
  pendingWrites = [];
});

afterEach(() => jest.clearAllTimers());

function createStore(userId = FAKE_SESSION.userId): TakeStore {
  const writeQueue = {
    enqueue: (write: Write) => void pendingWrites.push(write),
    getPending: () => pendingWrites,
  };
  return new TakeStore({ userId, services: device.services, writeQueue });
}

async function openStore(userId?: string): Promise<TakeStore> {
  await jest.advanceTimersByTimeAsync(0);
  const store = createStore(userId);
  store.open();
  await jest.advanceTimersByTimeAsync(0);
  return store;
}

function recordTake(store: TakeStore, recordingUri = createFakeVideo(12_000)) {
  return store.createTake({ recordingUri, extension: 'mov', promptId: null, question: 'Why?' });
}

describe('a new take', () => {
  it('is there after a restart', async () => {
    const { id } = await recordTake(await openStore());
    expect((await openStore()).getTake(id)).toMatchObject({ question: 'Why?', durationMs: 12_000 });
  });

  it('is queued for the server once', async () => {
    const { id } = await recordTake(await openStore());
    await openStore();
    expect(pendingWrites).toMatchObject([
      { method: 'POST', url: '/takes', body: { id, durationSec: 12 } },
    ]);
  });

  it.each([
    ['tooShort', createFakeVideo(2999)],
    ['unplayable', 'noise'],
  ])('is refused as %s and leaves nothing behind', async (reason, recordingUri) => {
    await expect(recordTake(await openStore(), recordingUri)).rejects.toMatchObject({ reason });
    expect([...files.keys(), ...pendingWrites]).toEqual([]);
  });

  it('starts with the caption style and the Auto-edit choice of the last edit', async () => {
    storeTake(device);
    const store = await openStore();
    store.editTake(TAKE_ID, { captionStyle: 'boxed' });
    store.editTake(TAKE_ID, { autoEditOn: true });
    expect(await recordTake(await openStore())).toMatchObject({
      captionStyle: 'boxed',
      autoEditOn: true,
    });
  });

  it('is hidden from another account', async () => {
    await recordTake(await openStore());
    expect((await openStore('another-user')).state.getState().takes.size).toBe(0);
  });
});

describe('stored records', () => {
  it('opens version 1', async () => {
    const { directory } = storeTake(device);
    const text = `{"version":1,"promptId":null,"question":"Why?","createdAt":"2027-01-10T09:00:00.000Z",
      "durationMs":10000,"status":"ready","words":[{"text":"Hi","startMs":0,"endMs":400,"filler":false}],
      "silences":[{"startMs":400,"endMs":10000}],"levels":[80],"autoEditOn":true,"captionsOn":false,
      "restoredCuts":[{"startMs":3000,"endMs":10000}],"captionStyle":"clean","coverTimeMs":200,
      "coverImageTimeMs":200,"hasUnsentEdits":false}`;
    files.set(`${directory}/take.json`, text);
    expect((await openStore()).getTake(TAKE_ID)).toMatchObject(JSON.parse(text));
  });

  it.each(['{"version":1,"que', '{"version":99}', ''])(
    'keeps the video of the record %j',
    async (text) => {
      const { directory, videoPath } = storeTake(device);
      files.set(`${directory}/take.json`, text);
      expect((await openStore()).getTake(TAKE_ID)).toMatchObject({
        videoPath,
        durationMs: 10_000,
        status: 'recorded',
      });
    },
  );

  it('keeps a copy of a record that it cannot read', async () => {
    const { directory } = storeTake(device);
    files.set(`${directory}/take.json`, '{"version":99}');
    await openStore();
    expect(files.get(`${directory}/take.unreadable.json`)).toBe('{"version":99}');
  });

  it('opens the other takes if one has neither a record nor a playable video', async () => {
    const { directory } = storeTake(device);
    files.set(`${directory}-damaged/original.mov`, 'noise');
    expect([...(await openStore()).state.getState().takes.keys()]).toEqual([TAKE_ID]);
  });
});

describe('edits', () => {
  let store: TakeStore;

  beforeEach(async () => {
    storeTake(device);
    store = await openStore();
  });

  it('are on disk without a save', async () => {
    store.editTake(TAKE_ID, { captionsOn: false });
    expect((await openStore()).getTake(TAKE_ID)?.captionsOn).toBe(false);
  });

  it('reach the server as one write', async () => {
    for (const coverTimeMs of [100, 200, 300]) store.editTake(TAKE_ID, { coverTimeMs });
    await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS);
    expect(pendingWrites).toMatchObject([{ method: 'PATCH', body: { coverTimeMs: 300 } }]);
  });

  it('wait while an earlier edit is pending, and then send the latest', async () => {
    for (const coverTimeMs of [100, 200, 300]) {
      store.editTake(TAKE_ID, { coverTimeMs });
      await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS);
    }
    expect(pendingWrites.splice(0)).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS);
    expect(pendingWrites).toMatchObject([{ body: { coverTimeMs: 300 } }]);
  });

  it('are sent after a restart that came first', async () => {
    store.editTake(TAKE_ID, { captionStyle: 'clean' });
    await jest.advanceTimersByTimeAsync(1);
    store.close();
    await openStore();
    await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS);
    expect(pendingWrites).toMatchObject([{ method: 'PATCH', body: { captionStyle: 'clean' } }]);
  });

  it('replace the cover image', async () => {
    store.editTake(TAKE_ID, { coverTimeMs: 4000 });
    await jest.advanceTimersByTimeAsync(0);
    expect([...files.values()].filter((content) => content.startsWith('frame:'))).toEqual([
      'frame:4000',
    ]);
  });

  it('are not replaced by a repeated transcript', () => {
    const words = createWords('Fixed');
    store.editTake(TAKE_ID, { words });
    store.applyTranscription(TAKE_ID, { status: 'ready', words: [], silences: [], levels: [] });
    expect(store.getTake(TAKE_ID)?.words).toEqual(words);
  });

  it('leave no file and no write after the take is deleted', async () => {
    store.editTake(TAKE_ID, { coverTimeMs: 4000 });
    await store.deleteTake(TAKE_ID);
    await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS);
    expect([...files.keys()]).toEqual([]);
    expect(pendingWrites).toMatchObject([{ method: 'DELETE', url: `/takes/${TAKE_ID}` }]);
  });
});

describe('while many takes are being read', () => {
  let store: TakeStore;

  beforeEach(() => {
    storeTake(device);
    const takeFiles = [...files];
    for (let index = 0; index < BATCH_SIZE; index += 1) {
      for (const [path, text] of takeFiles) files.set(path.replace(TAKE_ID, `take-${index}`), text);
    }
    store = createStore();
    store.open();
  });

  it('one take can be loaded first', async () => {
    await store.loadTake(TAKE_ID);
    expect(store.state.getState().isLoaded).toBe(false);
    expect(store.getTake(TAKE_ID)).toBeDefined();
  });

  it('an edit is kept', async () => {
    await store.loadTake(TAKE_ID);
    store.editTake(TAKE_ID, { captionStyle: 'boxed' });
    await jest.advanceTimersByTimeAsync(10);
    expect(store.getTake(TAKE_ID)?.captionStyle).toBe('boxed');
  });

  it('a deleted take does not return', async () => {
    await store.loadTake(TAKE_ID);
    await store.deleteTake(TAKE_ID);
    await jest.advanceTimersByTimeAsync(10);
    expect(store.state.getState().takes.size).toBe(BATCH_SIZE);
  });

  it('a recording is saved at once', async () => {
    await recordTake(store);
    expect(store.state.getState()).toMatchObject({ isLoaded: false, takes: { size: 1 } });
  });
});
