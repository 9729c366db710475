import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Newspaper from 'lucide-react-native/icons/newspaper';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Prompt } from '@/api/generated/types.gen';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

const SOURCE_ICONS: Record<Prompt['sourceKind'], LucideIcon> = {
  comments: MessageCircle,
  feed: Newspaper,
  notes: NotebookPen,
  take: Repeat,
  topic: Lightbulb,
};

/** Says where a prompt came from, and expands to why it was picked and how to answer it. */
export function PromptSource({ prompt }: { prompt: Prompt }): ReactElement {
  const { t } = useTranslation('feed');
  const backgroundColor = useColors().background;
  const [isExpanded, setIsExpanded] = useState(false);
  const source = prompt.sourceSummary ?? prompt.context;

  return (
    <View>
      <Touchable
        label={`${source}. ${t('card.why')}`}
        aria-expanded={isExpanded}
        pressedScale={0.98}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}>
        <Icon icon={SOURCE_ICONS[prompt.sourceKind]} size={15} color="textSecondary" />
        <Text variant="footnote" color="textSecondary" style={styles.text}>
          {source}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={15} color="textSecondary" />
      </Touchable>
      {isExpanded && (
        <View style={[styles.details, { backgroundColor }]}>
          <Text variant="sectionLabel" color="textSecondary">
            {t('card.why')}
          </Text>
          <Text>{prompt.reason}</Text>
          <Text variant="sectionLabel" color="textSecondary" style={styles.pointsLabel}>
            {t('card.talkingPoints')}
          </Text>
          {prompt.talkingPoints.map((point, index) => (
            <View key={index} style={styles.point}>
              <Text color="textSecondary" tabular>
                {index + 1}
              </Text>
              <Text style={styles.text}>{point}</Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: SPACING.md,
  },
  text: { flexShrink: 1 },
  details: {
    gap: SPACING.xs,
    marginBottom: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.thumbnail,
  },
  pointsLabel: { marginTop: SPACING.sm },
  point: { flexDirection: 'row', gap: SPACING.sm },
});
