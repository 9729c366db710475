/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot import. */
import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';

jest.mock('@gorhom/bottom-sheet', () => require('./mocks/bottom-sheet'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
}));
jest.mock('expo-glass-effect', () => ({ isLiquidGlassAvailable: () => false }));
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [
    { timeZone: 'America/New_York', uses24hourClock: false, firstWeekday: 1 },
  ]),
  getLocales: jest.fn(() => [{ languageTag: 'en-US' }]),
}));
jest.mock('expo-video', () => require('./mocks/expo-video'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

beforeEach(() => AsyncStorage.clear());

// Reanimated's mock lacks this hook.
Object.assign(require('react-native-reanimated/mock'), { useReducedMotion: () => true });
