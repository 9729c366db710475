import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';

import { i18n } from '@/i18n/i18n';
import type { Notifier } from '@/services/notifier';
import { LIGHT_COLORS } from '@/theme/colors';
import { getNextOccurrence } from '@/utils/get-next-occurrence';

const REMINDER_ID = 'daily-reminder';

/** Call it once, at start-up: notifee needs its background handler before the first render. */
export function createNativeNotifier(): Notifier {
  const pressListeners = new Set<() => void>();

  // A press that launches the app finds no listener and needs none: the app opens on the Feed.
  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS && detail.notification?.id === REMINDER_ID) {
      pressListeners.forEach((listener) => listener());
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  return {
    hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),
    scheduleDaily,
    cancel: () => notifee.cancelNotification(REMINDER_ID),
    subscribeToPress(listener) {
      pressListeners.add(listener);
      return () => void pressListeners.delete(listener);
    },
  };
}

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function scheduleDaily(time: string): Promise<void> {
  const channelId = await notifee.createChannel({
    id: REMINDER_ID,
    name: i18n.t('reminder:notification.channel'),
    sound: 'default',
  });
  await notifee.createTriggerNotification(
    {
      id: REMINDER_ID,
      title: i18n.t('reminder:notification.title'),
      body: i18n.t('reminder:notification.body'),
      android: {
        channelId,
        smallIcon: 'notification_icon',
        color: LIGHT_COLORS.accent,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: getNextOccurrence(time, Date.now()),
      repeatFrequency: RepeatFrequency.DAILY,
      // An inexact alarm fires in Doze mode and needs no exact-alarm permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}
