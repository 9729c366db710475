import type { Profile, ProfileState } from '@/api/generated/types.gen';

import { createRoute, type FakeRoute } from '../fake-route';
import type { FakeState } from '../fake-state';

export function createAccountRoutes(state: FakeState): FakeRoute[] {
  const profile: Profile = {
    id: '00000000-0000-4000-8000-000000000002',
    displayName: 'Mara',
    niche: 'Personal finance',
    experienceNotes: '',
    reminderTime: null,
    timezone: 'America/New_York',
    createdAt: '2027-01-01T00:00:00Z',
  };
  return [
    createRoute<ProfileState>('GET', '/profile', () => ({
      profile: state.isOnboarded ? profile : null,
    })),
  ];
}
