import type { TakeFiles } from './take-files';
import type { LocalTake } from './take-record';

/** Touches and frames are handled between two batches. */
export const BATCH_SIZE = 10;

interface TakeLoaderOptions {
  files: Pick<TakeFiles, 'listIds' | 'readTake'>;
  onLoad(takes: LocalTake[]): void;
  onError(error: unknown): undefined;
}

/** Passes each stored take to `onLoad` at most once, so a slow read never replaces a later edit. */
export class TakeLoader {
  private readonly excludedIds = new Set<string>();
  private storedIds: Promise<string[]> | undefined;

  constructor(private readonly options: TakeLoaderOptions) {}

  /** Takes seconds for 1,000 takes. A screen that needs one of them calls `loadTake`. */
  async loadAllTakes(): Promise<void> {
    const ids = await this.listIds();
    const takes: LocalTake[] = [];
    for (let index = 0; index < ids.length; index += BATCH_SIZE) {
      if (index > 0) await new Promise((resolve) => setTimeout(resolve, 0));
      takes.push(...(await this.readTakes(ids.slice(index, index + BATCH_SIZE))));
    }
    this.reportTakes(takes);
  }

  async loadTake(id: string): Promise<void> {
    if (this.excludedIds.has(id) || !(await this.listIds()).includes(id)) return;
    this.reportTakes(await this.readTakes([id]));
  }

  /** Call it for a take that is being created or deleted. */
  excludeTake(id: string): void {
    this.excludedIds.add(id);
  }

  private listIds(): Promise<string[]> {
    return (this.storedIds ??= this.options.files.listIds());
  }

  private async readTakes(ids: string[]): Promise<LocalTake[]> {
    const { files, onError } = this.options;
    const results = await Promise.all(ids.map((id) => files.readTake(id).catch(onError)));
    return results.flatMap((take) => take ?? []);
  }

  private reportTakes(takes: LocalTake[]): void {
    const newTakes = takes.filter(({ id }) => !this.excludedIds.has(id));
    newTakes.forEach(({ id }) => this.excludeTake(id));
    if (newTakes.length > 0) this.options.onLoad(newTakes);
  }
}
