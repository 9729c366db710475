import { createContext, useEffect } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/utils/use-required-context';

import type { LocalTake } from './take-record';
import type { TakeStore } from './take-store';

export const TakeStoreContext = createContext<TakeStore | null>(null);

export function useTakeStore(): TakeStore {
  return useRequiredContext(TakeStoreContext, 'TakeStoreContext');
}

export function useAreTakesLoaded(): boolean {
  return useStore(useTakeStore().state, (state) => state.isLoaded);
}

/** Returns undefined while the take is being read, and for a take whose video is not on this phone. */
export function useLocalTake(id: string): LocalTake | undefined {
  const store = useTakeStore();
  useEffect(() => void store.loadTake(id), [store, id]);
  return useStore(store.state, (state) => state.takes.get(id));
}

/** Returns the takes on this phone, newest first. */
export function useLocalTakes(): LocalTake[] {
  const takes = useStore(useTakeStore().state, (state) => state.takes);
  return [...takes.values()].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

export function useHasSaveFailed(id: string): boolean {
  return useStore(useTakeStore().state, (state) => state.unsavedIds.includes(id));
}
