import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useOpenSheetCount = create(() => 0);

/** Renders sheets above `children`, and keeps TalkBack out of `children` while one is open. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const isHidden = useOpenSheetCount() > 0 && Platform.OS === 'android';
  return (
    <BottomSheetModalProvider>
      <View aria-hidden={isHidden} collapsable={false} style={styles.content}>
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

/** Wraps a presented sheet and its backdrop. VoiceOver skips the siblings of a modal view. */
export function SheetContainer({ children }: PropsWithChildren): ReactElement {
  useEffect(() => {
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, []);

  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
