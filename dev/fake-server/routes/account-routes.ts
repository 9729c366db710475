import type {
  CodeVerificationRequest,
  OnboardingRequest,
  Passkey,
  PasskeyChallenge,
  PasskeyRegistrationRequest,
  PatchedProfileUpdateRequest,
  Profile,
  ProfileState,
  Session,
  Timezone,
  Topic,
  TopicCreationRequest,
  TopicSuggestions,
} from '@/api/generated/types.gen';

import { createRoute, FakeError, type FakeRoute } from '../fake-route';
import { FAKE_SESSION, type FakeState } from '../fake-state';

export const FAKE_CODE = '012345';

const CREATED_AT = '2027-01-01T12:00:00Z';
const CHALLENGE: PasskeyChallenge = { challengeId: 'challenge', options: {} };
const PROFILE: Profile = {
  id: '00000000-0000-4000-8000-000000000002',
  displayName: 'Mara',
  niche: 'Personal finance',
  experienceNotes: '',
  reminderTime: null,
  timezone: 'America/New_York',
  createdAt: CREATED_AT,
};
const TOPICS: TopicCreationRequest[] = [
  { id: 'topic-budgeting', label: 'Budgeting', source: 'suggested' },
  { id: 'topic-index-funds', label: 'Index funds', source: 'suggested' },
  { id: 'topic-freelance-pricing', label: 'Freelance pricing', source: 'custom' },
];
const SUGGESTIONS: TopicSuggestions = {
  niches: ['Personal finance'],
  labels: ['Budgeting', 'Index funds', 'Paying off debt', 'Taxes', 'Side income', 'Retirement'],
};
const TIMEZONES: Timezone[] = [
  { name: 'Europe/Berlin', country: 'Germany' },
  { name: 'America/New_York', country: 'United States' },
  { name: 'America/Sao_Paulo', country: 'Brazil' },
  { name: 'Asia/Tokyo', country: 'Japan' },
];

export function createAccountRoutes(state: FakeState): FakeRoute[] {
  return [...createSessionRoutes(state), ...createPasskeyRoutes(), ...createProfileRoutes(state)];
}

function createSessionRoutes(state: FakeState): FakeRoute[] {
  return [
    createRoute('POST', '/auth/code/request', () => undefined),
    createRoute<Session, CodeVerificationRequest>('POST', '/auth/code/verify', ({ body }) => {
      if (body.code === FAKE_CODE) return { ...FAKE_SESSION, email: body.email };
      throw new FakeError(400, 'invalid_code', 'That code is wrong or has expired.');
    }),
    createRoute<PasskeyChallenge>('POST', '/auth/passkey/request', () => CHALLENGE),
    createRoute<Session>('POST', '/auth/passkey/verify', () => FAKE_SESSION),
    createRoute('DELETE', '/auth/session', () => undefined),
    createRoute('DELETE', '/account', () => {
      state.isOnboarded = false;
      state.isSubscribed = false;
      state.takes.clear();
    }),
  ];
}

function createPasskeyRoutes(): FakeRoute[] {
  let passkeys: Passkey[] = [];
  let passkeyCount = 0;
  return [
    createRoute<Passkey[]>('GET', '/passkeys', () => passkeys),
    createRoute<PasskeyChallenge>('POST', '/passkeys/challenge', () => CHALLENGE),
    createRoute<Passkey, PasskeyRegistrationRequest>('POST', '/passkeys', ({ body: { name } }) => {
      const passkey = {
        id: `passkey-${passkeyCount++}`,
        name,
        createdAt: CREATED_AT,
        lastUsedAt: null,
      };
      passkeys.push(passkey);
      return passkey;
    }),
    createRoute('DELETE', '/passkeys/:id', ({ params }) => {
      passkeys = passkeys.filter(({ id }) => id !== params.id);
    }),
  ];
}

function createProfileRoutes(state: FakeState): FakeRoute[] {
  let profile = PROFILE;
  let topics = TOPICS.map(createTopic);
  return [
    createRoute<ProfileState>('GET', '/profile', () => ({
      profile: state.isOnboarded ? profile : null,
    })),
    createRoute<Profile, OnboardingRequest>('POST', '/profile', ({ body }) => {
      const { topics: newTopics, ...fields } = body;
      state.isOnboarded = true;
      topics = newTopics.map((topic, index) => createTopic({ ...topic, id: `topic-${index}` }));
      profile = { ...PROFILE, ...fields };
      return profile;
    }),
    createRoute<Profile, PatchedProfileUpdateRequest>('PATCH', '/profile', ({ body }) => {
      profile = { ...profile, ...body };
      return profile;
    }),
    createRoute<Topic[]>('GET', '/topics', () => topics),
    createRoute<Topic, TopicCreationRequest>('POST', '/topics', ({ body }) => {
      const topic = createTopic(body);
      topics.push(topic);
      return topic;
    }),
    createRoute('DELETE', '/topics/:id', ({ params }) => {
      topics = topics.filter(({ id }) => id !== params.id);
    }),
    createRoute<TopicSuggestions>('POST', '/topics/suggestions', () => SUGGESTIONS),
    createRoute<Timezone[]>('GET', '/timezones', () => TIMEZONES),
  ];
}

function createTopic(fields: TopicCreationRequest): Topic {
  return { ...fields, profileId: PROFILE.id, createdAt: CREATED_AT };
}
