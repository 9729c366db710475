import type { Notifier } from '@/services/notifier';

export function createFakeNotifier(): Notifier {
  return {};
}
