import { execFileSync } from 'node:child_process';

import { CAPTION_BLOCK, CAPTION_CANVAS } from '@/features/captions/presets';

const BAND_HEIGHT = 240;
const BAND_TOP = CAPTION_BLOCK.bottom - 220;
const COLOR_TOLERANCE = 20;
/** Ignores the stray pixels of a colour that compression and antialiasing produce. */
const MIN_PIXEL_COUNT = 4;

export type Bounds = Record<'left' | 'top' | 'right' | 'bottom', number>;

/** Returns where `color` (#RRGGBB) lies in the caption area of an image or video, on the canvas. */
export function findColorBounds(path: string, color: string, timeMs = 0): Bounds {
  const { width, height } = CAPTION_CANVAS;
  const filter = `scale=${width}:${height},format=rgb24,crop=${width}:${BAND_HEIGHT}:0:${BAND_TOP}`;
  const output = ['-ss', `${timeMs}ms`, '-vf', filter, '-frames:v', '1', '-f', 'rawvideo', '-'];
  const pixels = execFileSync('ffmpeg', ['-loglevel', 'error', '-i', path, ...output]);
  const channels = Buffer.from(color.slice(1, 7), 'hex');

  const columnCounts = new Uint32Array(width);
  const rowCounts = new Uint32Array(BAND_HEIGHT);
  for (let index = 0; index < width * BAND_HEIGHT; index += 1) {
    const hasColor = channels.every(
      (value, offset) => Math.abs(pixels.readUInt8(index * 3 + offset) - value) <= COLOR_TOLERANCE,
    );
    if (!hasColor) continue;
    columnCounts[index % width]! += 1;
    rowCounts[Math.floor(index / width)]! += 1;
  }

  const isFilled = (count: number) => count >= MIN_PIXEL_COUNT;
  if (!columnCounts.some(isFilled)) throw new Error(`No pixels of color ${color} in ${path}.`);
  return {
    left: columnCounts.findIndex(isFilled),
    top: BAND_TOP + rowCounts.findIndex(isFilled),
    right: columnCounts.findLastIndex(isFilled),
    bottom: BAND_TOP + rowCounts.findLastIndex(isFilled),
  };
}
