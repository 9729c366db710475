import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { isApiError } from '@/api/api-error';
import type { Passkey } from '@/api/generated/types.gen';
import { useApi } from '@/api/use-api';
import { useServices } from '@/services/services';

import { registerPasskey } from './register-passkey';

const PASSKEYS_QUERY_KEY = ['passkeys'];

export function usePasskeys(): UseQueryResult<Passkey[]> {
  const api = useApi();
  return useQuery({
    queryKey: PASSKEYS_QUERY_KEY,
    queryFn: async () => (await api.get<Passkey[]>('/passkeys')).data,
  });
}

export function useAddPasskey(): UseMutationResult<Passkey | null, Error, void> {
  const api = useApi();
  const { passkeys } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => registerPasskey(api, passkeys),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PASSKEYS_QUERY_KEY }),
  });
}

/** Removal is not queued: a passkey must not look removed while it can still sign in. */
export function useRemovePasskey(): UseMutationResult<void, Error, Passkey> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({ id }) => {
      await api.delete(`/passkeys/${id}`).catch((error) => {
        if (!isApiError(error, 'not_found')) throw error;
      });
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PASSKEYS_QUERY_KEY }),
  });
}
