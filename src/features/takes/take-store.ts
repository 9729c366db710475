import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';

import type { Transcription } from '@/api/generated/types.gen';
import type { WriteQueue } from '@/api/write-queue';
import type { Services } from '@/services/services';

import { getCoverTimeMs } from './take-cuts';
import { readTakeDefaults, updateTakeDefaults } from './take-defaults';
import { TakeFiles, type Recording } from './take-files';
import { TakeLoader } from './take-loader';
import type { LocalTake, TakeEdit, TakeRecord } from './take-record';
import {
  createCreationWrite,
  createDeletionWrite,
  createEditWrite,
  isCreationWrite,
  isEditWrite,
} from './take-writes';

/** Edits are sent once the creator has made none for this long. */
export const SYNC_DELAY_MS = 2000;

export interface TakesState {
  isLoaded: boolean;
  takes: ReadonlyMap<string, LocalTake>;
  /** Takes whose latest change could not be written, such as on a full disk. */
  unsavedIds: readonly string[];
}

interface TakeStoreOptions {
  userId: string;
  services: Pick<Services, 'fileStore' | 'videoEditor' | 'crashReporter'>;
  writeQueue: Pick<WriteQueue, 'enqueue' | 'getPending'>;
}

/** One account's local takes. A change shows at once, then reaches the disk, then the server. */
export class TakeStore {
  readonly state = createStore<TakesState>(() => ({
    isLoaded: false,
    takes: new Map(),
    unsavedIds: [],
  }));

  private readonly files: TakeFiles;
  private readonly syncTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private loader: TakeLoader;
  private previousFileOperation: Promise<void> = Promise.resolve();
  private previousCoverUpdate: Promise<void> = Promise.resolve();

  constructor(private readonly options: TakeStoreOptions) {
    this.files = new TakeFiles(options.services, options.userId);
    this.loader = this.createLoader();
  }

  /** Reads the takes, and resumes what the last run left unfinished. */
  open(): void {
    void this.loader
      .loadAllTakes()
      .catch(this.reportError)
      .then(() => this.state.setState({ isLoaded: true }));
  }

  /** Forgets every take, so that work which ends after sign-out changes nothing. */
  close(): void {
    this.loader = this.createLoader();
    this.syncTimers.forEach((timer) => clearTimeout(timer));
    this.state.setState({ takes: new Map(), isLoaded: false });
  }

  /** Reads one take ahead of the others. Does nothing if it is loaded, or not on this phone. */
  loadTake(id: string): Promise<void> {
    return this.loader.loadTake(id).catch(this.reportError);
  }

  getTake(id: string): LocalTake | undefined {
    return this.state.getState().takes.get(id);
  }

  /** Rejects with `RecordingError` if the recording is unplayable or under 3 s. */
  async createTake({
    promptId,
    question,
    ...recording
  }: Recording & Pick<TakeRecord, 'promptId' | 'question'>): Promise<LocalTake> {
    const id = randomUUID();
    this.loader.excludeTake(id);
    const fields = { ...(await readTakeDefaults(this.options.userId)), promptId, question };
    const take = await this.files.importRecording(id, recording, fields);
    this.sendCreation(take);
    this.setTake(take);
    await this.saveTake(take.id);
    this.updateCover(take.id);
    return take;
  }

  editTake(id: string, changes: Partial<TakeEdit>): void {
    this.updateTake(id, { ...changes, hasUnsentEdits: true });
    this.updateCover(id);
    this.scheduleSync(id);
    void this.runFileOperation(() => updateTakeDefaults(this.options.userId, changes));
  }

  /** Stores the server's result. A take that has its words keeps them, with the creator's fixes. */
  applyTranscription(id: string, { words, silences, levels }: Transcription): void {
    if (this.getTake(id)?.status === 'ready') return;
    this.updateTake(id, { status: 'ready', silences, levels, words, hasUnsentEdits: true });
    this.updateCover(id);
    this.scheduleSync(id);
  }

  setStatus(id: string, status: 'processing' | 'failed'): void {
    const currentStatus = this.getTake(id)?.status;
    if (currentStatus !== 'ready' && currentStatus !== status) this.updateTake(id, { status });
  }

  retryTranscription(id: string): void {
    const take = this.getTake(id);
    if (!take || take.status === 'ready') return;
    this.sendCreation(take);
    this.updateTake(id, { status: 'recorded' });
  }

  /** Queues the take and its edits now. A later request of `useApi` finds them on the server. */
  sendTake(id: string): void {
    const take = this.getTake(id);
    if (!take) return;
    this.sendCreation(take);
    if (take.hasUnsentEdits) this.sendEdits(take);
  }

  /** Removes the take from this phone and the server. It need not be a local take. */
  deleteTake(id: string): Promise<void> {
    this.options.writeQueue.enqueue(createDeletionWrite(id));
    this.loader.excludeTake(id);
    const takes = new Map(this.state.getState().takes);
    takes.delete(id);
    this.state.setState({ takes });
    return this.runFileOperation(() => this.files.removeTake(id));
  }

  /** Writes the take's current record. Resolves to whether that succeeded. */
  async saveTake(id: string): Promise<boolean> {
    let isSaved = false;
    await this.runFileOperation(async () => {
      const take = this.getTake(id);
      if (take) await this.files.writeRecord(take);
      isSaved = true;
    });
    const otherIds = this.state.getState().unsavedIds.filter((unsavedId) => unsavedId !== id);
    this.state.setState({ unsavedIds: isSaved ? otherIds : [...otherIds, id] });
    return isSaved;
  }

  /** The reads of a loader that `close` has replaced are ignored. */
  private createLoader(): TakeLoader {
    const loader: TakeLoader = new TakeLoader({
      files: this.files,
      onLoad: (takes) => loader === this.loader && this.addLoadedTakes(takes),
      onError: this.reportError,
    });
    return loader;
  }

  private addLoadedTakes(takes: LocalTake[]): void {
    // Only a transcript proves that the server has the take.
    takes.filter((take) => take.status !== 'ready').forEach((take) => this.sendCreation(take));
    const entries = takes.map((take) => [take.id, take] as const);
    this.state.setState((state) => ({ takes: new Map([...state.takes, ...entries]) }));
    for (const take of takes) {
      if (take.hasUnsentEdits) this.scheduleSync(take.id);
      if (take.hasUnsentEdits || take.coverImageTimeMs === null) this.updateCover(take.id);
    }
  }

  private setTake(take: LocalTake): void {
    this.state.setState(({ takes }) => ({ takes: new Map(takes).set(take.id, take) }));
  }

  private updateTake(id: string, changes: Partial<TakeRecord>): void {
    const take = this.getTake(id);
    if (!take) return;
    this.setTake({ ...take, ...changes });
    void this.saveTake(id);
  }

  /** Extracts the cover image if the cover's frame has changed. A failure keeps the old image. */
  private updateCover(id: string): void {
    const replaceImage = async () => {
      const take = this.getTake(id);
      if (!take) return;
      const timeMs = getCoverTimeMs(take);
      if (timeMs === take.coverImageTimeMs) return;
      await this.files.writeCover(take, timeMs);
      this.updateTake(id, { coverImageTimeMs: timeMs });
      // The new image is the obsolete one if the take was deleted meanwhile.
      const obsoleteTimeMs = this.getTake(id) ? take.coverImageTimeMs : timeMs;
      if (obsoleteTimeMs === null) return;
      await this.runFileOperation(() => this.files.removeCover(take, obsoleteTimeMs));
    };
    this.previousCoverUpdate = this.previousCoverUpdate.then(replaceImage).catch(this.reportError);
  }

  /** Keeps at most one edit of a take in the write queue, however long the phone is offline. */
  private scheduleSync(id: string): void {
    clearTimeout(this.syncTimers.get(id));
    const timer = setTimeout(() => {
      const take = this.getTake(id);
      if (!take?.hasUnsentEdits) return;
      const pendingWrites = this.options.writeQueue.getPending();
      if (pendingWrites.some((write) => isEditWrite(write, id))) this.scheduleSync(id);
      else this.sendEdits(take);
    }, SYNC_DELAY_MS);
    this.syncTimers.set(id, timer);
  }

  private sendCreation(take: LocalTake): void {
    const { writeQueue } = this.options;
    const isPending = writeQueue.getPending().some((write) => isCreationWrite(write, take.id));
    if (!isPending) writeQueue.enqueue(createCreationWrite(take));
  }

  private sendEdits(take: LocalTake): void {
    this.options.writeQueue.enqueue(createEditWrite(take));
    this.updateTake(take.id, { hasUnsentEdits: false });
  }

  /** Runs operations in order, so that an older record never replaces a newer one. */
  private runFileOperation(operation: () => Promise<void>): Promise<void> {
    this.previousFileOperation = this.previousFileOperation.then(operation).catch(this.reportError);
    return this.previousFileOperation;
  }

  private readonly reportError = (error: unknown): undefined => {
    this.options.services.crashReporter.reportError(error);
  };
}
