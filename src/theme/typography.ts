import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  'Inter-Regular': require('../../assets/fonts/Inter-Regular.ttf'),
  'Inter-Medium': require('../../assets/fonts/Inter-Medium.ttf'),
  'Inter-SemiBold': require('../../assets/fonts/Inter-SemiBold.ttf'),
  'Inter-ExtraBold': require('../../assets/fonts/Inter-ExtraBold.ttf'),
  // The server draws posted captions with these same two files.
  'Inter-Bold': require('../../server/daytake/takes/rendering/assets/fonts/Inter-Bold.ttf'),
  'Montserrat-Black': require('../../server/daytake/takes/rendering/assets/fonts/Montserrat-Black.ttf'),
};

/** How far the system's text size may enlarge text. */
export const MAX_FONT_SCALE = { default: 2, title: 1.4, fixedArea: 1.25 };

export const TEXT_STYLES = {
  title: { fontFamily: 'Inter-ExtraBold', fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  heading: { fontFamily: 'Inter-Bold', fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  headline: { fontFamily: 'Inter-SemiBold', fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  callout: { fontFamily: 'Inter-Regular', fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  body: { fontFamily: 'Inter-Regular', fontSize: 15, lineHeight: 20 },
  bodyMedium: { fontFamily: 'Inter-Medium', fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: 'Inter-SemiBold', fontSize: 15, lineHeight: 20 },
  footnote: { fontFamily: 'Inter-Regular', fontSize: 13, lineHeight: 18 },
  footnoteStrong: { fontFamily: 'Inter-SemiBold', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'Inter-SemiBold', fontSize: 11, lineHeight: 14 },
  sectionLabel: {
    fontFamily: 'Inter-SemiBold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
