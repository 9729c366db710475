import { focusManager, onlineManager, QueryObserver } from '@tanstack/react-query';

import { openAccountClient } from '@/api/account-client';
import type { UploadStartRequest } from '@/api/generated/types.gen';
import { TakeStore } from '@/features/takes/take-store';
import { createRoute, FakeError } from '@dev/fake-server/fake-route';
import { FAKE_SESSION } from '@dev/fake-server/fake-state';
import { createTestDevice, type TestDevice } from '@test/create-test-device';
import { createWords, storeTake, TAKE_ID } from '@test/factories/takes';

import { TakeExporter } from './take-exporter';
import { UploadQueue } from './upload-queue';

const TAKE_WITH_CUT = { words: createWords('It is um never too late.'), autoEditOn: true };
const UPLOAD_PATH = `/takes/${TAKE_ID}/upload`;

let device: TestDevice;
let closeApp: () => void;

async function openApp() {
  const { services } = device;
  const { userId } = FAKE_SESSION;
  const controller = new AbortController();
  const client = await openAccountClient({
    ...FAKE_SESSION,
    transport: services.transport,
    signal: controller.signal,
    onSessionEnd: jest.fn(),
  });
  client.queryClient.mount();
  const takeStore = new TakeStore({ userId, services, writeQueue: client.writeQueue });
  takeStore.open();
  const queue = new UploadQueue({
    userId,
    client,
    services,
    takeStore,
    exporter: new TakeExporter(services),
  });
  queue.open();
  closeApp = () => {
    queue.close();
    takeStore.close();
    client.queryClient.unmount();
    controller.abort();
  };
  await runTimers();

  async function enqueue() {
    await queue.enqueue(TAKE_ID);
    await runTimers();
  }
  return { client, queue, takeStore, enqueue, getJob: () => queue.state.getState()[TAKE_ID] };
}

function restartApp() {
  closeApp();
  return openApp();
}

function runTimers() {
  return jest.advanceTimersByTimeAsync(10_000);
}

async function setOnline(isOnline: boolean) {
  device.server.setOnline(isOnline);
  onlineManager.setOnline(isOnline);
  await runTimers();
}

function getMediaStatus() {
  return device.server.state.takes.get(TAKE_ID)?.mediaStatus;
}

function getUploadRequests() {
  return device.server.requests
    .filter(({ path }) => path === UPLOAD_PATH)
    .map(({ body }) => body as UploadStartRequest);
}

function countMediaDeletions() {
  return device.server.requests.filter(({ path }) => path.endsWith('/media')).length;
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  device = createTestDevice();
  storeTake(device, TAKE_WITH_CUT);
});

afterEach(() => closeApp());

describe('export', () => {
  test('a take with cuts is uploaded as its cut file', async () => {
    const app = await openApp();

    await app.enqueue();

    expect(device.services.uploader.uploadFile.mock.lastCall?.[0].fileUri).toMatch(
      /cut\/Daytake\.mp4$/,
    );
    expect([getMediaStatus(), app.getJob()]).toEqual(['rendered', undefined]);
  });

  test('a take without cuts is uploaded as recorded', async () => {
    storeTake(device);

    await (await openApp()).enqueue();

    expect(device.services.uploader.uploadFile.mock.lastCall?.[0].fileUri).toMatch(
      /original\.mp4$/,
    );
  });

  test('unchanged cuts are not exported again, even after a restart', async () => {
    const mergeVideos = jest.spyOn(device.services.videoEditor, 'mergeVideos');
    await (await openApp()).enqueue();

    await (await restartApp()).enqueue();

    expect(mergeVideos).toHaveBeenCalledTimes(1);
    expect(getUploadRequests()[1]).toEqual(getUploadRequests()[0]);
  });

  test('changed cuts are exported again', async () => {
    const app = await openApp();
    await app.enqueue();

    app.takeStore.editTake(TAKE_ID, { words: createWords('It is never um too late.') });
    await app.enqueue();

    expect(new Set(getUploadRequests().map(({ exportId }) => exportId)).size).toBe(2);
  });

  test('an export that fails in the background starts again in the foreground', async () => {
    jest.spyOn(device.services.videoEditor, 'trimVideo').mockImplementationOnce(async () => {
      focusManager.setFocused(false);
      throw new Error('The encoder session was invalidated.');
    });
    await (await openApp()).enqueue();

    focusManager.setFocused(true);
    await runTimers();

    expect(getMediaStatus()).toBe('rendered');
  });

  test('a full disk fails the job with a reason', async () => {
    device.services.fileStore.getFreeBytes = async () => 0;
    const app = await openApp();

    await app.enqueue();

    expect(app.getJob()).toMatchObject({ errorMessage: expect.stringContaining('enough space') });
  });

  test('a take that awaits its transcript is uploaded with captions once it arrives', async () => {
    storeTake(device, { status: 'processing', words: [] });
    const app = await openApp();
    await app.enqueue();
    expect(app.getJob()?.stage).toBe('transcribing');

    app.takeStore.applyTranscription(TAKE_ID, {
      status: 'ready',
      words: createWords('Hello.'),
      silences: [],
      levels: [],
    });
    await runTimers();

    expect(getUploadRequests()).toMatchObject([
      { captionPages: [{ lines: [[{ text: 'HELLO.' }]] }] },
    ]);
  });

  test('a take whose awaited transcription fails is not uploaded without captions', async () => {
    storeTake(device, { status: 'processing', words: [] });
    const app = await openApp();
    await app.enqueue();

    app.takeStore.setStatus(TAKE_ID, 'failed');
    await runTimers();

    expect(app.getJob()).toMatchObject({ errorMessage: expect.stringContaining('transcribe') });
  });

  test('Retry uploads a take whose transcription failed', async () => {
    storeTake(device, { status: 'failed', words: [] });

    await (await openApp()).enqueue();

    expect(getUploadRequests()).toMatchObject([{ captionPages: [] }]);
  });
});

describe('connection', () => {
  test('an offline job waits, survives a restart, and is sent once on reconnect', async () => {
    await setOnline(false);
    await (await openApp()).enqueue();
    const app = await restartApp();
    expect(app.getJob()?.stage).toBe('waitingForConnection');

    await setOnline(true);

    expect(device.services.uploader.uploadFile).toHaveBeenCalledTimes(1);
    expect(getMediaStatus()).toBe('rendered');
  });

  test('a connection lost during the transfer resumes the job on reconnect', async () => {
    device.services.uploader.uploadFile.mockImplementationOnce(async () => {
      onlineManager.setOnline(false);
      throw new Error('The connection was lost.');
    });
    const app = await openApp();
    await app.enqueue();
    expect(app.getJob()?.stage).toBe('waitingForConnection');

    await setOnline(true);

    expect(getMediaStatus()).toBe('rendered');
  });

  test('a lost completion response causes no second transfer', async () => {
    device.server.override(
      createRoute('POST', `${UPLOAD_PATH}/complete`, () => {
        device.server.override(createRoute('POST', UPLOAD_PATH, () => ({ target: null })));
        throw new FakeError(0, 'network');
      }),
    );
    const app = await openApp();

    await app.enqueue();

    expect(device.services.uploader.uploadFile).toHaveBeenCalledTimes(1);
    expect(app.getJob()).toBeUndefined();
  });
});

describe('a refused request', () => {
  /** Refuses the request for an upload target until the returned function is called. */
  function refuseUpload(error: FakeError) {
    device.server.override(createRoute('POST', UPLOAD_PATH, () => Promise.reject(error)));
    const target = { url: '/storage/upload', contentType: 'video/mp4' };
    return () => device.server.override(createRoute('POST', UPLOAD_PATH, () => ({ target })));
  }

  test('an upload refused for lack of a plan resumes after the purchase', async () => {
    const acceptUpload = refuseUpload(new FakeError(403, 'subscription_required'));
    const app = await openApp();
    await app.enqueue();
    expect(app.getJob()?.stage).toBe('waitingForPlan');

    acceptUpload();
    app.client.planRefusals.retryAll();
    await runTimers();

    expect(getMediaStatus()).toBe('rendered');
  });

  test('an upload that got 401 resumes after the next sign-in', async () => {
    const acceptUpload = refuseUpload(new FakeError(401, 'authentication_failed'));
    await (await openApp()).enqueue();

    acceptUpload();
    await restartApp();

    expect(getMediaStatus()).toBe('rendered');
  });

  test('an upload outlasts an outage of the database', async () => {
    const acceptUpload = refuseUpload(new FakeError(503, 'unavailable'));
    await (await openApp()).enqueue();
    await jest.advanceTimersByTimeAsync(600_000);

    acceptUpload();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(getMediaStatus()).toBe('rendered');
  });
});

describe('failure', () => {
  test('three failed transfers fail the job, which stays failed after a restart', async () => {
    device.services.uploader.uploadFile.mockResolvedValue(500);
    await (await openApp()).enqueue();

    const app = await restartApp();

    expect(device.services.uploader.uploadFile).toHaveBeenCalledTimes(3);
    expect(app.getJob()).toMatchObject({ errorMessage: 'The upload didn’t finish.' });
  });

  test('a failed job can be retried', async () => {
    device.services.uploader.uploadFile.mockResolvedValue(500);
    const app = await openApp();
    await app.enqueue();

    device.services.uploader.uploadFile.mockResolvedValue(200);
    await app.enqueue();

    expect(getMediaStatus()).toBe('rendered');
  });

  test('a refusal is shown in the server’s words and not repeated', async () => {
    device.server.override(
      createRoute('POST', UPLOAD_PATH, () => {
        throw new FakeError(413, 'video_too_large', 'This video is too large.');
      }),
    );
    const app = await openApp();

    await app.enqueue();

    expect(app.getJob()).toMatchObject({ errorMessage: 'This video is too large.' });
    expect(getUploadRequests()).toHaveLength(1);
  });
});

describe('changes', () => {
  test('queueing a running job again does not restart its transfer', async () => {
    device.services.uploader.uploadFile.mockReturnValue(new Promise(() => undefined));
    const app = await openApp();

    await app.enqueue();
    await app.enqueue();

    expect(device.services.uploader.uploadFile).toHaveBeenCalledTimes(1);
  });

  test('the video of an earlier edit is removed from the server first', async () => {
    const app = await openApp();
    await app.enqueue();

    app.takeStore.editTake(TAKE_ID, { captionStyle: 'boxed' });
    await app.enqueue();

    expect([countMediaDeletions(), getMediaStatus()]).toEqual([1, 'rendered']);
  });

  test('the video of an unchanged edit stays on the server', async () => {
    const app = await openApp();

    await app.enqueue();
    await app.enqueue();

    expect(countMediaDeletions()).toBe(0);
  });

  test('deleting the take stops its transfer and removes its job', async () => {
    device.services.uploader.uploadFile.mockReturnValue(new Promise(() => undefined));
    const app = await openApp();
    await app.enqueue();

    await app.takeStore.deleteTake(TAKE_ID);
    await runTimers();

    expect(device.services.uploader.uploadFile.mock.lastCall?.[0].signal.aborted).toBe(true);
    expect(app.getJob()).toBeUndefined();
  });
});

test('a job lasts until the Queue has been fetched again', async () => {
  const { client, enqueue, getJob } = await openApp();
  const unansweredQuery = new QueryObserver(client.queryClient, {
    queryKey: ['takes', 'queue'],
    queryFn: () => new Promise<never>(() => undefined),
  });
  const unsubscribe = unansweredQuery.subscribe(jest.fn());

  await enqueue();

  expect(getJob()?.stage).toBe('verifying');
  unsubscribe();
});
