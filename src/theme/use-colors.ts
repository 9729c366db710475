import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

/** True inside a subtree that is dark whatever the system appearance, such as the Recorder. */
export const ForcedDarkContext = createContext(false);

export function useIsDark(): boolean {
  const colorScheme = useColorScheme();
  return use(ForcedDarkContext) || colorScheme === 'dark';
}

export function useColors(): Colors {
  return useIsDark() ? DARK_COLORS : LIGHT_COLORS;
}
