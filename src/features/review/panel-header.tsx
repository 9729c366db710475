import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { SPACING, TOUCH_TARGET } from '@/theme/tokens';

interface PanelHeaderProps {
  title: string;
  detail?: string;
  trailing?: ReactNode;
}

export function PanelHeader({ title, detail, trailing }: PanelHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View aria-live="polite" style={styles.text}>
        <Text variant="headline">{title}</Text>
        {detail ? (
          <Text variant="footnote" color="textSecondary">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  text: { flex: 1 },
});
