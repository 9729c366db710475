import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useAnnouncement } from '@/utils/use-announcement';

import { Icon } from './icon';
import { Text } from './text';

interface StatusLabelProps {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  role?: 'alert' | 'status';
}

/** A status is always an icon and a word, never colour alone. */
export function StatusLabel({
  icon,
  label,
  color = 'textSecondary',
  role,
}: StatusLabelProps): ReactElement {
  useAnnouncement(role === 'alert' ? label : null);
  return (
    <View role={role} aria-live={role && 'polite'} style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={icon} size={14} color={color} />
      </View>
      <Text variant="footnoteStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 5 },
  icon: { paddingTop: 2 },
  label: { flexShrink: 1 },
});
