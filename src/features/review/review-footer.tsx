import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { BrandCheckSheet } from '@/features/brand-check/brand-check-sheet';
import { getPostedWords } from '@/features/takes/take-cuts';
import type { LocalTake } from '@/features/takes/take-record';
import { useTakeStore } from '@/features/takes/use-takes';
import { SPACING } from '@/theme/tokens';

import type { Playback } from './playback';

/** A flagged phrase plays from this long before its first word. */
const MOMENT_LEAD_MS = 300;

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
  const isTranscribed = take.status === 'ready';

  function openSheet(name: typeof sheet): void {
    playback.pause();
    setSheet(name);
  }

  function playMoment(startMs: number): void {
    closeSheet();
    playback.seek(Math.max(startMs - MOMENT_LEAD_MS, 0));
    playback.play();
  }

  function openSchedule(): void {
    closeSheet();
    store.sendTake(take.id);
    router.push(`/takes/${take.id}/schedule`);
  }

  function scheduleWithoutCaptions(): void {
    store.editTake(take.id, { captionsOn: false });
    openSchedule();
  }

  return (
    <View style={styles.footer}>
      <Button
        variant="secondary"
        icon={ShieldCheck}
        label={t('brandCheck')}
        disabled={!isTranscribed}
        onPress={() => openSheet('brandCheck')}
        style={styles.button}
      />
      <Button
        label={t('schedule')}
        onPress={
          take.captionsOn && !isTranscribed ? () => openSheet('missingCaptions') : openSchedule
        }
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
        onConfirm={scheduleWithoutCaptions}
        onClose={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1, minWidth: '42%' },
});
