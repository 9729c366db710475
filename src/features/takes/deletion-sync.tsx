import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { DeletedTakes } from '@/api/generated/types.gen';
import { useApi } from '@/api/use-api';

import { useLocalTakes, useTakeStore } from './use-takes';

/** Removes the takes that the account has deleted on another phone. */
export function DeletionSync(): null {
  const api = useApi();
  const store = useTakeStore();
  const takeCount = useLocalTakes().length;
  const { data } = useQuery({
    queryKey: ['deletedTakes'],
    queryFn: async () => (await api.get<DeletedTakes>('/deleted-takes')).data,
    enabled: takeCount > 0,
    meta: { persist: false },
  });

  useEffect(() => {
    for (const id of data?.ids ?? []) {
      if (store.getTake(id)) void store.deleteTake(id);
    }
  }, [data, store, takeCount]);

  return null;
}
