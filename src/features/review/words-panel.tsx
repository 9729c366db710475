import Pencil from 'lucide-react-native/icons/pencil';
import Scissors from 'lucide-react-native/icons/scissors';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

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
/** The time that the list needs to render and measure more rows. */
const SCROLL_RETRY_DELAY_MS = 50;
const ROW_VIEW_POSITION = 0.3;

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
  const { listRef, suspendFollowing, approachRow } = useFollowingList(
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
      <FlatList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        initialNumToRender={4}
        windowSize={7}
        onScrollToIndexFailed={approachRow}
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
  const listRef = useRef<FlatList<TranscriptRow>>(null);
  const followedIndexRef = useRef<number | null>(null);
  const touchedAtMsRef = useRef(0);
  const retryTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    function followPlayback(): void {
      const index = findRowIndex(rows, playback.getTimeMs());
      const isSuspended = Date.now() - touchedAtMsRef.current < FOLLOW_DELAY_MS;
      if (isSuspended || index === followedIndexRef.current || rows.length === 0) return;
      followedIndexRef.current = index;
      if (playback.getIsPlaying()) onFollow();
      listRef.current?.scrollToIndex({ index, viewPosition: ROW_VIEW_POSITION });
    }

    followPlayback();
    const unsubscribe = playback.subscribe(followPlayback);
    return () => {
      unsubscribe();
      clearTimeout(retryTimerRef.current);
    };
  }, [playback, rows, onFollow]);

  /** Rows differ in height, so the list can scroll only to a row that it has rendered. */
  function approachRow({
    index,
    averageItemLength,
  }: {
    index: number;
    averageItemLength: number;
  }): void {
    listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
    clearTimeout(retryTimerRef.current);
    retryTimerRef.current = setTimeout(() => {
      if (index !== followedIndexRef.current) return;
      listRef.current?.scrollToIndex({ index, animated: false, viewPosition: ROW_VIEW_POSITION });
    }, SCROLL_RETRY_DELAY_MS);
  }

  function suspendFollowing(): void {
    touchedAtMsRef.current = Date.now();
    followedIndexRef.current = null;
  }

  return { listRef, suspendFollowing, approachRow };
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
