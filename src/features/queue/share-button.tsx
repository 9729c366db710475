import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/icon-button';
import { ShareSheet } from '@/features/export/share-sheet';

/** Review is closed to a take that has a post, so its detail offers Share as well. */
export function ShareButton({ takeId }: { takeId: string }): ReactElement {
  const { t } = useTranslation('queue');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Share} label={t('detail.share')} onPress={() => setIsOpen(true)} />
      <ShareSheet takeId={takeId} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
