import { getRetainedRanges } from '@/features/editing/time-mapping';
import { FakeVideoPlayer } from '@test/mocks/expo-video';

import { Playback } from './playback';

let player: FakeVideoPlayer;
let playback: Playback;

beforeEach(() => {
  jest.useFakeTimers();
  player = new FakeVideoPlayer();
  playback = new Playback(player);
});

afterEach(() => playback.dispose());

function setCuts(...cuts: [startMs: number, endMs: number][]): void {
  const ranges = cuts.map(([startMs, endMs]) => ({ startMs, endMs }));
  playback.setRetainedRanges(getRetainedRanges(ranges, 6000));
}

function expectPlayedRanges(...expected: [startMs: number, endMs: number][]): void {
  // A precision of -1.3 allows 10 ms.
  expect(player.playedRanges).toEqual(
    expected.map(([startMs, endMs]) => ({ startMs, endMs: expect.closeTo(endMs, -1.3) })),
  );
}

it('plays everything except the cuts', () => {
  setCuts([0, 500], [1000, 3000], [3400, 3450], [5000, 6000]);
  playback.play();
  jest.advanceTimersByTime(6000);
  expectPlayedRanges([500, 1000], [3000, 3400], [3450, 5000]);
});

it('stops at the end and rewinds to the first retained frame', () => {
  setCuts([0, 500]);
  playback.play();
  jest.advanceTimersByTime(7000);
  expect([playback.getIsPlaying(), playback.getTimeMs()]).toEqual([false, 500]);
});

it('reports the target of a seek while the player still reports its old position', () => {
  setCuts();
  playback.play();
  jest.advanceTimersByTime(4000);
  playback.seek(1000);
  jest.advanceTimersByTime(35);
  expect(playback.getTimeMs()).toBe(1000);
});

it('follows the player after a short seek backwards', () => {
  setCuts();
  playback.play();
  jest.advanceTimersByTime(4000);
  playback.seek(3800);
  jest.advanceTimersByTime(140);
  expect(Math.abs(playback.getTimeMs() - 3900)).toBeLessThan(40);
});

it('starts after the cut when play is pressed inside one', () => {
  setCuts([1000, 3000]);
  playback.seek(2000);
  playback.play();
  jest.advanceTimersByTime(6000);
  expectPlayedRanges([3000, 6000]);
});

it('applies cuts that change during playback', () => {
  setCuts();
  playback.play();
  jest.advanceTimersByTime(500);
  setCuts([1000, 5000]);
  jest.advanceTimersByTime(6000);
  expectPlayedRanges([0, 1000], [5000, 6000]);
});

it('previews what a cut removes, and stops after it', () => {
  setCuts([2000, 3000]);
  playback.previewOriginal({ startMs: 1500, endMs: 3500 });
  jest.advanceTimersByTime(6000);
  expectPlayedRanges([1500, 3500]);
});

it('previews a moment without its cuts', () => {
  setCuts([2000, 3000]);
  playback.previewEdited({ startMs: 1500, endMs: 3500 });
  jest.advanceTimersByTime(6000);
  expectPlayedRanges([1500, 2000], [3000, 3500]);
});

it('shows as paused after the system stops the player', () => {
  setCuts();
  playback.play();
  player.pause();
  jest.advanceTimersByTime(2000);
  expect(playback.getIsPlaying()).toBe(false);
});
