import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Range } from '@/api/generated/types.gen';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { BrandCheckSheet } from '@/features/brand-check/brand-check-sheet';
import { padRange } from '@/features/editing/ranges';
import { getPostedWords } from '@/features/takes/take-cuts';
import type { LocalTake } from '@/features/takes/take-record';
import { useTakeStore } from '@/features/takes/use-takes';
import { SPACING } from '@/theme/tokens';

import type { Playback } from './playback';

/** A flagged phrase plays with this much of the speech on each side. */
const MOMENT_CONTEXT_MS = 500;

export function ReviewFooter({
  take,
  playback,
}: {
  take: LocalTake;
  playback: Playback;
}): ReactElement {
  const { t } = useTranslation('review');
  const store = useTakeStore();
  const [sheet, setSheet] = useState<'brandCheck' | 'missingCaptions' | null>(null);
  const closeSheet = () => setSheet(null);
  // The upload waits for a transcript that is still on its way.
  const lacksCaptions = take.captionsOn && take.status === 'failed';

  function openSheet(name: typeof sheet): void {
    playback.pause();
    setSheet(name);
  }

  function playMoment(range: Range): void {
    playback.previewEdited(padRange(range, MOMENT_CONTEXT_MS, take.durationMs));
  }

  function openSchedule(): void {
    closeSheet();
    store.sendTake(take.id);
    router.push(`/takes/${take.id}/schedule`);
  }

  return (
    <View style={styles.footer}>
      <Button
        variant="secondary"
        icon={ShieldCheck}
        label={t('brandCheck')}
        onPress={() => openSheet('brandCheck')}
        style={styles.button}
      />
      <Button
        label={t('schedule')}
        onPress={lacksCaptions ? () => openSheet('missingCaptions') : openSchedule}
        style={styles.button}
      />
      <BrandCheckSheet
        isOpen={sheet === 'brandCheck'}
        takeId={take.id}
        words={getPostedWords(take)}
        onPlayMoment={playMoment}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={sheet === 'missingCaptions'}
        destructive={false}
        title={t('missingCaptions.title')}
        message={t('missingCaptions.message')}
        confirmLabel={t('missingCaptions.confirm')}
        cancelLabel={t('missingCaptions.cancel')}
        onConfirm={openSchedule}
        onClose={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1, minWidth: '42%' },
});
