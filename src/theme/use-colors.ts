import { createContext, use } from 'react';
import { Appearance } from 'react-native';
import { createStore, useStore } from 'zustand';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

/** True inside a subtree that is dark whatever the system appearance, such as the Recorder. */
export const ForcedDarkContext = createContext(false);

// One subscription serves every component, so that all of them change appearance together.
const appearanceStore = createStore(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => appearanceStore.setState({ colorScheme }));

export function useIsDark(): boolean {
  const isSystemDark = useStore(appearanceStore, ({ colorScheme }) => colorScheme === 'dark');
  return use(ForcedDarkContext) || isSystemDark;
}

export function useColors(): Colors {
  return useIsDark() ? DARK_COLORS : LIGHT_COLORS;
}
