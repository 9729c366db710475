import Globe from 'lucide-react-native/icons/globe';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/components/toast';
import { getTimezoneCity } from '@/features/profile/timezones';
import { useStoredText } from '@/features/profile/use-stored-text';
import { useTimezoneChoice } from '@/features/profile/use-timezone-choice';

/** Announces a change of the phone's timezone once, on any screen. Settings keeps the offer. */
export function AccountOffers(): null {
  const { t } = useTranslation('profile');
  const showToast = useShowToast();
  const { phoneTimezone, shouldOfferUpdate, chooseTimezone } = useTimezoneChoice();
  const [announcedTimezone, storeAnnouncedTimezone] = useStoredText('announced-timezone');
  const shouldAnnounce =
    shouldOfferUpdate && announcedTimezone !== undefined && announcedTimezone !== phoneTimezone;

  const announceTimezone = useEffectEvent(() => {
    storeAnnouncedTimezone(phoneTimezone);
    showToast({
      icon: Globe,
      message: t('timezone.announcement', { city: getTimezoneCity(phoneTimezone) }),
      action: { label: t('timezone.switch'), onPress: () => chooseTimezone(phoneTimezone) },
    });
  });

  useEffect(() => {
    if (shouldAnnounce) announceTimezone();
  }, [shouldAnnounce]);

  return null;
}
