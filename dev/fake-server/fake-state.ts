import type { Channel, Post, Session, Take } from '@/api/generated/types.gen';

export const FAKE_SESSION: Session = {
  token: 'fake-token',
  userId: '00000000-0000-4000-8000-000000000001',
  email: 'mara@daytake.test',
};

export const FAKE_CHANNEL: Channel = {
  id: '00000000-0000-4000-8000-000000000003',
  platform: 'instagram',
  state: 'connected',
  handle: 'moneywithmara',
  errorCode: null,
  lastError: null,
};

/** What more than one group of routes reads. Each group keeps the rest of its data itself. */
export interface FakeState {
  isOnboarded: boolean;
  isSubscribed: boolean;
  takes: Map<string, Take>;
  channel: Channel;
  /** The newest post of each take, by the take's identifier. */
  posts: Map<string, Post>;
  emitChange(resource: string): void;
}
