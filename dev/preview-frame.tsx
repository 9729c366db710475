import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/text';
import { SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

import { AccountControls } from './controls/account-controls';
import { BillingControls } from './controls/billing-controls';
import { DeviceControls } from './controls/device-controls';
import { InstagramControls } from './controls/instagram-controls';
import { ReminderControls } from './controls/reminder-controls';

const MIN_WIDE_WINDOW_WIDTH = 780;
const BEZEL_WIDTH = 8;

/** On a wide window, shows the app at phone size beside the dev controls. */
export function PreviewFrame({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;

  return (
    <View style={isWide ? [styles.page, { backgroundColor: colors.surface }] : styles.fill}>
      {isWide && <View style={styles.fill} />}
      <View style={isWide ? [styles.phone, { borderColor: colors.border }] : styles.fill}>
        {children}
      </View>
      {isWide && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.controls}>
          <Text variant="heading">Dev controls</Text>
          <AccountControls />
          <DeviceControls />
          <BillingControls />
          <InstagramControls />
          <ReminderControls />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xl,
    padding: SPACING.md,
  },
  phone: {
    width: 390 + 2 * BEZEL_WIDTH,
    height: '100%',
    maxHeight: 844 + 2 * BEZEL_WIDTH,
    borderWidth: BEZEL_WIDTH,
    borderRadius: 36,
    overflow: 'hidden',
  },
  panel: { flex: 1, minWidth: 280, maxHeight: '100%' },
  controls: { maxWidth: 360, gap: SPACING.lg },
});
