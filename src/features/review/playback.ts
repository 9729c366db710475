import type { VideoPlayer } from 'expo-video';

import type { Range } from '@/api/generated/types.gen';
import type { PlaybackClock } from '@/features/captions/caption-overlay';
import { clipRanges } from '@/features/editing/ranges';

const TICK_INTERVAL_MS = 33;
/** A timer cannot hit a cut's start exactly, and early is better than late. */
const SKIP_LEAD_MS = 8;
/** A position this far beyond a seek's target is taken to be the one from before the seek. */
const SEEK_WINDOW_MS = 400;
/** A seek takes less time. A longer halt is the system's doing, such as a call. */
const STALL_TIMEOUT_MS = 1500;

type Player = Pick<VideoPlayer, 'play' | 'pause' | 'currentTime' | 'playing'>;

/**
 * Plays a recording without its cuts, by seeking over them. It is the clock of everything that
 * follows playback, and lives outside React so that time passes without a render.
 */
export class Playback implements PlaybackClock {
  private readonly listeners = new Set<() => void>();
  private retainedRanges: readonly Range[] = [];
  /** Replace `retainedRanges` until they have played. */
  private previewRanges: readonly Range[] | null = null;
  private timeMs = 0;
  private isPlaying = false;
  /** Players seek asynchronously, and report their old position meanwhile. */
  private isSeeking = false;
  private seekTargetMs = 0;
  private lastProgressAtMs = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly player: Player) {}

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Returns the position in the recording. */
  readonly getTimeMs = (): number => this.timeMs;

  readonly getIsPlaying = (): boolean => this.isPlaying;

  setRetainedRanges(retainedRanges: readonly Range[]): void {
    this.retainedRanges = retainedRanges;
  }

  play(): void {
    this.previewRanges = null;
    if (!this.findCurrentRange()) this.rewind();
    this.start();
  }

  /** Plays `range` once as it was recorded, including any cuts inside it. */
  previewOriginal(range: Range): void {
    this.startPreview([range]);
  }

  /** Plays `range` once as it will be posted. */
  previewEdited(range: Range): void {
    this.startPreview(clipRanges(this.retainedRanges, range));
  }

  pause(): void {
    if (!this.isPlaying) return;
    this.dispose();
    this.previewRanges = null;
    this.player.pause();
    this.notifyListeners();
  }

  pauseAt(timeMs: number): void {
    this.pause();
    this.seek(timeMs);
  }

  togglePlaying(): void {
    if (this.isPlaying) this.pause();
    else this.play();
  }

  seek(timeMs: number): void {
    this.previewRanges = null;
    this.movePlayer(timeMs);
    this.notifyListeners();
  }

  /** Pauses, and rewinds unless a preview ended. Seeking later would race with the next `play`. */
  finish(): void {
    if (!this.isPlaying) return;
    const wasPreview = this.previewRanges !== null;
    this.pause();
    if (!wasPreview) this.rewind();
  }

  /** Stops the clock without calling the player, which may be released already. */
  dispose(): void {
    clearTimeout(this.timer);
    this.isPlaying = false;
  }

  private start(): void {
    clearTimeout(this.timer);
    this.isPlaying = true;
    this.lastProgressAtMs = Date.now();
    this.followRanges();
    if (this.isPlaying) this.player.play();
  }

  private startPreview(ranges: readonly Range[]): void {
    this.seek(ranges[0]?.startMs ?? this.timeMs);
    this.previewRanges = ranges;
    this.start();
  }

  private rewind(): void {
    this.seek(this.retainedRanges[0]?.startMs ?? 0);
  }

  private readonly tick = (): void => {
    const hasStalled = Date.now() - this.lastProgressAtMs > STALL_TIMEOUT_MS;
    if (hasStalled && !this.player.playing) return this.pause();

    const playerTimeMs = this.player.currentTime * 1000;
    const offsetMs = playerTimeMs - this.seekTargetMs;
    const isStale = offsetMs <= 0 || (this.isSeeking && offsetMs > SEEK_WINDOW_MS && !hasStalled);
    if (!isStale && playerTimeMs !== this.timeMs) {
      this.isSeeking = false;
      this.timeMs = playerTimeMs;
      this.lastProgressAtMs = Date.now();
    }
    this.followRanges();
  };

  /** Seeks over a cut that has begun, and schedules the next tick no later than the next cut. */
  private followRanges(): void {
    const range = this.findCurrentRange();
    if (!range) return this.finish();
    if (this.timeMs < range.startMs) this.movePlayer(range.startMs);
    this.timer = setTimeout(this.tick, Math.min(TICK_INTERVAL_MS, range.endMs - this.timeMs));
    this.notifyListeners();
  }

  /** Returns the range that is playing, or the next one during a cut. */
  private findCurrentRange(): Range | undefined {
    const ranges = this.previewRanges ?? this.retainedRanges;
    return ranges.find(({ endMs }) => this.timeMs < endMs - SKIP_LEAD_MS);
  }

  private movePlayer(timeMs: number): void {
    this.timeMs = timeMs;
    this.seekTargetMs = timeMs;
    this.isSeeking = true;
    this.lastProgressAtMs = Date.now();
    this.player.currentTime = timeMs / 1000;
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}
