/**
 * Exports DIRECTORY/take.mp4 to DIRECTORY/cut.mp4 with the app's own code, and prints the caption
 * pages that the app would upload. The render benchmark runs it.
 */
import { execFile } from 'node:child_process';
import { mkdir, readFile, rm } from 'node:fs/promises';
import { promisify } from 'node:util';

import { createExportPlan, createUploadRequest } from '@/features/export/export-plan';
import { exportRanges, type ExportRangesOptions } from '@/features/export/export-ranges';
import { createRecord, type TakeRecord } from '@/features/takes/take-record';

const runCommand = promisify(execFile);

/** The arguments of react-native-video-trim, with libx264 for the phone's hardware encoder. */
const videoEditor: ExportRangesOptions['videoEditor'] = {
  async trimVideo({ sourcePath, outputPath, startMs, endMs }) {
    const input = ['-ss', `${startMs}ms`, '-to', `${endMs}ms`, '-i', sourcePath];
    await runCommand('ffmpeg', [...input, '-c:v', 'libx264', '-c:a', 'copy', outputPath]);
  },
  async mergeVideos({ sourcePaths, outputPath }) {
    const inputs = sourcePaths.flatMap((path) => ['-i', path]);
    const frameRates = sourcePaths.map((_, index) => `[${index}:v]fps=30[v${index}];`).join('');
    const segments = sourcePaths.map((_, index) => `[v${index}][${index}:a]`).join('');
    const graph = `${frameRates}${segments}concat=n=${sourcePaths.length}:v=1:a=1`;
    await runCommand('ffmpeg', [...inputs, '-filter_complex', graph, outputPath]);
  },
  async getDuration(path) {
    const entries = ['-show_entries', 'format=duration', '-of', 'csv=print_section=0'];
    const { stdout } = await runCommand('ffprobe', [...entries, path]);
    return Math.round(Number(stdout) * 1000);
  },
};

async function exportTake(directory: string): Promise<void> {
  const speech: Pick<TakeRecord, 'durationMs' | 'words' | 'silences'> = JSON.parse(
    await readFile(`${directory}/take.json`, 'utf8'),
  );
  const record = createRecord({
    promptId: null,
    question: '',
    createdAt: '',
    durationMs: speech.durationMs,
    captionStyle: 'bold',
  });
  const plan = createExportPlan({
    ...record,
    ...speech,
    autoEditOn: true,
    id: '',
    directory,
    videoPath: `${directory}/take.mp4`,
  });

  const outputPath = `${directory}/cut.mp4`;
  const temporaryDirectory = `${directory}/segments`;
  await mkdir(temporaryDirectory);
  const segmentDurationsMs = await exportRanges({
    videoEditor,
    fileStore: { remove: (path) => rm(path, { recursive: true, force: true }) },
    sourcePath: plan.videoPath,
    ranges: plan.retainedRanges,
    outputPath,
    temporaryDirectory,
    signal: new AbortController().signal,
    onProgress: () => undefined,
  });

  const file = { exportId: '', path: outputPath, sizeBytes: 0, segmentDurationsMs };
  const { captionPages } = createUploadRequest(plan, file);
  console.log(JSON.stringify({ cutCount: plan.retainedRanges.length - 1, captionPages }));
}

void exportTake(process.argv[2] ?? '.');
