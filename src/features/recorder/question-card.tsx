import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Prompt } from '@/api/generated/types.gen';
import { Glass } from '@/components/glass';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { RADIUS, SPACING } from '@/theme/tokens';

/** Longer questions use a smaller size, so that they do not cover the creator's face. */
const MAX_HEADING_LENGTH = 90;

/** The question and its talking points, at the top of the screen so that eyes stay near the lens. */
export function QuestionCard({
  prompt: { question, talkingPoints },
}: {
  prompt: Prompt;
}): ReactElement {
  const { t } = useTranslation('recorder');
  const [isExpanded, setIsExpanded] = useState(true);

  return (
    <Glass style={styles.card}>
      <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        <Text
          role="heading"
          variant={question.length > MAX_HEADING_LENGTH ? 'headline' : 'heading'}
          style={styles.question}>
          {question}
        </Text>
        {isExpanded &&
          talkingPoints.map((point, index) => (
            <View key={point} style={styles.point}>
              <Text variant="bodyStrong" tabular>
                {index + 1}
              </Text>
              <Text style={styles.pointText}>{point}</Text>
            </View>
          ))}
      </ScrollView>
      <View style={styles.toggle}>
        <IconButton
          icon={isExpanded ? ChevronUp : ChevronDown}
          label={t(isExpanded ? 'hideTalkingPoints' : 'showTalkingPoints')}
          background={null}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
    </Glass>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  content: { gap: SPACING.xs, padding: SPACING.lg, paddingBottom: SPACING.md },
  question: { marginRight: SPACING.xxl, marginBottom: SPACING.xs },
  point: { flexDirection: 'row', gap: SPACING.sm },
  pointText: { flex: 1 },
  toggle: { position: 'absolute', top: 6, right: SPACING.xs },
});
