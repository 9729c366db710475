import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { Text } from './text';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="sectionLabel" color="textSecondary" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: SPACING.sm },
});
