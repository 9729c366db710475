import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import type { Range } from '@/api/generated/types.gen';
import { getLengthMs } from '@/features/editing/ranges';
import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/use-colors';

import { calculateBars } from './waveform-bars';

export const WAVEFORM_HEIGHT = 44;
const BAR_SPACING = 4.5;
const BAR_WIDTH = 2.5;
const MIN_BAR_HEIGHT = 1.5;
const MAX_BAR_HEIGHT = 24;
const CUT_MARK_HEIGHT = 3;

interface WaveformProps {
  levels: readonly number[];
  cuts: readonly Range[];
  durationMs: number;
  width: number;
  color: ColorName;
}

/** Each cut also has a mark of its exact extent, because most are narrower than a bar. */
export function Waveform({ levels, cuts, durationMs, width, color }: WaveformProps): ReactElement {
  const colors = useColors();
  const bars = calculateBars({ levels, cuts, durationMs }, Math.floor(width / BAR_SPACING));

  function drawBars(isCut: boolean): string {
    const commands = bars.map((bar, index) => {
      if (bar.isCut !== isCut) return '';
      const height = isCut ? MIN_BAR_HEIGHT : Math.max(bar.height * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);
      return `M${((index + 0.5) * width) / bars.length} ${(WAVEFORM_HEIGHT - height) / 2}v${height}`;
    });
    return commands.join('');
  }

  const stroke = { strokeWidth: BAR_WIDTH, strokeLinecap: 'round' } as const;
  return (
    <Svg width={width} height={WAVEFORM_HEIGHT}>
      <Path d={drawBars(false)} stroke={colors[color]} {...stroke} />
      <Path d={drawBars(true)} stroke={colors.accentText} {...stroke} />
      {cuts.map((cut) => (
        <Rect
          key={cut.startMs}
          x={(cut.startMs / durationMs) * width}
          y={WAVEFORM_HEIGHT - 2 * CUT_MARK_HEIGHT}
          width={Math.max((getLengthMs(cut) / durationMs) * width, CUT_MARK_HEIGHT / 2)}
          height={CUT_MARK_HEIGHT}
          rx={CUT_MARK_HEIGHT / 2}
          fill={colors.accentText}
        />
      ))}
    </Svg>
  );
}
