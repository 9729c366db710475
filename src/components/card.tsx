import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[styles.card, { backgroundColor: useColors().surface }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADIUS.card },
});
