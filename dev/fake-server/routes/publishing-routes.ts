import type { FakeRoute } from '../fake-route';
import type { FakeState } from '../fake-state';

export function createPublishingRoutes(_state: FakeState): FakeRoute[] {
  return [];
}
