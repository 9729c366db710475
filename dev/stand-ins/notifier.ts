import type { Notifier } from '@/services/notifier';

import { createDevSetting } from '../dev-settings';

export const notificationsAllowedSetting = createDevSetting('notificationsAllowed', true);
export const scheduledReminderSetting = createDevSetting<string | null>('scheduledReminder', null);

const pressListeners = new Set<() => void>();

export function pressReminder(): void {
  pressListeners.forEach((listener) => listener());
}

/** Shows no notification. The dev controls display the scheduled time and press the reminder. */
export function createNotifierStandIn(): Notifier {
  return {
    hasPermission: async () => notificationsAllowedSetting.get(),
    requestPermission: async () => notificationsAllowedSetting.get(),
    scheduleDaily: async (time) => scheduledReminderSetting.set(time),
    cancel: async () => scheduledReminderSetting.set(null),
    subscribeToPress(listener) {
      pressListeners.add(listener);
      return () => void pressListeners.delete(listener);
    },
  };
}
