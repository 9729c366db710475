import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { Cut } from '@/features/editing/gap-cuts';
import { getLengthMs } from '@/features/editing/ranges';
import { removePunctuation } from '@/features/editing/word-edits';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';
import { formatDuration } from '@/utils/format-duration';

interface CutChipProps {
  cut: Cut;
  isRestored: boolean;
  onPreview(): void;
  onToggle(): void;
}

/** One cut, with a button that plays what it removes and one that restores or reapplies it. */
export function CutChip({ cut, isRestored, onPreview, onToggle }: CutChipProps): ReactElement {
  const { t } = useTranslation('review');
  const colors = useColors();
  const color = isRestored ? 'text' : 'accentText';
  const fillerText = cut.fillers.map(removePunctuation).join(' ').trim();
  const fallbackName = t(cut.fillers.length > 0 ? 'cut.sound' : 'cut.pause');
  const name = fillerText ? t('cut.filler', { text: fillerText }) : fallbackName;
  const time = formatDuration(cut.startMs);
  const seconds = Math.max(getLengthMs(cut) / 1000, 0.1).toFixed(1);

  return (
    <View
      style={[
        styles.chip,
        { backgroundColor: isRestored ? colors.surfaceRaised : colors.accentSurface },
      ]}>
      <Touchable
        label={t('cut.preview', { name, time })}
        onPress={onPreview}
        style={styles.preview}>
        <Icon icon={Play} size={12} color={color} filled />
        <View>
          <Text variant="footnoteStrong" color={color} numberOfLines={1} style={styles.name}>
            {name} {time}
          </Text>
          <Text variant="caption" color={color}>
            {isRestored ? t('cut.kept') : t('cut.length', { seconds })}
          </Text>
        </View>
      </Touchable>
      <View style={[styles.divider, { backgroundColor: colors.surface }]} />
      <Touchable
        label={t(isRestored ? 'cut.reapply' : 'cut.restore', { name, time })}
        onPress={onToggle}
        pressedScale={0.85}
        style={styles.toggle}>
        <Icon icon={isRestored ? Scissors : RotateCcw} size={16} color={color} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', borderRadius: RADIUS.button },
  preview: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  name: { maxWidth: 200 },
  divider: { width: 1.5 },
  toggle: { width: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
