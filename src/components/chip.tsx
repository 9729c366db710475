import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DISABLED_OPACITY, RADIUS, SPACING, TOUCH_TARGET } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  selected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  disabled?: boolean;
  /** Narrower, for a single row that must fit the screen. */
  compact?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected = false,
  role = 'button',
  icon,
  trailingIcon,
  disabled,
  compact,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const colors = useColors();
  const color = selected ? 'background' : 'text';
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      disabled={disabled}
      style={[
        styles.chip,
        { backgroundColor: selected ? colors.text : colors.surface },
        compact && styles.compact,
        disabled && styles.disabled,
      ]}>
      {icon && <Icon icon={icon} size={16} color={color} strokeWidth={2.5} />}
      <Text variant={compact ? 'footnoteStrong' : 'bodyMedium'} color={color} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  compact: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
