import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CreatorCards } from '@/components/creator-cards';
import { Text } from '@/components/text';
import { SPACING } from '@/theme/tokens';
import { useLayoutSize } from '@/utils/use-layout-size';

import { formatPlanDate } from './plan-text';
import { SampleCaption } from './sample-caption';
import { useEntitlement } from './subscription-provider';
import { getSubscriptionStatus, hasEnded, isSuspended } from './subscription-status';

/** With less room than this, the cards give way to the plans. */
const MIN_CARD_HEIGHT = 60;
const HORIZONTAL_CARD_HEIGHT = 72;
const MAX_CARD_HEIGHT = 240;
/** The width of the fan of cards, relative to its height. */
const FAN_ASPECT_RATIO = 1.45;

/** Takes the height that the rest of the Paywall leaves over. */
export function PaywallHero({ horizontal }: { horizontal: boolean }): ReactElement {
  const { t } = useTranslation('subscription');
  const { entitlement } = useEntitlement();
  const status = entitlement ? getSubscriptionStatus(entitlement) : 'none';
  const isReturning = hasEnded(status) || isSuspended(status);
  const title = isReturning ? t('paywall.returningTitle') : t('paywall.title');
  const date = formatPlanDate(entitlement?.expiresAt ?? null);
  const endNote = hasEnded(status) && (
    <Text variant="footnote" centered={!horizontal}>
      {t('paywall.ended', { date })}
    </Text>
  );

  if (horizontal) {
    return (
      <View style={styles.horizontalHero}>
        <View style={styles.row}>
          <Text role="heading" variant="heading" style={styles.horizontalTitle}>
            {title}
          </Text>
          <Cards style={styles.horizontalCards} />
        </View>
        {endNote}
      </View>
    );
  }
  return (
    <View style={styles.hero}>
      <Cards style={styles.cards} />
      <Text role="heading" variant="title" centered style={styles.title}>
        {title}
      </Text>
      {endNote}
    </View>
  );
}

function Cards({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const [{ height }, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={style}>
      {height >= MIN_CARD_HEIGHT && (
        <View style={StyleSheet.absoluteFill}>
          <CreatorCards height={height}>
            <SampleCaption />
          </CreatorCards>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm },
  cards: {
    flexGrow: 1,
    maxHeight: MAX_CARD_HEIGHT,
    marginBottom: SPACING.xs,
  },
  title: { fontSize: 28, lineHeight: 33 },
  horizontalHero: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  horizontalTitle: { flex: 1 },
  horizontalCards: { height: HORIZONTAL_CARD_HEIGHT, aspectRatio: FAN_ASPECT_RATIO },
});
