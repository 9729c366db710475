import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { TEXT_STYLES, type TextVariant } from '@/theme/typography';
import { useColors } from '@/theme/use-colors';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  /** Gives all digits one width, so that a changing number does not shift. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  tabular,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'title' ? 1.4 : 2}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
