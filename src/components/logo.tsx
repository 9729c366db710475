import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

import { Text } from './text';

export function Logo(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.logo}>
      <Svg width={24} height={24} viewBox="0 0 24 24">
        <Circle cx={12} cy={12} r={11} fill="none" stroke={colors.text} strokeWidth={2} />
        <Circle cx={12} cy={12} r={7.5} fill={colors.accent} />
      </Svg>
      <Text variant="heading">{t('appName')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});
