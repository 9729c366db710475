import { createFakeFileStore } from '@test/fakes/file-store';
import { createFakeVideo, createFakeVideoEditor } from '@test/fakes/video-editor';

import { exportRanges, MAX_MERGE_INPUT_COUNT } from './export-ranges';

function setUpExport(rangeCount: number) {
  const fileStore = createFakeFileStore();
  const videoEditor = createFakeVideoEditor(fileStore);
  const controller = new AbortController();
  const onProgress = jest.fn();
  const ranges = Array.from({ length: rangeCount }, (_, index) => ({
    startMs: index * 2000,
    endMs: index * 2000 + 1000,
  }));
  const runExport = () =>
    exportRanges({
      videoEditor,
      fileStore,
      ranges,
      onProgress,
      signal: controller.signal,
      sourcePath: 'take.mov',
      outputPath: 'cut.mp4',
      temporaryDirectory: 'segments',
    });
  return { files: fileStore.files, videoEditor, controller, onProgress, runExport };
}

test.each([1, 2, 8, 9, 61, 65])(
  '%i ranges leave one file with their total duration',
  async (rangeCount) => {
    const { files, runExport } = setUpExport(rangeCount);

    await runExport();

    expect([...files]).toEqual([['cut.mp4', createFakeVideo(rangeCount * 1000)]]);
  },
);

test.each([9, 65])('%i ranges are merged between two and eight at a time', async (rangeCount) => {
  const { videoEditor, runExport } = setUpExport(rangeCount);
  const mergeVideos = jest.spyOn(videoEditor, 'mergeVideos');

  await runExport();

  const inputCounts = mergeVideos.mock.calls.map(([{ sourcePaths }]) => sourcePaths.length);
  expect(Math.min(...inputCounts)).toBeGreaterThanOrEqual(2);
  expect(Math.max(...inputCounts)).toBeLessThanOrEqual(MAX_MERGE_INPUT_COUNT);
});

test('durations are those that the editor produced, not those requested', async () => {
  const { videoEditor, runExport } = setUpExport(61);
  const { trimVideo } = videoEditor;
  const extraDurationsMs = Array.from({ length: 61 }, (_, index) => 10 + ((index * 7) % 26));
  videoEditor.trimVideo = (options) =>
    trimVideo({ ...options, endMs: options.endMs + extraDurationsMs[options.startMs / 2000]! });

  expect(await runExport()).toEqual(extraDurationsMs.map((extraMs) => 1000 + extraMs));
});

test('padding that a merge adds is shared among its inputs', async () => {
  const { files, videoEditor, runExport } = setUpExport(3);
  videoEditor.mergeVideos = async ({ outputPath }) =>
    void files.set(outputPath, createFakeVideo(3060));

  expect(await runExport()).toEqual([1020, 1020, 1020]);
});

test('progress names each step', async () => {
  const { onProgress, runExport } = setUpExport(2);

  await runExport();

  expect(onProgress.mock.calls.flat()).toEqual([
    { stage: 'cutting', step: 1, stepCount: 2, progress: 0 },
    { stage: 'cutting', step: 2, stepCount: 2, progress: 0.25 },
    { stage: 'joining', step: 1, stepCount: 1, progress: 0.5 },
  ]);
});

test('a failed export leaves no segments', async () => {
  const { files, videoEditor, runExport } = setUpExport(3);
  videoEditor.mergeVideos = () => Promise.reject(new Error('Encoder failed.'));

  await expect(runExport()).rejects.toThrow('Encoder failed.');

  expect(files.size).toBe(0);
});

test('an aborted export stops after the current step', async () => {
  const { controller, onProgress, runExport } = setUpExport(3);
  onProgress.mockImplementation(() => controller.abort());

  await expect(runExport()).rejects.toThrow('aborted');

  expect(onProgress).toHaveBeenCalledTimes(1);
});
