import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { VIDEO_COLORS } from '@/theme/colors';

/** A dark translucent surface, for use over video only. */
export function Glass({ style, ...props }: ViewProps): ReactElement {
  if (!isLiquidGlassAvailable()) return <View style={[styles.tinted, style]} {...props} />;
  return (
    <GlassView
      glassEffectStyle="clear"
      colorScheme="dark"
      tintColor={VIDEO_COLORS.glass}
      style={style}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tinted: {
    backgroundColor: VIDEO_COLORS.glass,
    borderColor: VIDEO_COLORS.glassBorder,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
