import type { Range } from '@/api/generated/types.gen';
import { includesTime } from '@/features/editing/ranges';

const LEVEL_INTERVAL_MS = 100;

export interface Bar {
  /** From 0 to 1, relative to the highest bar. */
  height: number;
  isCut: boolean;
}

interface WaveformInput {
  /** Empty until the take is transcribed, which gives flat bars. */
  levels: readonly number[];
  cuts: readonly Range[];
  durationMs: number;
}

/** Divides the recording into `barCount` equal parts, and averages the levels of each. */
export function calculateBars(
  { levels, cuts, durationMs }: WaveformInput,
  barCount: number,
): Bar[] {
  const barDurationMs = durationMs / barCount;
  const means = Array.from({ length: barCount }, (_, index) => {
    const startIndex = Math.floor((index * barDurationMs) / LEVEL_INTERVAL_MS);
    const endIndex = Math.ceil(((index + 1) * barDurationMs) / LEVEL_INTERVAL_MS);
    const barLevels = levels.slice(startIndex, endIndex);
    return barLevels.reduce((sum, level) => sum + level / barLevels.length, 0);
  });
  const maxMean = Math.max(...means, 1);
  return means.map((mean, index) => ({
    height: mean / maxMean,
    isCut: cuts.some((cut) => includesTime(cut, (index + 0.5) * barDurationMs)),
  }));
}
