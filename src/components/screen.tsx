import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';
import { useLayoutSize } from '@/utils/use-layout-size';

import { FixedAreaText } from './text';

interface ScreenProps {
  header?: ReactNode;
  /** Pinned at the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** Drawn behind everything, up to the screen's edges. */
  backdrop?: ReactNode;
  /** False gives `children` the remaining area without margins, for a list or a player. */
  scrollable?: boolean;
  /** True when the tab bar, which covers the bottom inset, is below the screen. */
  inTab?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  backdrop,
  scrollable = true,
  inTab,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const backgroundColor = useColors().background;
  const insets = useSafeAreaInsets();
  const [footerSize, handleFooterLayout] = useLayoutSize();
  const bottomInset = inTab ? 0 : insets.bottom;
  const footerPadding = Math.max(bottomInset, SPACING.md);

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor, paddingTop: Math.max(insets.top, SPACING.sm) + SPACING.xs },
      ]}>
      {backdrop}
      <FixedAreaText>{header}</FixedAreaText>
      {scrollable ? (
        <KeyboardAwareScrollView
          style={styles.fill}
          bottomOffset={footerSize.height + SPACING.lg}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: SPACING.lg + (footer ? 0 : bottomInset) },
            contentStyle,
          ]}>
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: footerPadding - SPACING.md }}>
          <View
            onLayout={handleFooterLayout}
            style={[styles.footer, { backgroundColor, paddingBottom: footerPadding }]}>
            <FixedAreaText>{footer}</FixedAreaText>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  footer: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md },
});
