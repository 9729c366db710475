import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';

import { getAccountStorageKey } from '@/api/cache-persistence';
import { useSession } from '@/features/session/account-provider';

/** Returns the caption last typed for the take on this phone: null if none, undefined until read. */
export function useTypedCaption(takeId: string): string | null | undefined {
  const storageKey = getStorageKey(useSession().userId, takeId);
  const { data, isError } = useQuery({
    queryKey: ['typed-caption', storageKey],
    queryFn: () => AsyncStorage.getItem(storageKey),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
    meta: { persist: false },
  });
  return isError ? null : data;
}

export function storeTypedCaption(userId: string, takeId: string, caption: string): Promise<void> {
  return AsyncStorage.setItem(getStorageKey(userId, takeId), caption);
}

export function removeTypedCaption(userId: string, takeId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(userId, takeId));
}

function getStorageKey(userId: string, takeId: string): string {
  return getAccountStorageKey(userId, `caption.v1:${takeId}`);
}
