import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';
import { useAnnouncement } from '@/utils/use-announcement';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { Touchable } from './touchable';

const TONES = {
  neutral: { background: 'surface', foreground: 'textSecondary' },
  info: { background: 'infoSurface', foreground: 'infoText' },
  warning: { background: 'surface', foreground: 'warning' },
  error: { background: 'accentSurface', foreground: 'danger' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface BannerProps {
  icon: LucideIcon;
  title?: string;
  message: string;
  tone?: keyof typeof TONES;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'neutral',
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  useAnnouncement(tone === 'error' || tone === 'warning' ? message : null);

  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} size={18} color={foreground} />
      <View style={styles.text}>
        {title ? <Text variant="footnoteStrong">{title}</Text> : null}
        <Text variant="footnote">{message}</Text>
      </View>
      {action && (
        <Touchable label={action.label} onPress={() => action.onPress()} style={styles.action}>
          <Text variant="footnoteStrong" color={tone === 'info' ? 'infoText' : 'accentText'}>
            {action.label}
          </Text>
        </Touchable>
      )}
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton icon={X} label={t('dismiss')} background={null} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
  },
  text: { flex: 1, paddingVertical: SPACING.md },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  dismiss: { marginHorizontal: -SPACING.md },
});
