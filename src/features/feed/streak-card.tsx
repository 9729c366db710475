import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Skeleton } from '@/components/skeleton';
import { Text } from '@/components/text';
import { ANIMATION_DURATION_MS, RADIUS, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';
import { dayjs } from '@/utils/dayjs';
import { useLayoutSize } from '@/utils/use-layout-size';

import type { Streak } from './streak';
import { useStreak } from './streak-queries';

const CARD_HEIGHT = 66;
const MIN_WIDE_CARD_WIDTH = 340;

export function StreakCard({ nowMs }: { nowMs: number }): ReactElement | null {
  const { t } = useTranslation('feed');
  const { streak, isLoading } = useStreak(nowMs);
  const [{ width }, handleLayout] = useLayoutSize();
  const dotSize = width > 0 && width < MIN_WIDE_CARD_WIDTH ? 14 : 20;

  if (!streak) return isLoading ? <Skeleton height={CARD_HEIGHT} radius={RADIUS.card} /> : null;

  const { dayCount, isRecordedToday, week } = streak;
  const title = dayCount > 0 ? t('streak.title', { count: dayCount }) : t('streak.none');
  const nextStep =
    dayCount > 0 ? t('streak.extend', { dayCount: dayCount + 1 }) : t('streak.start');
  const message = isRecordedToday ? t('streak.done') : nextStep;
  const weekSummary = t('streak.week', { count: week.filter((day) => day.isRecorded).length });

  return (
    <Card
      accessible
      role="img"
      aria-label={`${title}. ${message}. ${weekSummary}`}
      onLayout={handleLayout}
      style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.title}>
          <StreakFlame dayCount={dayCount} />
          <Text variant="headline" style={styles.titleText}>
            {title}
          </Text>
        </View>
        <Text variant="footnote" color="textSecondary">
          {message}
        </Text>
      </View>
      <View style={[styles.week, { gap: dotSize / 5 }]}>
        {week.map((day, index) => (
          <WeekDay key={day.day} {...day} size={dotSize} isToday={index === week.length - 1} />
        ))}
      </View>
    </Card>
  );
}

function StreakFlame({ dayCount }: { dayCount: number }): ReactElement {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const previousDayCount = useRef(dayCount);

  useEffect(() => {
    const timing = { duration: ANIMATION_DURATION_MS };
    if (dayCount > previousDayCount.current) {
      scale.set(withSequence(withTiming(1.5, timing), withTiming(1, timing)));
    }
    previousDayCount.current = dayCount;
  }, [dayCount, scale]);

  return (
    <Animated.View style={scaleStyle}>
      <Icon icon={Flame} size={18} color="accentText" filled={dayCount > 0} />
    </Animated.View>
  );
}

type WeekDayProps = Streak['week'][number] & { size: number; isToday: boolean };

function WeekDay({ day, isRecorded, size, isToday }: WeekDayProps): ReactElement {
  const colors = useColors();
  const openStyle = isToday
    ? [styles.today, { borderColor: colors.accentText }]
    : { backgroundColor: colors.surfaceRaised };

  return (
    <View style={styles.day}>
      <View
        style={[
          styles.dot,
          { width: size, height: size },
          isRecorded ? { backgroundColor: colors.accent } : openStyle,
        ]}>
        {isRecorded && <Icon icon={Check} size={size * 0.6} color="onAccent" strokeWidth={3.5} />}
      </View>
      <Text
        variant="caption"
        color={isToday ? 'text' : 'textSecondary'}
        maxFontSizeMultiplier={1.3}>
        {dayjs.utc(day).format('dd').charAt(0)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  summary: { flex: 1, gap: 2 },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  titleText: { flexShrink: 1 },
  week: { flexDirection: 'row' },
  day: { alignItems: 'center', gap: SPACING.xs },
  dot: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  today: { borderWidth: 2, borderStyle: 'dashed' },
});
