import { router, useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { AccentGlow } from '@/components/accent-glow';
import { CheckMark } from '@/components/check-mark';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { ANIMATION_DURATION_MS, SPACING } from '@/theme/tokens';
import { playSuccessHaptic } from '@/utils/haptics';

const DURATION_MS = 1800;

/** Leads from a tab to the Feed. A pushed screen returns to the work that it was showing. */
export function PurchaseSuccess({ inTab, onEnd }: { inTab: boolean; onEnd(): void }): ReactElement {
  const { t } = useTranslation('subscription');
  const isFocused = useIsFocused();
  const title = t('success.title');

  useEffect(() => {
    if (!isFocused) return onEnd();
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(title);
    const timer = setTimeout(() => {
      if (inTab) router.navigate('/');
      onEnd();
    }, DURATION_MS);
    return () => clearTimeout(timer);
  }, [isFocused, inTab, onEnd, title]);

  return (
    <Screen
      inTab={inTab}
      backdrop={<AccentGlow />}
      scrollable={false}
      contentStyle={styles.content}>
      <Animated.View entering={ZoomIn.duration(ANIMATION_DURATION_MS)}>
        <CheckMark checked size={96} />
      </Animated.View>
      <View style={styles.text}>
        <Text role="heading" variant="title" centered>
          {title}
        </Text>
        <Text variant="callout" color="textSecondary" centered>
          {inTab ? t('success.toFeed') : t('success.toWork')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xl, padding: SPACING.xl },
  text: { gap: SPACING.sm },
});
