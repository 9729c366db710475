import AsyncStorage from '@react-native-async-storage/async-storage';

import { getAccountStorageKey } from '@/api/cache-persistence';

import { captionStyleSchema, DEFAULT_CAPTION_STYLE, type TakeEdit } from './take-record';

const STORAGE_NAME = 'caption-style';

/** Returns the style that the account chose last, which is the default of its next take. */
export async function readCaptionStyle(userId: string): Promise<TakeEdit['captionStyle']> {
  const key = getAccountStorageKey(userId, STORAGE_NAME);
  const value = await AsyncStorage.getItem(key).catch(() => null);
  return captionStyleSchema.catch(DEFAULT_CAPTION_STYLE).parse(value);
}

export function writeCaptionStyle(userId: string, style: TakeEdit['captionStyle']): Promise<void> {
  return AsyncStorage.setItem(getAccountStorageKey(userId, STORAGE_NAME), style);
}
