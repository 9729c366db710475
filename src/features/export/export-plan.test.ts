import { createLocalTake, createWords } from '@test/factories/takes';

import { createExportPlan, createUploadRequest } from './export-plan';

/** Auto-edit keeps 125 ms on each side of a silence, so this one is cut from 1000 to 3000 ms. */
const TAKE_WITH_PAUSE = {
  words: [...createWords('Wait.', 400), ...createWords('Now.', 3200)],
  silences: [{ startMs: 875, endMs: 3125 }],
  autoEditOn: true,
};

function createRequest(
  overrides: Parameters<typeof createLocalTake>[0],
  segmentDurationsMs: number[] = [],
) {
  const file = { exportId: 'id', path: 'cut.mp4', sizeBytes: 1, segmentDurationsMs };
  return createUploadRequest(createExportPlan(createLocalTake(overrides)), file);
}

function getStartTimes(request: ReturnType<typeof createRequest>): number[] {
  return request.captionPages.flatMap(({ lines }) => lines.flat().map(({ startMs }) => startMs));
}

test('a word after a cut is highlighted earlier by the length of the cut', () => {
  expect(getStartTimes(createRequest(TAKE_WITH_PAUSE))).toEqual([400, 1200]);
});

test('words keep their times with Auto-edit off', () => {
  expect(getStartTimes(createRequest({ ...TAKE_WITH_PAUSE, autoEditOn: false }))).toEqual([
    400, 3200,
  ]);
});

test('a segment that came out longer delays the words after it', () => {
  expect(getStartTimes(createRequest(TAKE_WITH_PAUSE, [1035, 7000]))).toEqual([400, 1235]);
});

test('no pages are sent with captions off', () => {
  expect(createRequest({ captionsOn: false }).captionPages).toEqual([]);
});

test('the cover time is mapped through the cuts', () => {
  const request = createRequest({
    durationMs: 60_000,
    coverTimeMs: 50_000,
    words: [...createWords('Wait.', 400), ...createWords('Now.', 16_200)],
    silences: [{ startMs: 875, endMs: 16_125 }],
    autoEditOn: true,
  });

  expect(request.coverTimeMs).toBe(35_000);
});

test('a cover inside a cut moves to the next retained frame', () => {
  expect(createRequest({ ...TAKE_WITH_PAUSE, coverTimeMs: 2000 }).coverTimeMs).toBe(1000);
});
