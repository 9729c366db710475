import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { getAccountStorageKey } from './cache-persistence';
import { writeErrorSchema, writeSchema } from './write';
import type { WriteQueue } from './write-queue';

/** The stored format. A change of shape needs a new `version` and a migration from this one. */
const storedWritesSchema = z.object({
  version: z.literal(1),
  /** Oldest first. `error` is null while the write is pending. */
  entries: z.array(z.object({ write: writeSchema, error: writeErrorSchema.nullable() })),
});

type StoredWrites = z.infer<typeof storedWritesSchema>;

/** Restores the account's writes, and stores later changes until `signal` aborts. */
export async function persistWrites(
  writeQueue: WriteQueue,
  userId: string,
  signal: AbortSignal,
): Promise<void> {
  const key = getAccountStorageKey(userId, 'writes');
  const entries = await readEntries(key);
  if (signal.aborted) return;
  writeQueue.restore(entries);

  let storedText: string | undefined;
  const unsubscribe = writeQueue.subscribe(() => {
    const stored: StoredWrites = { version: 1, entries: writeQueue.getEntries() };
    const text = JSON.stringify(stored);
    if (text === storedText) return;
    storedText = text;
    // On a full disk the writes are still sent, and the next change stores them again.
    AsyncStorage.setItem(key, text).catch(() => (storedText = undefined));
  });
  signal.addEventListener('abort', unsubscribe);
}

/** Unreadable text is set aside, because the next save would overwrite it. */
async function readEntries(key: string): Promise<StoredWrites['entries']> {
  const text = await AsyncStorage.getItem(key);
  if (text === null) return [];
  try {
    return storedWritesSchema.parse(JSON.parse(text)).entries;
  } catch {
    await AsyncStorage.setItem(`${key}.unreadable`, text);
    return [];
  }
}
