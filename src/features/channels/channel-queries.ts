import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';

import type { Channel, ConnectionAttempt } from '@/api/generated/types.gen';
import { useApi } from '@/api/use-api';
import { useServices } from '@/services/services';

const CHANNELS_QUERY_KEY = ['channels'];

export function useChannels(): UseQueryResult<Channel[]> {
  const api = useApi();
  return useQuery({
    queryKey: CHANNELS_QUERY_KEY,
    queryFn: async () => (await api.get<Channel[]>('/channels')).data,
  });
}

/** Returns the value of the Channels row in Settings. */
export function useChannelSummary(): string | undefined {
  const { t } = useTranslation('channels');
  const channel = useChannels().data?.[0];
  return channel && t(`summary.${channel.state}`, { handle: channel.handle });
}

/** Runs the whole OAuth flow. A refusal is no error: it becomes the channel's state. */
export function useConnectChannel(): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const { externalLinks } = useServices();
  const submitResult = useSubmitResult();

  async function connectChannel(): Promise<unknown> {
    const { data } = await api.post<ConnectionAttempt>('/channels/instagram/connect', {
      returnUrl: Linking.createURL('channels/callback'),
    });
    const link = await externalLinks.openAuthSession(data.authorizationUrl, data.returnUrl);
    const result = link && new URL(link).searchParams.get('result');
    return result ? submitResult(result) : api.post('/channels/instagram/cancel');
  }

  return useChannelMutation(connectChannel);
}

/** Completes the attempt with the `result` parameter of its return link. */
export function useCompleteConnection(): UseMutationResult<unknown, Error, string> {
  return useChannelMutation(useSubmitResult());
}

export function useCancelConnection(): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  return useChannelMutation(() => api.post('/channels/instagram/cancel'));
}

export function useDisconnectChannel(): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useChannelMutation(async () => {
    await api.post('/channels/instagram/disconnect');
    for (const resource of ['posts', 'takes']) {
      void queryClient.invalidateQueries({ queryKey: [resource] });
    }
  });
}

/**
 * A result is valid once, and Android delivers its link to both the auth session and the router.
 * Sent as a query, it reaches the server once however many callers submit it.
 */
function useSubmitResult(): (result: string) => Promise<Channel> {
  const api = useApi();
  const queryClient = useQueryClient();
  return (result) =>
    queryClient.fetchQuery({
      queryKey: ['connection-result', result],
      queryFn: async () =>
        (await api.post<Channel>('/channels/instagram/complete', { result })).data,
      staleTime: 'static',
      networkMode: 'always',
      meta: { persist: false },
    });
}

/** The mutation stays pending until the channel's new state has loaded. */
function useChannelMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<unknown>,
): UseMutationResult<unknown, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () => queryClient.invalidateQueries({ queryKey: CHANNELS_QUERY_KEY }),
  });
}
