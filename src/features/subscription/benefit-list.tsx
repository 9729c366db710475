import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Captions from 'lucide-react-native/icons/captions';
import Flame from 'lucide-react-native/icons/flame';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/icon-tile';
import { Text } from '@/components/text';
import { useTopics } from '@/features/profile/topic-queries';
import { SPACING } from '@/theme/tokens';

export function BenefitList({ compact }: { compact: boolean }): ReactElement {
  const { t } = useTranslation('subscription');
  const topics = useTopics().data ?? [];
  const [firstTopic, ...otherTopics] = topics;
  const questions = firstTopic
    ? t('benefits.questionsOn', { topic: firstTopic.label, count: otherTopics.length })
    : t('benefits.questions');
  const benefits = [
    { icon: Flame, text: questions },
    { icon: Scissors, text: t('benefits.autoEdit') },
    { icon: Captions, text: t('benefits.captions') },
    { icon: CalendarCheck, text: t('benefits.posting') },
  ];

  return (
    <View style={[styles.list, compact && styles.compactList]}>
      {benefits.map(({ icon, text }) => (
        <View key={text} style={styles.benefit}>
          <IconTile icon={icon} size={compact ? 22 : 30} />
          <Text variant={compact ? 'footnote' : 'bodyMedium'} style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
      <Text variant="footnote" color="textSecondary" centered>
        {t('benefits.language')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'center', maxWidth: '100%', gap: 6 },
  compactList: { gap: 2 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flexShrink: 1 },
});
