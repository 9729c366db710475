import { useMemo } from 'react';

export { View as VideoView } from 'react-native';

/** As on a phone, the player reports its old position until a seek has completed. */
const SEEK_DURATION_MS = 40;

/** A player whose position follows Jest's clock. */
export class FakeVideoPlayer {
  readonly status = 'readyToPlay';
  playing = false;
  /** Each stretch that has played, in milliseconds of the video. */
  readonly playedRanges: { startMs: number; endMs: number }[] = [];

  private positionMs = 0;
  private runningSinceMs: number | null = null;
  private seekTimer: ReturnType<typeof setTimeout> | null = null;

  get currentTime(): number {
    const elapsedMs = this.runningSinceMs === null ? 0 : Date.now() - this.runningSinceMs;
    return (this.positionMs + elapsedMs) / 1000;
  }

  set currentTime(seconds: number) {
    this.stopRunning();
    if (this.seekTimer) clearTimeout(this.seekTimer);
    this.seekTimer = setTimeout(() => {
      this.seekTimer = null;
      this.positionMs = seconds * 1000;
      if (this.playing) this.play();
    }, SEEK_DURATION_MS);
  }

  play(): void {
    this.playing = true;
    if (!this.seekTimer) this.runningSinceMs ??= Date.now();
  }

  pause(): void {
    this.playing = false;
    this.stopRunning();
  }

  addListener(): { remove(): void } {
    return { remove: () => undefined };
  }

  private stopRunning(): void {
    const endMs = Math.round(this.currentTime * 1000);
    if (endMs > this.positionMs) this.playedRanges.push({ startMs: this.positionMs, endMs });
    this.positionMs = endMs;
    this.runningSinceMs = null;
  }
}

export const useVideoPlayer = jest.fn(function useFakeVideoPlayer() {
  return useMemo(() => new FakeVideoPlayer(), []);
});

export function getLastPlayer(): FakeVideoPlayer {
  return useVideoPlayer.mock.results.at(-1)?.value;
}
