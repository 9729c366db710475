import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { Button, type ButtonProps } from './button';
import { IconTile } from './icon-tile';
import { Text } from './text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} />
      <View style={styles.text}>
        <Text role="heading" variant="heading" centered>
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" centered>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button compact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  text: { maxWidth: 320, gap: SPACING.sm },
});
