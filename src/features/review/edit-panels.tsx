import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Range, Word } from '@/api/generated/types.gen';
import { SegmentedControl } from '@/components/segmented-control';
import { getRetainedRanges } from '@/features/editing/time-mapping';
import type { LocalTake, TakeEdit } from '@/features/takes/take-record';
import { RADIUS, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

import { AutoEditPanel } from './auto-edit-panel';
import { CaptionsPanel } from './captions-panel';
import { CoverPanel } from './cover-panel';
import { DeliveryFeedback } from './delivery-feedback';
import type { Playback } from './playback';
import { TranscriptStatus } from './transcript-status';
import type { EditHandler } from './use-edit-history';
import { WordsPanel } from './words-panel';

const PANELS = ['autoEdit', 'captions', 'words', 'cover'] as const;

export type Panel = (typeof PANELS)[number];

/** The height of the shorter panels, so that switching between them does not resize the player. */
const MIN_PANEL_HEIGHT = 128;
/** Shares of the available height. */
const MAX_PANEL_RATIO = 0.45;
const WORDS_PANEL_RATIO = 0.4;
/** On a screen with less height, the feedback line shows under the first panel only. */
const COMPACT_HEIGHT = 480;

/** Returns the panel in which `changes` are made. */
export function findPanel(changes: Partial<TakeEdit>): Panel {
  if ('words' in changes) return 'words';
  if ('coverTimeMs' in changes) return 'cover';
  return 'captionsOn' in changes ? 'captions' : 'autoEdit';
}

interface EditPanelsProps {
  take: LocalTake;
  cuts: readonly Range[];
  playback: Playback;
  panel: Panel;
  /** The height that the panels share with the player and the timeline. */
  availableHeight: number;
  onPanelChange(panel: Panel): void;
  onEdit: EditHandler;
  onFixWord(word: Word, index: number): void;
}

export function EditPanels({
  take,
  cuts,
  playback,
  panel,
  availableHeight,
  onPanelChange,
  onEdit,
  onFixWord,
}: EditPanelsProps): ReactElement {
  const { t } = useTranslation('review');
  const cardStyle = [styles.card, { backgroundColor: useColors().surface }];
  const hasWords = take.words.length > 0;
  const panelProps = { take, playback, onEdit };

  function renderShortPanel(): ReactElement {
    if (panel === 'captions') return <CaptionsPanel take={take} onEdit={onEdit} />;
    if (panel === 'cover') {
      return (
        <CoverPanel {...panelProps} retainedRanges={getRetainedRanges(cuts, take.durationMs)} />
      );
    }
    return hasWords ? <AutoEditPanel {...panelProps} /> : <TranscriptStatus take={take} />;
  }

  return (
    <>
      <SegmentedControl
        segments={PANELS.map((value) => ({ value, label: t(`panels.${value}`) }))}
        value={panel}
        onChange={onPanelChange}
      />
      {panel === 'words' && hasWords ? (
        <View style={[cardStyle, styles.clipped, { height: availableHeight * WORDS_PANEL_RATIO }]}>
          <WordsPanel words={take.words} {...{ cuts, playback, onEdit, onFixWord }} />
        </View>
      ) : (
        // Scrolls only with a large system font.
        <ScrollView
          alwaysBounceVertical={false}
          style={[cardStyle, { maxHeight: availableHeight * MAX_PANEL_RATIO }]}
          contentContainerStyle={styles.content}>
          {renderShortPanel()}
        </ScrollView>
      )}
      {(availableHeight >= COMPACT_HEIGHT || (panel === 'autoEdit' && hasWords)) && (
        <DeliveryFeedback take={take} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 0, minHeight: MIN_PANEL_HEIGHT, borderRadius: RADIUS.card },
  clipped: { overflow: 'hidden' },
  content: {
    minHeight: MIN_PANEL_HEIGHT,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
});
