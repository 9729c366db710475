import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { CONTROL_HEIGHT, RADIUS, SPACING, TOUCH_TARGET } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceRaised', foreground: 'text' },
  destructive: { background: 'surfaceRaised', foreground: 'danger' },
  plain: { background: null, foreground: 'text' },
  link: { background: null, foreground: 'accentText' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  /** A compact button is a pill for use inside a card or a header. */
  compact?: boolean;
  icon?: LucideIcon;
  loading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  compact,
  icon,
  loading,
  disabled,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  const color = disabled ? 'textSecondary' : foreground;
  const backgroundColor = background ? colors[disabled ? 'surface' : background] : undefined;

  return (
    <Touchable
      label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      disabled={disabled || loading}
      aria-busy={loading}
      pressedScale={compact ? 0.95 : 0.98}
      style={[styles.button, compact && styles.compact, { backgroundColor }, style]}>
      {loading && <ActivityIndicator color={colors[color]} />}
      {icon && !loading && <Icon icon={icon} size={compact ? 18 : 20} color={color} />}
      <Text
        variant={compact ? 'bodyStrong' : 'headline'}
        color={color}
        centered
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACING.lg, borderRadius: RADIUS.pill },
  label: { flexShrink: 1 },
});
