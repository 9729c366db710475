import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/use-colors';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  filled?: boolean;
  strokeWidth?: number;
}

/** A decorative icon. Its control or neighbouring text carries the accessible name. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  filled,
  strokeWidth = 2,
}: IconProps): ReactElement {
  const value = useColors()[color];
  return (
    <View aria-hidden>
      <Glyph size={size} color={value} fill={filled ? value : 'none'} strokeWidth={strokeWidth} />
    </View>
  );
}
