import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { getAccountStorageKey } from '@/api/cache-persistence';

import { captionStyleSchema, type TakeEdit } from './take-record';

const STORAGE_NAME = 'take-defaults';

const storedSchema = z.object({
  version: z.literal(1),
  captionStyle: captionStyleSchema.optional(),
  autoEditOn: z.boolean().optional(),
});

/** The choices that carry over from one take to the next. */
export type TakeDefaults = Partial<Pick<TakeEdit, 'captionStyle' | 'autoEditOn'>>;

/** Returns no choices if none are stored, or if they are unreadable. */
export async function readTakeDefaults(userId: string): Promise<TakeDefaults> {
  try {
    const text = await AsyncStorage.getItem(getAccountStorageKey(userId, STORAGE_NAME));
    return storedSchema.parse(JSON.parse(text ?? ''));
  } catch {
    return {};
  }
}

/** Stores those of `changes` that carry over. */
export async function updateTakeDefaults(
  userId: string,
  changes: Partial<TakeEdit>,
): Promise<void> {
  if (changes.captionStyle === undefined && changes.autoEditOn === undefined) return;
  const defaults = storedSchema.parse({
    ...(await readTakeDefaults(userId)),
    ...changes,
    version: 1,
  });
  await AsyncStorage.setItem(getAccountStorageKey(userId, STORAGE_NAME), JSON.stringify(defaults));
}
