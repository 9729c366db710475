import type { Notifier } from '@/services/notifier';

import type { StandInContext } from './stand-in-context';

export function createNotifierStandIn(_context: StandInContext): Notifier {
  return {};
}
