import { LinearGradient } from 'expo-linear-gradient';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { RADIUS } from '@/theme/tokens';

const GRADIENT_COLORS = ['#F9A13B', '#E1306C', '#7B3FE4'] as const;

export function InstagramAvatar({ size = 38 }: { size?: number }): ReactElement {
  return (
    <LinearGradient
      colors={GRADIENT_COLORS}
      start={{ x: 0, y: 1 }}
      end={{ x: 1, y: 0 }}
      style={[styles.circle, { width: size, height: size }]}>
      <Icon icon={Camera} size={size / 2} color="onAccent" />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
