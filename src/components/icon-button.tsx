import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { DISABLED_OPACITY, RADIUS, TOUCH_TARGET } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

import { Icon } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  /** Use `surfaceRaised` inside a card, and null for no fill. */
  background?: ColorName | null;
  color?: ColorName;
  filled?: boolean;
  loading?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  background = 'surface',
  color = 'text',
  filled,
  loading,
  disabled,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled || loading}
      aria-busy={loading}
      pressedScale={0.9}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        disabled && styles.disabled,
      ]}>
      {loading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon icon={icon} color={color} filled={filled} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
