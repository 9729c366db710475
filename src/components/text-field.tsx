import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/theme/tokens';
import { MAX_FONT_SCALE, TEXT_STYLES } from '@/theme/typography';
import { useColors } from '@/theme/use-colors';

import { CharacterCounter } from './character-counter';
import { Icon } from './icon';
import { StatusLabel } from './status-label';
import { Text } from './text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  /** Shows a counter. Longer text is kept, so that a paste is never cut off silently. */
  limit?: number;
  icon?: LucideIcon;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  limit,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const focusBorderColor = isFocused ? colors.border : colors.surface;

  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="sectionLabel" color="textSecondary" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.danger : focusBorderColor,
          },
        ]}>
        {icon && <Icon icon={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accentText}
          maxFontSizeMultiplier={MAX_FONT_SCALE.default}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            INPUT_TEXT_STYLE,
            styles.input,
            props.multiline && styles.multiline,
            { color: colors.text },
            style,
          ]}
          {...props}
        />
        {trailing}
      </View>
      {Boolean(error || hint || limit) && (
        <View style={styles.footer}>
          <View style={styles.message}>
            {error ? (
              <StatusLabel icon={CircleAlert} color="danger" label={error} role="alert" />
            ) : (
              <Text variant="footnote" color="textSecondary">
                {hint}
              </Text>
            )}
          </View>
          {limit !== undefined && <CharacterCounter text={props.value ?? ''} limit={limit} />}
        </View>
      )}
    </View>
  );
}

/** The text style of any input. It has no line height, which misaligns one-line inputs on iOS. */
export const INPUT_TEXT_STYLE = {
  fontFamily: TEXT_STYLES.callout.fontFamily,
  fontSize: TEXT_STYLES.callout.fontSize,
  outlineStyle: 'solid',
  outlineWidth: 0,
} as const;

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg - 1,
    paddingRight: SPACING.xs,
    borderWidth: 1.5,
    borderRadius: RADIUS.button,
  },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: SPACING.md,
    paddingLeft: 0,
    paddingRight: SPACING.sm,
  },
  multiline: {
    minHeight: 180,
    lineHeight: TEXT_STYLES.callout.lineHeight,
    textAlignVertical: 'top',
  },
  footer: { flexDirection: 'row', gap: SPACING.md },
  message: { flex: 1 },
});
