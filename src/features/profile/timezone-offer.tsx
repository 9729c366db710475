import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { useShowToast } from '@/components/toast';

import { getTimezoneCity } from './timezones';
import { useTimezoneChoice } from './use-timezone-choice';

/** Offers the phone's timezone once after it changes. Renders nothing otherwise. */
export function TimezoneOffer(): ReactElement | null {
  const { t } = useTranslation('profile');
  const showToast = useShowToast();
  const { profileTimezone, phoneTimezone, shouldOfferUpdate, chooseTimezone } = useTimezoneChoice();
  const phoneCity = getTimezoneCity(phoneTimezone);

  function acceptOffer(): void {
    chooseTimezone(phoneTimezone);
    showToast({ message: t('timezone.updated', { city: phoneCity }) });
  }

  if (!shouldOfferUpdate) return null;
  return (
    <Banner
      icon={Globe}
      tone="info"
      message={t('timezone.offer', { phoneCity, profileCity: getTimezoneCity(profileTimezone) })}
      action={{ label: t('timezone.update'), onPress: acceptOffer }}
      onDismiss={() => chooseTimezone(profileTimezone)}
    />
  );
}
