import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/theme/tokens';
import { MAX_FONT_SCALE } from '@/theme/typography';
import { useColors } from '@/theme/use-colors';

import { Icon } from './icon';
import { Text } from './text';

interface ListRowProps {
  label: string;
  icon?: LucideIcon;
  description?: string;
  value?: string;
  /** The colour of a status dot before `value`. */
  dotColor?: ColorName;
  /** Replaces the chevron of a pressable row. Pass null for a row that opens no screen. */
  trailing?: ReactNode;
  destructive?: boolean;
  disabled?: boolean;
  onPress?(): void;
}

export function ListRow({
  label,
  icon,
  description,
  value,
  dotColor,
  trailing,
  destructive,
  disabled,
  onPress,
}: ListRowProps): ReactElement {
  const colors = useColors();
  const enabledColor = destructive ? 'danger' : 'text';
  const color = disabled ? 'textSecondary' : enabledColor;
  const chevron = onPress && <Icon icon={ChevronRight} size={18} color="textSecondary" />;

  // With large text, the value would be cut to a letter beside the label.
  const isValueBelow = useWindowDimensions().fontScale > MAX_FONT_SCALE.fixedArea;
  const isValueBeside = Boolean(value) && !isValueBelow;

  const content = (
    <>
      {icon && <Icon icon={icon} size={22} color={color} />}
      <View style={isValueBeside ? styles.shortText : styles.text}>
        <Text variant="callout" color={color}>
          {label}
        </Text>
        {description ? (
          <Text variant="footnote" color="textSecondary">
            {description}
          </Text>
        ) : null}
        {value && isValueBelow ? <Text color="textSecondary">{value}</Text> : null}
      </View>
      {isValueBeside ? (
        <View style={styles.value}>
          {dotColor && <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />}
          <Text color="textSecondary" numberOfLines={1} style={styles.shortText}>
            {value}
          </Text>
        </View>
      ) : null}
      {trailing === undefined ? chevron : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={[label, description, value].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.surfaceRaised }]}>
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
  shortText: { flexShrink: 1 },
  value: {
    flex: 1,
    minWidth: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
  },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
});
