import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

import { Icon } from './icon';

/** The indicator of a selectable row. The row carries the role and the checked state. */
export function CheckMark({
  checked,
  size = 24,
}: {
  checked: boolean;
  size?: number;
}): ReactElement {
  const colors = useColors();
  const fill = checked
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.border };
  return (
    <View style={[styles.circle, { width: size, height: size }, fill]}>
      {checked && <Icon icon={Check} size={size * 0.62} color="onAccent" strokeWidth={3} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
