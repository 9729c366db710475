import { MIN_OUTPUT_MS } from '@/features/editing/cuts';
import { getAccountDirectory } from '@/features/session/account-directory';
import type { Services } from '@/services/services';

import {
  createRecord,
  parseRecord,
  serializeRecord,
  type LocalTake,
  type TakeRecord,
} from './take-record';

const VIDEO_NAME_PREFIX = 'original.';
const RECORD_NAME = 'take.json';
const UNREADABLE_RECORD_NAME = 'take.unreadable.json';
const COVER_HEIGHT = 640;

export interface Recording {
  recordingUri: string;
  /** Without the dot. */
  extension: string;
}

/** The recording cannot become a take, and was removed. */
export class RecordingError extends Error {
  constructor(readonly reason: 'unplayable' | 'tooShort') {
    super(`The recording was refused with reason ${reason}.`);
    this.name = 'RecordingError';
  }
}

/** Each frame has its own file name, because image caches key on the URI. */
export function getCoverPath({ directory }: LocalTake, timeMs: number): string {
  return `${directory}/cover-${timeMs}.jpg`;
}

/** One account's take directories, each with an original video that is never modified. */
export class TakeFiles {
  private readonly rootDirectory: string;

  constructor(
    private readonly services: Pick<Services, 'fileStore' | 'videoEditor'>,
    userId: string,
  ) {
    this.rootDirectory = `${getAccountDirectory(userId)}/takes`;
  }

  listIds(): Promise<string[]> {
    return this.services.fileStore.listDirectory(this.rootDirectory);
  }

  /** Returns null for a directory without a video. A video without a valid record gets a new one. */
  async readTake(id: string): Promise<LocalTake | null> {
    const { fileStore } = this.services;
    const directory = this.getDirectory(id);
    const fileNames = await fileStore.listDirectory(directory);
    const videoName = fileNames.find((name) => name.startsWith(VIDEO_NAME_PREFIX));
    if (!videoName) return null;

    const location = { id, directory, videoPath: `${directory}/${videoName}` };
    const text = await fileStore.readText(`${directory}/${RECORD_NAME}`);
    const record = parseRecord(text ?? '');
    if (record) return { ...record, ...location };

    if (text) await fileStore.writeText(`${directory}/${UNREADABLE_RECORD_NAME}`, text);
    const recoveredRecord = createRecord({
      createdAt: new Date().toISOString(),
      durationMs: await this.measureDuration(location.videoPath),
    });
    return { ...recoveredRecord, ...location };
  }

  /** Moves the recording into a new directory. Rejects with `RecordingError` if it is unusable. */
  async importRecording(
    id: string,
    { recordingUri, extension }: Recording,
    fields: Partial<TakeRecord>,
  ): Promise<LocalTake> {
    const directory = this.getDirectory(id);
    const videoPath = `${directory}/${VIDEO_NAME_PREFIX}${extension}`;
    await this.services.fileStore.importFile(recordingUri, videoPath);

    const durationMs = await this.measureDuration(videoPath).catch(() => null);
    if (durationMs === null || durationMs < MIN_OUTPUT_MS) {
      await this.removeTake(id);
      throw new RecordingError(durationMs === null ? 'unplayable' : 'tooShort');
    }
    const record = createRecord({ ...fields, durationMs, createdAt: new Date().toISOString() });
    return { ...record, id, directory, videoPath };
  }

  async writeRecord(take: LocalTake): Promise<void> {
    const path = `${take.directory}/${RECORD_NAME}`;
    await this.services.fileStore.writeText(path, serializeRecord(take));
  }

  writeCover(take: LocalTake, timeMs: number): Promise<void> {
    return this.services.videoEditor.getFrame({
      sourcePath: take.videoPath,
      outputPath: getCoverPath(take, timeMs),
      timeMs,
      maxHeight: COVER_HEIGHT,
    });
  }

  removeCover(take: LocalTake, timeMs: number): Promise<void> {
    return this.services.fileStore.remove(getCoverPath(take, timeMs));
  }

  removeTake(id: string): Promise<void> {
    return this.services.fileStore.remove(this.getDirectory(id));
  }

  private getDirectory(id: string): string {
    return `${this.rootDirectory}/${id}`;
  }

  private async measureDuration(videoPath: string): Promise<number> {
    return Math.round(await this.services.videoEditor.getDuration(videoPath));
  }
}
