import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useTimezone, useUpdateProfile } from './profile-queries';
import { getPhoneTimezone } from './timezones';
import { useStoredText } from './use-stored-text';

interface TimezoneChoice {
  profileTimezone: string;
  phoneTimezone: string;
  /** True if the two differ and the creator has made no choice in the phone's current timezone. */
  shouldOfferUpdate: boolean;
  chooseTimezone(timezone: string): void;
}

export function useTimezoneChoice(): TimezoneChoice {
  const profileTimezone = useTimezone();
  const phoneTimezone = useSyncExternalStore(subscribeToAppState, getPhoneTimezone);
  const [answeredTimezone, storeAnsweredTimezone] = useStoredText('answered-timezone');
  const updateProfile = useUpdateProfile();
  const isUnanswered = answeredTimezone !== undefined && answeredTimezone !== phoneTimezone;

  function chooseTimezone(timezone: string): void {
    storeAnsweredTimezone(phoneTimezone);
    if (timezone !== profileTimezone) updateProfile({ timezone });
  }

  return {
    profileTimezone,
    phoneTimezone,
    shouldOfferUpdate: isUnanswered && phoneTimezone !== profileTimezone,
    chooseTimezone,
  };
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
