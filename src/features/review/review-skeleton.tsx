import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Skeleton } from '@/components/skeleton';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/tokens';

export function ReviewSkeleton(): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <View accessible role="progressbar" aria-label={t('common:loading')} style={styles.blocks}>
        <Skeleton width={216} height={384} radius={RADIUS.button} />
        <Skeleton height={TOUCH_TARGET} radius={RADIUS.thumbnail} />
        <Skeleton height={TOUCH_TARGET} radius={RADIUS.pill} />
        <Skeleton height={128} radius={RADIUS.card} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  blocks: { alignItems: 'center', gap: SPACING.sm },
});
