import { useQuery } from '@tanstack/react-query';

import type { PostCounts } from './generated/types.gen';
import { useApi } from './use-api';

/** Returns the numbers of failed and scheduled posts, once they have loaded. Needs no plan. */
export function usePostCounts(): PostCounts | undefined {
  const api = useApi();
  return useQuery({
    queryKey: ['posts', 'counts'],
    queryFn: async () => (await api.get<PostCounts>('/posts/counts')).data,
  }).data;
}
