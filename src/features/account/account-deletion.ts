/**
 * A deletion is recorded before its request, and the phone's data is removed once the session has
 * ended. The data therefore goes even if the response is lost or the app exits midway.
 */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';

import { isApiError } from '@/api/api-error';
import { removeAccountStorage } from '@/api/cache-persistence';
import type { Session } from '@/api/generated/types.gen';
import { createHttpClient } from '@/api/http-client';
import { getAccountDirectory } from '@/features/session/account-directory';
import type { FileStore } from '@/services/file-store';
import type { Transport } from '@/services/transport';

const DELETED_USER_ID_KEY = 'deleted-user-id';

export async function deleteAccount(
  transport: Transport,
  { userId, token }: Session,
): Promise<void> {
  await AsyncStorage.setItem(DELETED_USER_ID_KEY, userId);
  try {
    // A separate client, because the account's client would wait for its pending writes.
    await createHttpClient(transport, { token }).delete('/account');
  } catch (error) {
    // Only this phone's sign-out or the account's deletion ends a token.
    const isAlreadyDeleted = isApiError(error) && error.status === 401;
    if (!isAlreadyDeleted) throw error;
  }
}

/** Keeps the phone's data of `userId`, whose deletion request, if any, did not succeed. */
export async function cancelLocalDeletion(userId: string): Promise<void> {
  if ((await AsyncStorage.getItem(DELETED_USER_ID_KEY)) === userId)
    await AsyncStorage.removeItem(DELETED_USER_ID_KEY);
}

/** Forgets a recorded deletion if the server shows that the account still exists. */
export async function cancelFailedDeletion(
  transport: Transport,
  { userId, token }: Session,
): Promise<void> {
  if ((await AsyncStorage.getItem(DELETED_USER_ID_KEY)) !== userId) return;
  await createHttpClient(transport, { token }).get('/profile');
  await cancelLocalDeletion(userId);
}

/** Call it while signed out. Resolves to true if there was a deleted account to remove. */
export async function removeDeletedAccountData(fileStore: FileStore): Promise<boolean> {
  const userId = await AsyncStorage.getItem(DELETED_USER_ID_KEY);
  if (userId === null) return false;
  await fileStore.remove(getAccountDirectory(userId));
  await removeAccountStorage(userId);
  await Image.clearDiskCache();
  await AsyncStorage.removeItem(DELETED_USER_ID_KEY);
  return true;
}
