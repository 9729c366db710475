import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

/** Raising it discards cached responses. Do so when a response's shape changes. */
const QUERY_FORMAT_VERSION = '1';
const SAVE_INTERVAL_MS = 250;
const MAX_QUERY_AGE_MS = 30 * 24 * 60 * 60 * 1000;

/** Returns the AsyncStorage key of one account's value. `removeAccountStorage` removes them all. */
export function getAccountStorageKey(userId: string, name: string): string {
  return `account:${userId}:${name}`;
}

export async function removeAccountStorage(userId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const prefix = getAccountStorageKey(userId, '');
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
}

/** Restores the account's queries, and stores later changes until `signal` aborts. */
export async function persistCache(
  queryClient: QueryClient,
  userId: string,
  signal: AbortSignal,
): Promise<void> {
  const storage = {
    getItem: AsyncStorage.getItem,
    removeItem: AsyncStorage.removeItem,
    // A throttled save must not recreate the storage of an account that was just deleted.
    setItem: (key: string, value: string) => signal.aborted || AsyncStorage.setItem(key, value),
  };

  const key = getAccountStorageKey(userId, 'queries');
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({ storage, key, throttleTime: SAVE_INTERVAL_MS }),
    buster: QUERY_FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: isQueryStored, shouldDehydrateMutation: () => false },
  });
  signal.addEventListener('abort', unsubscribe);
  // An unreadable cache only means fetching again.
  await restoration.catch(() => undefined);
}

/** Unlike the library's default, keeps the data of a query whose last refetch failed. */
function isQueryStored({ state, meta }: Query): boolean {
  const isRecent = Date.now() - state.dataUpdatedAt < MAX_QUERY_AGE_MS;
  return state.data !== undefined && isRecent && meta?.persist !== false;
}
