import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '@/theme/typography';
import { useColors } from '@/theme/use-colors';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  /** Gives all digits one width, so that a changing number does not shift. */
  tabular?: boolean;
}

const MaxFontScaleContext = createContext(MAX_FONT_SCALE.default);

/** Limits how far the system's text size enlarges text in an area that cannot scroll. */
export function FixedAreaText({ children }: PropsWithChildren): ReactElement {
  return <MaxFontScaleContext value={MAX_FONT_SCALE.fixedArea}>{children}</MaxFontScaleContext>;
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
  const maxFontScale = use(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'title' ? MAX_FONT_SCALE.title : maxFontScale}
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
