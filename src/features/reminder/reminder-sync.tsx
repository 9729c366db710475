import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useShowToast } from '@/components/toast';
import { useProfile } from '@/features/profile/profile-queries';
import { loadSession } from '@/features/session/session-storage';
import { useServices } from '@/services/services';

import { useNotificationPermission } from './use-notification-permission';

/** A press on the reminder must not interrupt a take. */
const TAKE_PATH_PATTERN = /^\/(record|takes)\b/;

/** Keeps the phone's reminder equal to the signed-in profile's. */
export function ReminderSync(): null {
  useReminderSchedule();
  useCancellationOnSignOut();
  useFeedOnPress();
  return null;
}

function useReminderSchedule(): void {
  const { t } = useTranslation('reminder');
  const { notifier } = useServices();
  const showToast = useShowToast();
  const { reminderTime } = useProfile();
  const { isAllowed, requestPermission } = useNotificationPermission();
  const isEnabled = reminderTime !== null;

  // Also runs after sign-in, because a new phone has not been asked yet.
  useEffect(() => {
    if (isEnabled) void requestPermission();
  }, [isEnabled, requestPermission]);

  useEffect(() => {
    if (reminderTime === null) return void notifier.cancel();
    if (!isAllowed) return;

    const scheduleReminder = () =>
      notifier
        .scheduleDaily(reminderTime)
        .catch(() => showToast({ tone: 'error', message: t('scheduleFailed') }));
    void scheduleReminder();
    // Android repeats every 24 h, which drifts from the clock when the timezone or DST changes.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void scheduleReminder();
    });
    return () => subscription.remove();
  }, [isAllowed, notifier, reminderTime, showToast, t]);
}

function useCancellationOnSignOut(): void {
  const { notifier, secureStore } = useServices();

  // Closing the app on Android also unmounts this component, but leaves the session stored.
  useEffect(
    () => () => {
      void loadSession(secureStore).then((session) => (session ? undefined : notifier.cancel()));
    },
    [notifier, secureStore],
  );
}

function useFeedOnPress(): void {
  const { notifier } = useServices();
  const isTakeOpen = TAKE_PATH_PATTERN.test(usePathname());

  useEffect(() => {
    if (isTakeOpen) return;
    return notifier.subscribeToPress(() => {
      if (router.canDismiss()) router.dismissTo('/');
      else router.navigate('/');
    });
  }, [isTakeOpen, notifier]);
}
