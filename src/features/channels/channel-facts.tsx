import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/icon-tile';
import { SectionLabel } from '@/components/section-label';
import { Text } from '@/components/text';
import { SPACING } from '@/theme/tokens';

const FACTS = [
  { name: 'posting', icon: Send },
  { name: 'comments', icon: MessageCircleQuestionMark },
  { name: 'accountType', icon: BriefcaseBusiness },
] as const;

/** Says what Daytake does with its access to Instagram, and which accounts can give it. */
export function ChannelFacts(): ReactElement {
  const { t } = useTranslation('channels');
  return (
    <View style={styles.list}>
      <SectionLabel>{t('facts.title')}</SectionLabel>
      {FACTS.map(({ name, icon }) => (
        <View key={name} accessible style={styles.row}>
          <IconTile icon={icon} size={44} />
          <View style={styles.text}>
            <Text variant="bodyStrong">{t(`facts.${name}.label`)}</Text>
            <Text variant="footnote" color="textSecondary">
              {t(`facts.${name}.description`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
