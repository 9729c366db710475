import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { IconButton } from '@/components/icon-button';
import { ScreenHeader } from '@/components/screen-header';
import { useShowToast } from '@/components/toast';
import { ShareSheet } from '@/features/export/share-sheet';
import { useRemoveTake } from '@/features/posts/post-mutations';
import type { LocalTake } from '@/features/takes/take-record';
import { useTakeStore } from '@/features/takes/use-takes';

import type { Playback } from './playback';

export function ReviewHeader({
  take,
  playback,
}: {
  take: LocalTake;
  playback: Playback;
}): ReactElement {
  const { t } = useTranslation('review');
  const store = useTakeStore();
  const removeTake = useRemoveTake();
  const showToast = useShowToast();
  const [sheet, setSheet] = useState<'discard' | 'share' | null>(null);
  const closeSheet = () => setSheet(null);

  function openSheet(name: typeof sheet): void {
    playback.pause();
    setSheet(name);
  }

  async function saveDraft(): Promise<void> {
    // After a failure the screen stays open, and its banner says what to do.
    if (!(await store.saveTake(take.id))) return;
    showToast({ message: t('draftSaved') });
    router.dismissTo('/queue');
  }

  async function discardTake(): Promise<void> {
    closeSheet();
    if (router.canDismiss()) router.dismissAll();
    else router.replace('/');
    await removeTake(take.id);
    showToast({ message: t('discard.done'), icon: Trash2 });
  }

  return (
    <>
      <ScreenHeader
        title={t('title')}
        leading={
          <>
            <IconButton
              icon={Trash2}
              label={t('discard.action')}
              onPress={() => openSheet('discard')}
            />
            <IconButton icon={Share} label={t('share')} onPress={() => openSheet('share')} />
          </>
        }
        trailing={<Button compact variant="secondary" label={t('saveDraft')} onPress={saveDraft} />}
      />
      <ConfirmSheet
        isOpen={sheet === 'discard'}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        onConfirm={discardTake}
        onClose={closeSheet}
      />
      <ShareSheet takeId={take.id} isOpen={sheet === 'share'} onClose={closeSheet} />
    </>
  );
}
