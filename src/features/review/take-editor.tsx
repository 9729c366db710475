import HardDrive from 'lucide-react-native/icons/hard-drive';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Word } from '@/api/generated/types.gen';
import { Banner } from '@/components/banner';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { FixedAreaText } from '@/components/text';
import { paginateCaptions } from '@/features/captions/pagination';
import { padRange } from '@/features/editing/ranges';
import { getRetainedRanges } from '@/features/editing/time-mapping';
import { getActiveCuts } from '@/features/takes/take-cuts';
import type { LocalTake } from '@/features/takes/take-record';
import { useHasSaveFailed, useTakeStore } from '@/features/takes/use-takes';
import { SCREEN_MARGIN, SPACING } from '@/theme/tokens';
import { useLayoutSize } from '@/utils/use-layout-size';

import { EditPanels, findPanel, type Panel } from './edit-panels';
import { PlayerStage } from './player-stage';
import { ReviewFooter } from './review-footer';
import { ReviewHeader } from './review-header';
import { Timeline } from './timeline';
import { useEditHistory } from './use-edit-history';
import { usePlayback } from './use-playback';
import { WordEditor } from './word-editor';

/** A take this new comes straight from the Recorder and plays by itself. A draft opens paused. */
const AUTOPLAY_AGE_MS = 10_000;
/** A word is replayed with this much of the speech on each side. */
const WORD_CONTEXT_MS = 500;

export function TakeEditor({ take, uri }: { take: LocalTake; uri: string }): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const store = useTakeStore();
  const hasSaveFailed = useHasSaveFailed(take.id);
  const [size, handleLayout] = useLayoutSize();
  const [panel, setPanel] = useState<Panel>('autoEdit');
  const [isExpanded, setIsExpanded] = useState(false);
  const [editedWord, setEditedWord] = useState<(Word & { index: number }) | null>(null);
  const [autoplay] = useState(() => Date.now() - Date.parse(take.createdAt) < AUTOPLAY_AGE_MS);
  const { applyEdit, undo, redo } = useEditHistory(take, (changes) => setPanel(findPanel(changes)));

  const { words, silences, durationMs, autoEditOn, restoredCuts, captionsOn, captionStyle } = take;
  const cuts = useMemo(
    () => getActiveCuts({ words, silences, durationMs, autoEditOn, restoredCuts }),
    [words, silences, durationMs, autoEditOn, restoredCuts],
  );
  const pages = useMemo(
    () => (captionsOn ? paginateCaptions({ words, cuts, style: captionStyle }) : []),
    [captionsOn, words, cuts, captionStyle],
  );
  const retainedRanges = getRetainedRanges(cuts, durationMs);
  const { player, playback, hasFailed } = usePlayback({ uri, retainedRanges, autoplay });
  const hasPanels = !editedWord && !isExpanded;
  // The player then holds the cover's frame, and the filmstrip stands in for the timeline.
  const isChoosingCover = hasPanels && panel === 'cover';

  function openWordEditor(word: Word, index: number): void {
    playback.pauseAt(word.startMs);
    setEditedWord({ ...word, index });
  }

  function closeWordEditor(): void {
    // The transcript reopens at the position of playback.
    if (editedWord) playback.pauseAt(editedWord.startMs);
    setEditedWord(null);
  }

  const editorHeader = (
    <ScreenHeader
      title={t('editor.title')}
      leading={<IconButton icon={X} label={t('common:cancel')} onPress={closeWordEditor} />}
    />
  );
  const expandButton = (
    <IconButton
      icon={isExpanded ? Minimize2 : Maximize2}
      label={t(isExpanded ? 'player.collapse' : 'player.expand')}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
  const historyButtons = (
    <>
      <IconButton icon={Redo2} label={t('redo')} disabled={!redo} onPress={() => redo?.()} />
      <IconButton icon={Undo2} label={t('common:undo')} disabled={!undo} onPress={() => undo?.()} />
    </>
  );

  return (
    <Screen
      scrollable={false}
      header={editedWord ? editorHeader : <ReviewHeader take={take} playback={playback} />}
      footer={!editedWord && <ReviewFooter take={take} playback={playback} />}>
      <FixedAreaText>
        <View onLayout={handleLayout} style={styles.content}>
          {hasSaveFailed && (
            <View style={styles.section}>
              <Banner
                tone="error"
                icon={HardDrive}
                message={t('saveFailed')}
                action={{
                  label: t('common:tryAgain'),
                  onPress: () => void store.saveTake(take.id),
                }}
              />
            </View>
          )}
          <PlayerStage
            {...{ player, playback, hasFailed, pages, captionStyle }}
            onPress={isChoosingCover ? undefined : () => playback.togglePlaying()}
            leading={hasPanels && expandButton}
            trailing={hasPanels && historyButtons}
          />
          {editedWord ? (
            <WordEditor
              words={words}
              index={editedWord.index}
              onListen={() =>
                playback.previewOriginal(padRange(editedWord, WORD_CONTEXT_MS, durationMs))
              }
              onSave={(nextWords) => applyEdit({ words: nextWords })}
              onClose={closeWordEditor}
            />
          ) : (
            <View style={styles.section}>
              {!isChoosingCover && (
                <Timeline
                  {...{ playback, cuts, durationMs }}
                  levels={take.levels}
                  trailing={isExpanded && expandButton}
                />
              )}
              {!isExpanded && (
                <EditPanels
                  {...{ take, cuts, playback, panel }}
                  availableHeight={size.height}
                  onPanelChange={setPanel}
                  onEdit={applyEdit}
                  onFixWord={openWordEditor}
                />
              )}
            </View>
          )}
        </View>
      </FixedAreaText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.md },
  section: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
