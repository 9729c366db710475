import type { FakeRoute } from '../fake-route';
import type { FakeState } from '../fake-state';

export function createCoachRoutes(_state: FakeState): FakeRoute[] {
  return [];
}
