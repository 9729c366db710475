import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { CheckMark } from '@/components/check-mark';
import { Icon } from '@/components/icon';
import { Skeleton } from '@/components/skeleton';
import { StatusLabel } from '@/components/status-label';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { formatPostTime, type Clock } from '@/features/posts/format-post-time';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';
import { playSelectionHaptic } from '@/utils/haptics';

import { getInstantMs } from './local-time';
import { PostingHoursSheet } from './posting-hours-sheet';
import type { Suggestion } from './suggested-time';
import { getSuggestionReason } from './suggestion-reason';
import type { PostHistoryState } from './use-post-history';

const ICON_SIZE = 22;

interface SuggestionCardProps {
  suggestion: Suggestion;
  history: PostHistoryState;
  clock: Clock;
  isSelected: boolean;
  onSelect(): void;
}

export function SuggestionCard(props: SuggestionCardProps): ReactElement {
  const { suggestion, history, clock, isSelected, onSelect } = props;
  const { t } = useTranslation('schedule');
  const colors = useColors();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (history.status === 'loading') return <Skeleton height={92} radius={RADIUS.card} />;

  const { localTime, startTime, isTaken } = suggestion;
  const isHistoryLoaded = history.status === 'loaded';
  const time = formatPostTime(getInstantMs(localTime, clock.timezone), clock);
  const freeTime = formatPostTime(getInstantMs(startTime, clock.timezone), clock, 'inline');
  // On a narrow screen, the title wraps before the time rather than inside it.
  const title = t('suggestion.title', { time: time.replaceAll(' ', '\u00A0') });
  const reason = getSuggestionReason(suggestion, isHistoryLoaded);
  const hasFreeDay = startTime.date !== localTime.date;
  const cardColors = isSelected
    ? { backgroundColor: colors.accentSurface, borderColor: colors.accent }
    : { borderColor: colors.surface };

  return (
    <Card style={[styles.card, cardColors]}>
      <Touchable
        role="radio"
        label={title}
        aria-checked={isSelected}
        pressedScale={0.98}
        onPress={() => {
          playSelectionHaptic();
          onSelect();
        }}
        style={[styles.row, styles.titleRow]}>
        <Icon icon={Sparkles} size={ICON_SIZE} color="accentText" />
        <Text variant="headline" style={[styles.text, styles.title]}>
          {title}
        </Text>
        <CheckMark checked={isSelected} />
      </Touchable>
      <Touchable
        label={reason}
        accessibilityHint={t('suggestion.reasonHint')}
        disabled={!isHistoryLoaded}
        pressedScale={0.98}
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetOpen(true);
        }}
        style={[styles.row, styles.reasonRow]}>
        <Text variant="footnote" color="textSecondary" style={styles.text}>
          {reason}
        </Text>
        {isHistoryLoaded && <Icon icon={ChartColumn} size={18} color="accentText" />}
      </Touchable>
      {isTaken && (
        <View style={styles.notice}>
          <StatusLabel
            icon={CalendarCheck}
            color="warning"
            label={
              hasFreeDay ? t('suggestion.takenWithFreeDay', { freeTime }) : t('suggestion.taken')
            }
          />
        </View>
      )}
      <PostingHoursSheet
        isOpen={isSheetOpen}
        publishedCounts={history.publishedCounts}
        suggestion={suggestion}
        timezone={clock.timezone}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}

const INSET = 14;
const TEXT_INSET = INSET + ICON_SIZE + SPACING.md;

const styles = StyleSheet.create({
  card: { padding: 0, borderWidth: 2 },
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', gap: SPACING.md },
  titleRow: { alignItems: 'center', paddingHorizontal: INSET, paddingTop: SPACING.md },
  reasonRow: {
    paddingLeft: TEXT_INSET,
    paddingRight: INSET + 3,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  text: { flex: 1 },
  title: { fontSize: 16 },
  notice: { paddingLeft: TEXT_INSET, paddingRight: INSET, paddingBottom: INSET },
});
