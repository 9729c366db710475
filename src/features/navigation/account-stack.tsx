import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { AccountOffers } from '@/features/account/account-offers';
import { useProfileQuery } from '@/features/profile/profile-queries';
import { ReminderSync } from '@/features/reminder/reminder-sync';
import { useIsEntitled } from '@/features/subscription/subscription-provider';

import { renderGatedScreen } from './gated-screen';
import { LaunchScreen } from './launch-screen';
import { OfflineDataLoader } from './offline-data-loader';
import { ProfileErrorScreen } from './profile-error-screen';

const RECORDER_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;
// On iOS a swipe anywhere would go back, which competes with the timeline and the cover scrubber.
const REVIEW_OPTIONS = { fullScreenGestureEnabled: false };

export function AccountStack(): ReactElement {
  const isEntitled = useIsEntitled();
  const { data, error, isPaused, refetch } = useProfileQuery();

  if (!data && (error || isPaused)) return <ProfileErrorScreen error={error} onRetry={refetch} />;
  if (!data) return <LaunchScreen />;

  const isOnboarded = data.profile !== null;
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} screenLayout={renderGatedScreen}>
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
          <Stack.Screen name="record" options={RECORDER_OPTIONS} />
          <Stack.Screen name="saved" />
          <Stack.Screen name="takes/[id]/index" options={REVIEW_OPTIONS} />
          <Stack.Screen name="takes/[id]/schedule" />
          <Stack.Screen name="takes/[id]/post" />
          <Stack.Screen name="settings/profile" />
          <Stack.Screen name="settings/timezone" />
          <Stack.Screen name="settings/topics" />
          <Stack.Screen name="settings/experience" />
          <Stack.Screen name="settings/brand-guidelines" />
          <Stack.Screen name="settings/reminder" />
          <Stack.Screen name="settings/channels" />
          <Stack.Screen name="channels/callback" options={{ animation: 'none' }} />
          <Stack.Screen name="settings/subscription" />
          <Stack.Screen name="settings/passkeys" />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Screen name="settings/delete-account" />
      </Stack>
      {isOnboarded && <ReminderSync />}
      {isOnboarded && <AccountOffers />}
      {isOnboarded && isEntitled && <OfflineDataLoader />}
    </>
  );
}
