import type { Session, Take } from '@/api/generated/types.gen';

export const FAKE_SESSION: Session = {
  token: 'fake-token',
  userId: '00000000-0000-4000-8000-000000000001',
  email: 'mara@daytake.test',
};

/** What more than one group of routes reads. Each group keeps the rest of its data itself. */
export interface FakeState {
  isOnboarded: boolean;
  isSubscribed: boolean;
  takes: Map<string, Take>;
  emitChange(resource: string): void;
}
