import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ProfileState } from '@/api/generated/types.gen';
import { useApi } from '@/api/use-api';

export const PROFILE_QUERY_KEY = ['profile'];

export function useProfileQuery(): UseQueryResult<ProfileState> {
  const api = useApi();
  return useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: async () => (await api.get<ProfileState>('/profile')).data,
  });
}
