import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Pencil from 'lucide-react-native/icons/pencil';
import Scissors from 'lucide-react-native/icons/scissors';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Range, Word } from '@/api/generated/types.gen';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { areOverlapping } from '@/features/editing/ranges';
import { toggleFiller } from '@/features/editing/word-edits';
import { SPACING, TOUCH_TARGET } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';
import { formatDuration } from '@/utils/format-duration';

import type { Playback } from './playback';
import { findRowIndex, groupIntoRows, type TranscriptRow } from './transcript-rows';
import type { EditHandler } from './use-edit-history';
import { WORD_HEIGHT, WordButton } from './word-button';

/** The list stays where it is for this long after the creator touches it. */
const FOLLOW_DELAY_MS = 2500;

interface WordsPanelProps {
  words: readonly Word[];
  cuts: readonly Range[];
  playback: Playback;
  onEdit: EditHandler;
  onFixWord(word: Word, index: number): void;
}

export function WordsPanel({
  words,
  cuts,
  playback,
  onEdit,
  onFixWord,
}: WordsPanelProps): ReactElement {
  const { t } = useTranslation('review');
  const colors = useColors();
  const rows = useMemo(() => groupIntoRows(words), [words]);
  // A start time still names the same word after an undo has shifted the indexes.
  const [selectedStartMs, setSelectedStartMs] = useState<number | null>(null);
  // The toolbar must not act on a word that has scrolled out of view.
  const clearSelection = useCallback(() => setSelectedStartMs(null), []);
  const { listRef, initialRowIndex, suspendFollowing } = useFollowingList(
    rows,
    playback,
    clearSelection,
  );
  const selectedIndex = words.findIndex((word) => word.startMs === selectedStartMs);
  const selectedWord = words[selectedIndex];

  function selectWord(word: Word, index: number): void {
    suspendFollowing();
    setSelectedStartMs(word.startMs);
    playback.pauseAt(word.startMs);
    if (index === selectedIndex) onFixWord(word, index);
  }

  function renderRow({ item: row }: { item: TranscriptRow }): ReactElement {
    return (
      <View style={styles.row}>
        <View style={styles.time}>
          <Text variant="caption" color="textSecondary" tabular aria-hidden>
            {formatDuration(row.startMs)}
          </Text>
        </View>
        <View style={styles.words}>
          {row.words.map(({ word, index, activeRange }, position) => (
            <WordButton
              key={position}
              word={word}
              activeRange={activeRange}
              playback={playback}
              isCut={cuts.some((cut) => areOverlapping(cut, word))}
              isSelected={index === selectedIndex}
              onPress={() => selectWord(word, index)}
            />
          ))}
        </View>
      </View>
    );
  }

  return (
    <View style={styles.panel}>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        initialScrollIndex={initialRowIndex}
        onScrollBeginDrag={suspendFollowing}
        onScrollEndDrag={suspendFollowing}
        contentContainerStyle={styles.list}
      />
      <View style={[styles.toolbar, { borderColor: colors.border }]}>
        {selectedWord ? (
          <>
            <Button
              compact
              variant="plain"
              icon={Pencil}
              label={t('words.fix')}
              onPress={() => onFixWord(selectedWord, selectedIndex)}
              style={styles.action}
            />
            <Button
              compact
              variant="plain"
              icon={Scissors}
              label={t(selectedWord.filler ? 'words.unmarkFiller' : 'words.markFiller')}
              onPress={() => onEdit({ words: toggleFiller(words, selectedIndex) })}
              style={styles.action}
            />
          </>
        ) : (
          <Text variant="footnote" color="textSecondary" centered style={styles.hint}>
            {t('words.hint')}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Scrolls the list to the row that is playing, without a render. */
function useFollowingList(rows: TranscriptRow[], playback: Playback, onFollow: () => void) {
  const listRef = useRef<FlashListRef<TranscriptRow>>(null);
  const [initialRowIndex] = useState(() => findRowIndex(rows, playback.getTimeMs()));
  const followedIndexRef = useRef<number | null>(initialRowIndex);
  const touchedAtMsRef = useRef(0);

  useEffect(
    () =>
      playback.subscribe(() => {
        const index = findRowIndex(rows, playback.getTimeMs());
        const isSuspended = Date.now() - touchedAtMsRef.current < FOLLOW_DELAY_MS;
        if (isSuspended || index === followedIndexRef.current) return;
        followedIndexRef.current = index;
        if (playback.getIsPlaying()) onFollow();
        void listRef.current?.scrollToIndex({ index, animated: true, viewPosition: 0.3 });
      }),
    [playback, rows, onFollow],
  );

  function suspendFollowing(): void {
    touchedAtMsRef.current = Date.now();
    followedIndexRef.current = null;
  }

  return { listRef, initialRowIndex, suspendFollowing };
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  list: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.xs },
  time: { height: WORD_HEIGHT, justifyContent: 'center', paddingLeft: SPACING.xs },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  toolbar: {
    minHeight: TOUCH_TARGET + 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.xs },
  hint: { flex: 1 },
});
