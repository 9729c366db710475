import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Text } from '@/components/text';
import { ANIMATION_DURATION_MS } from '@/theme/tokens';

export function Countdown({ secondsLeft }: { secondsLeft: number }): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(String(secondsLeft)), [secondsLeft]);

  return (
    <Animated.View key={secondsLeft} entering={ZoomIn.duration(ANIMATION_DURATION_MS)}>
      <Text variant="title" allowFontScaling={false} style={styles.digit}>
        {secondsLeft}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  digit: {
    fontSize: 128,
    lineHeight: 140,
    // Android clips a shadow at the text's edge.
    padding: 24,
    textShadowColor: 'rgba(0, 0, 0, 0.55)',
    textShadowOffset: { width: 0, height: 4 },
    textShadowRadius: 16,
  },
});
