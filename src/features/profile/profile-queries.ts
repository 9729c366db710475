import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type {
  OnboardingRequest,
  PatchedProfileUpdateRequest,
  Profile,
  ProfileState,
} from '@/api/generated/types.gen';
import { useApi, useRejectedFields, useWriteQueue } from '@/api/use-api';
import type { Write } from '@/api/write-queue';

import { getPhoneTimezone } from './timezones';

export const PROFILE_QUERY_KEY = ['profile'];

export function useProfileQuery(): UseQueryResult<ProfileState> {
  const api = useApi();
  return useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: async () => (await api.get<ProfileState>('/profile')).data,
  });
}

/** Returns the profile inside any screen after onboarding. */
export function useProfile(): Profile {
  const profile = useProfileQuery().data?.profile;
  if (!profile) throw new Error('useProfile was called before the profile was loaded.');
  return profile;
}

/** Returns what an editor opens with: the profile, and over it any text that the server rejected. */
export function useEditableProfile(): Profile {
  return { ...useProfile(), ...useRejectedFields<Profile>('/profile') };
}

/** Returns the timezone of streaks and posting times, or the phone's until the profile loads. */
export function useTimezone(): string {
  return useProfileQuery().data?.profile?.timezone ?? getPhoneTimezone();
}

export function useCreateProfile(): UseMutationResult<Profile, Error, OnboardingRequest> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => (await api.post<Profile>('/profile', body)).data,
    onSuccess: async (profile) => {
      await queryClient.cancelQueries({ queryKey: PROFILE_QUERY_KEY });
      queryClient.setQueryData<ProfileState>(PROFILE_QUERY_KEY, { profile });
    },
  });
}

/** Returns a function that shows `changes` at once and queues them for the server. */
export function useUpdateProfile(): (changes: PatchedProfileUpdateRequest) => void {
  const { t } = useTranslation('profile');
  const queryClient = useQueryClient();
  const writeQueue = useWriteQueue();

  return useCallback(
    (changes) => {
      for (const rejected of writeQueue.getRejected()) {
        if (isSuperseded(rejected.write, changes)) writeQueue.dismiss(rejected);
      }
      writeQueue.enqueue({
        method: 'PATCH',
        url: '/profile',
        body: changes,
        label: t('write'),
        editorPath: getEditorPath(changes),
        queryKeys: [PROFILE_QUERY_KEY],
      });
      queryClient.setQueryData<ProfileState>(PROFILE_QUERY_KEY, (state) =>
        state?.profile ? { profile: { ...state.profile, ...changes } } : state,
      );
    },
    [queryClient, t, writeQueue],
  );
}

function getEditorPath(changes: PatchedProfileUpdateRequest): string | undefined {
  if ('experienceNotes' in changes) return '/settings/experience';
  return 'displayName' in changes ? '/settings/profile' : undefined;
}

/** True if `changes` sets every field of `write`, whose retry would then undo them. */
function isSuperseded({ url, body }: Write, changes: PatchedProfileUpdateRequest): boolean {
  return url === '/profile' && Object.keys(body ?? {}).every((name) => name in changes);
}
