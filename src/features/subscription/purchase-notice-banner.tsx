import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import UserRound from 'lucide-react-native/icons/user-round';
import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '@/components/banner';

import type { PurchaseNotice } from './use-purchase-flow';

const APPEARANCES: Record<PurchaseNotice, Pick<ComponentProps<typeof Banner>, 'icon' | 'tone'>> = {
  cancelled: { icon: Info, tone: 'neutral' },
  nothingToRestore: { icon: Info, tone: 'neutral' },
  pending: { icon: Clock, tone: 'info' },
  unconfirmed: { icon: Clock, tone: 'info' },
  ownedByAnotherAccount: { icon: UserRound, tone: 'warning' },
  failed: { icon: CircleAlert, tone: 'error' },
  restoreFailed: { icon: CircleAlert, tone: 'error' },
  serverUnavailable: { icon: CircleAlert, tone: 'error' },
};

export function PurchaseNoticeBanner({ notice }: { notice: PurchaseNotice }): ReactElement {
  const { t } = useTranslation('subscription');
  const title = t(`notices.${notice}.title`);

  // VoiceOver has no live regions.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return <Banner {...APPEARANCES[notice]} title={title} message={t(`notices.${notice}.message`)} />;
}
