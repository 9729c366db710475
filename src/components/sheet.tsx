import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SCREEN_MARGIN, SPACING } from '@/theme/tokens';
import { ForcedDarkContext, useColors } from '@/theme/use-colors';
import { useAndroidBack } from '@/utils/use-android-back';

import { SheetContainer } from './sheet-provider';
import { Text } from './text';

/** Clears the tallest status bar. The library reads it once, so it is not the live inset. */
const TOP_INSET = 68;

/** True inside a screen that is covered, such as by the Paywall. Its sheets hide meanwhile. */
export const ScreenCoveredContext = createContext(false);

interface SheetProps {
  isOpen: boolean;
  /** Called when the user closes the sheet by a drag, the backdrop or Android's Back. */
  onClose(): void;
  title?: string;
  children: ReactNode;
}

/** A bottom sheet as tall as its content. It renders at the app's root, outside local contexts. */
export function Sheet({ isOpen, onClose, title, children }: SheetProps): ReactElement {
  const isScreenCovered = use(ScreenCoveredContext);
  const isShown = isOpen && !isScreenCovered;
  const colors = useColors();
  const isForcedDark = use(ForcedDarkContext);
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isShown === isPresentedRef.current) return;
    isPresentedRef.current = isShown;
    if (!isShown) return void modalRef.current?.dismiss();
    // The keyboard would cover the sheet.
    Keyboard.dismiss();
    modalRef.current?.present();
  }, [isShown]);

  useAndroidBack(isShown, onClose);

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={TOP_INSET}
      onDismiss={handleDismiss}
      containerComponent={SheetContainer}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      backgroundStyle={{ backgroundColor: colors.sheet, borderRadius: RADIUS.sheet }}
      handleIndicatorStyle={[styles.handle, { backgroundColor: colors.border }]}>
      <ForcedDarkContext value={isForcedDark}>
        <BottomSheetScrollView showsVerticalScrollIndicator={false}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[styles.content, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}>
            {title ? (
              <Text role="heading" variant="heading">
                {title}
              </Text>
            ) : null}
            {children}
          </View>
        </BottomSheetScrollView>
      </ForcedDarkContext>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t('close')}
    />
  );
}

/** The library's background is an element that screen readers announce as "adjustable". */
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

const styles = StyleSheet.create({
  background: { pointerEvents: 'none' },
  handle: { width: 36, height: 5 },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm },
});
