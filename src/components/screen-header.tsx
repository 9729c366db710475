import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING, TOUCH_TARGET } from '@/theme/tokens';
import { goBack } from '@/utils/go-back';

import { IconButton } from './icon-button';
import { Text } from './text';

interface HeaderProps {
  title?: string;
  trailing?: ReactNode;
}

/** The header of a pushed screen. `leading` replaces the Back button. */
export function ScreenHeader({
  title,
  leading,
  trailing,
}: HeaderProps & { leading?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {leading ?? <IconButton icon={ChevronLeft} label={t('back')} onPress={goBack} />}
      </View>
      {title ? (
        <Text role="heading" variant="headline" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      ) : null}
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

/** The header of a tab. */
export function LargeHeader({ title, trailing }: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET + SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.md,
  },
  side: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    gap: SPACING.sm,
  },
  trailing: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
