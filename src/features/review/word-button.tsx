import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { includesTime } from '@/features/editing/ranges';
import { RADIUS } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

import type { Playback } from './playback';
import type { TranscriptWord } from './transcript-rows';
import { usePlaybackValue } from './use-playback';

export const WORD_HEIGHT = 40;
const HIT_SLOP = { top: 2, bottom: 2 };
const BLANK_WORD = '···';

interface WordButtonProps extends Omit<TranscriptWord, 'index'> {
  playback: Playback;
  isCut: boolean;
  isSelected: boolean;
  onPress(): void;
}

/** Follows playback by itself, so that only the words whose highlight changes render. */
export function WordButton({
  word,
  activeRange,
  playback,
  isCut,
  isSelected,
  onPress,
}: WordButtonProps): ReactElement {
  const { t } = useTranslation('review');
  const colors = useColors();
  const isActive = usePlaybackValue(playback, (timeMs) => includesTime(activeRange, timeMs));
  const name = word.text || t('words.blank');
  const inactiveColor = word.filler ? 'accentText' : 'text';

  return (
    <Pressable
      role="button"
      aria-label={word.filler ? t('words.fillerLabel', { text: name }) : name}
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}>
      <View
        testID={isActive ? 'active-word' : undefined}
        style={[
          styles.pill,
          word.filler && { backgroundColor: colors.accentSurface },
          isActive && { backgroundColor: colors.text },
          isSelected && { borderColor: colors.accent },
        ]}>
        <Text
          variant="callout"
          color={isActive ? 'background' : inactiveColor}
          style={isCut && styles.cut}>
          {word.text || BLANK_WORD}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: WORD_HEIGHT, maxWidth: '100%', justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  pill: {
    paddingHorizontal: 3,
    paddingVertical: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.thumbnail,
  },
  cut: { textDecorationLine: 'line-through' },
});
