import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/theme/use-colors';

import { Icon } from './icon';

export function IconTile({ icon, size = 72 }: { icon: LucideIcon; size?: number }): ReactElement {
  const backgroundColor = useColors().accentSurface;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}>
      <Icon icon={icon} size={size * 0.45} color="accentText" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
