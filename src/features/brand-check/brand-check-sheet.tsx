import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Range, Word } from '@/api/generated/types.gen';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { Sheet } from '@/components/sheet';

import { CheckReport, CheckReportSkeleton } from './check-report';
import { useBrandCheck } from './use-brand-check';

interface BrandCheckSheetProps {
  isOpen: boolean;
  onClose(): void;
  takeId: string;
  /** The words that will be posted, with spelling fixes and cuts applied. */
  words: Word[];
  /** Plays a flagged phrase. `range` is in the same timeline as `words`. */
  onPlayMoment(range: Range): void;
}

export function BrandCheckSheet({
  isOpen,
  onClose,
  takeId,
  words,
  onPlayMoment,
}: BrandCheckSheetProps): ReactElement {
  const { t } = useTranslation(['brandCheck', 'common']);
  const view = useBrandCheck({ takeId, words, isEnabled: isOpen });

  function openGuidelines(): void {
    onClose();
    router.push('/settings/brand-guidelines');
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      {view.status === 'noGuidelines' && (
        <EmptyState
          icon={ShieldCheck}
          title={t('noGuidelines.title')}
          message={t('noGuidelines.message')}
          action={{ label: t('noGuidelines.action'), onPress: openGuidelines }}
        />
      )}
      {view.status === 'noWords' && (
        <EmptyState icon={MicOff} title={t('noWords.title')} message={t('noWords.message')} />
      )}
      {view.status === 'waiting' && (
        <EmptyState
          icon={CloudOff}
          title={t('common:waitingForConnection')}
          message={t('waiting')}
        />
      )}
      {view.status === 'failed' && (
        <ErrorState title={t('failed')} error={view.error} onRetry={view.retry} />
      )}
      {view.status === 'checking' && <CheckReportSkeleton />}
      {view.status === 'ready' && (
        <CheckReport
          check={view.check}
          staleReason={view.staleReason}
          onCheckAgain={view.checkAgain}
          onPlayMoment={onPlayMoment}
          onEditGuidelines={openGuidelines}
        />
      )}
      <Button label={t('common:done')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
