import { createContext, use, useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

/** True inside a subtree that is dark whatever the system appearance, such as the Recorder. */
export const ForcedDarkContext = createContext(false);

export function useIsDark(): boolean {
  const colorScheme = useSyncExternalStore(subscribeToAppearance, Appearance.getColorScheme);
  return use(ForcedDarkContext) || colorScheme === 'dark';
}

export function useColors(): Colors {
  return useIsDark() ? DARK_COLORS : LIGHT_COLORS;
}

function subscribeToAppearance(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}
