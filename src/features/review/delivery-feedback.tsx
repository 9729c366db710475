import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import type { LocalTake } from '@/features/takes/take-record';
import { useLocalTakes } from '@/features/takes/use-takes';
import { TEXT_STYLES } from '@/theme/typography';

import { assessDelivery, RECENT_TAKE_COUNT } from './delivery';

/** One line on pace and fillers. It holds its space while empty, so the player does not jump. */
export function DeliveryFeedback({ take }: { take: LocalTake }): ReactElement {
  const { t } = useTranslation('review');
  const recentTranscripts = useLocalTakes()
    .filter((other) => other.createdAt < take.createdAt && other.words.length > 0)
    .slice(0, RECENT_TAKE_COUNT)
    .map((other) => other.words);
  const delivery = assessDelivery(take.words, recentTranscripts);

  return (
    <View style={styles.line}>
      {delivery && (
        <>
          <Icon icon={Sparkles} size={14} color="accentText" />
          <Text variant="footnote" color="textSecondary" style={styles.text}>
            {t('feedback.line', {
              pace: t(`feedback.pace.${delivery.pace}`),
              wordsPerMinute: delivery.wordsPerMinute,
              fillers: t(`feedback.fillers.${delivery.fillers}`, { count: delivery.fillerCount }),
            })}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TEXT_STYLES.footnote.lineHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  text: { flexShrink: 1 },
});
