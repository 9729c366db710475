import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const store = createStore<Record<string, unknown>>()(
  persist(() => ({}), {
    name: 'dev-settings',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** A value that the dev controls and end-to-end tests set, and that survives a reload. */
export interface DevSetting<Value> {
  get(): Value;
  set(value: Value): void;
  subscribe(listener: (value: Value) => void): () => void;
}

export function createDevSetting<Value>(name: string, defaultValue: Value): DevSetting<Value> {
  const selectValue = (state: Record<string, unknown>) => (state[name] ?? defaultValue) as Value;
  return {
    get: () => selectValue(store.getState()),
    set: (value) => store.setState({ [name]: value }),
    subscribe: (listener) =>
      store.subscribe((state, previousState) => {
        if (selectValue(state) !== selectValue(previousState)) listener(selectValue(state));
      }),
  };
}

export function useDevSetting<Value>(setting: DevSetting<Value>): Value {
  return useStore(store, () => setting.get());
}

export async function loadDevSettings(): Promise<void> {
  await store.persist.rehydrate();
  Object.assign(globalThis, { setDevSettings: store.setState });
}
