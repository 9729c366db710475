import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { getAccountStorageKey } from '@/api/cache-persistence';
import { useSession } from '@/features/session/account-provider';

/** Returns the account's value on this phone (undefined while loading) and its setter. */
export function useStoredText(name: string): [string | null | undefined, (text: string) => void] {
  const queryClient = useQueryClient();
  const storageKey = getAccountStorageKey(useSession().userId, name);
  const queryKey = ['stored-text', storageKey];
  const { data } = useQuery({
    queryKey,
    queryFn: () => AsyncStorage.getItem(storageKey),
    networkMode: 'always',
    meta: { persist: false },
  });

  function storeText(text: string): void {
    queryClient.setQueryData(queryKey, text);
    void AsyncStorage.setItem(storageKey, text);
  }

  return [data, storeText];
}
