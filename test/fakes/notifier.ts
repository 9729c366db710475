import type { Notifier } from '@/services/notifier';

export interface FakeNotifier extends jest.Mocked<Omit<Notifier, 'subscribeToPress'>> {
  subscribeToPress: Notifier['subscribeToPress'];
  isAllowed: boolean;
  pressReminder(): void;
}

/** Returns a notifier that records its calls. */
export function createFakeNotifier(): FakeNotifier {
  const pressListeners = new Set<() => void>();
  const notifier: FakeNotifier = {
    isAllowed: true,
    hasPermission: jest.fn(async () => notifier.isAllowed),
    requestPermission: jest.fn(async () => notifier.isAllowed),
    scheduleDaily: jest.fn().mockResolvedValue(undefined),
    cancel: jest.fn().mockResolvedValue(undefined),
    subscribeToPress(listener) {
      pressListeners.add(listener);
      return () => void pressListeners.delete(listener);
    },
    pressReminder: () => pressListeners.forEach((listener) => listener()),
  };
  return notifier;
}
