import type { Notifier } from '@/services/notifier';

export function createNativeNotifier(): Notifier {
  return {};
}
