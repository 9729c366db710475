import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Text } from '@/components/text';
import { Toggle } from '@/components/toggle';
import { calculateCuts } from '@/features/editing/cuts';
import type { Cut } from '@/features/editing/gap-cuts';
import { isSameRange, padRange, sumLengthsMs } from '@/features/editing/ranges';
import { isCutRestored } from '@/features/takes/take-cuts';
import type { LocalTake } from '@/features/takes/take-record';
import { SPACING } from '@/theme/tokens';
import { formatDuration } from '@/utils/format-duration';

import { CutChip } from './cut-chip';
import { PanelHeader } from './panel-header';
import type { Playback } from './playback';
import type { EditHandler } from './use-edit-history';

/** A cut's preview includes this much of the speech on each side. */
const PREVIEW_CONTEXT_MS = 700;

interface AutoEditPanelProps {
  take: LocalTake;
  playback: Playback;
  onEdit: EditHandler;
}

export function AutoEditPanel({ take, playback, onEdit }: AutoEditPanelProps): ReactElement {
  const { t } = useTranslation('review');
  const { autoEditOn, restoredCuts, durationMs } = take;
  const cuts = calculateCuts(take);
  const appliedCuts = cuts.filter((cut) => !isCutRestored(cut, restoredCuts));
  const savedMs = sumLengthsMs(appliedCuts);
  const savedSeconds = savedMs < 950 ? Math.round(savedMs / 100) / 10 : Math.round(savedMs / 1000);

  const fillerCount = appliedCuts.flatMap((cut) => cut.fillers).length;
  const pauseCount = appliedCuts.filter((cut) => cut.fillers.length === 0).length;
  const counts = [
    fillerCount > 0 && t('autoEdit.fillerCount', { count: fillerCount }),
    pauseCount > 0 && t('autoEdit.pauseCount', { count: pauseCount }),
  ]
    .filter(Boolean)
    .join(', ');

  function getHeading(): { title: string; detail: string } {
    const title = t('panels.autoEdit');
    if (cuts.length === 0) return { title, detail: t('autoEdit.nothingToCut') };
    if (appliedCuts.length === 0) return { title, detail: t('autoEdit.allRestored') };
    if (!autoEditOn) return { title, detail: t('autoEdit.offer', { count: savedSeconds }) };
    return {
      title: t('autoEdit.saved', { count: savedSeconds }),
      detail: t('autoEdit.summary', {
        before: formatDuration(durationMs),
        after: formatDuration(durationMs - savedMs),
        counts,
      }),
    };
  }

  function toggleCut(cut: Cut): void {
    onEdit({
      restoredCuts: isCutRestored(cut, restoredCuts)
        ? restoredCuts.filter((restoredCut) => !isSameRange(restoredCut, cut))
        : [...restoredCuts, { startMs: cut.startMs, endMs: cut.endMs }],
    });
  }

  return (
    <>
      <PanelHeader
        {...getHeading()}
        trailing={
          <Toggle
            label={t('panels.autoEdit')}
            value={autoEditOn}
            onChange={(value) => onEdit({ autoEditOn: value })}
          />
        }
      />
      {autoEditOn && cuts.length > 0 ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.chipList}
          contentContainerStyle={styles.chips}>
          {cuts.map((cut) => (
            <CutChip
              key={cut.startMs}
              cut={cut}
              isRestored={isCutRestored(cut, restoredCuts)}
              onPreview={() =>
                playback.previewOriginal(padRange(cut, PREVIEW_CONTEXT_MS, durationMs))
              }
              onToggle={() => toggleCut(cut)}
            />
          ))}
        </ScrollView>
      ) : (
        <Text variant="footnote" color="textSecondary" style={styles.explanation}>
          {appliedCuts.length > 0
            ? t('autoEdit.explanation', { counts })
            : t('autoEdit.markFillers')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chipList: { flexGrow: 0 },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  explanation: { paddingHorizontal: SPACING.lg },
});
