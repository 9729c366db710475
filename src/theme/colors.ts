export const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#F2F2F7',
  surfaceRaised: '#E5E5EA',
  sheet: '#FFFFFF',
  border: '#D1D1D6',
  text: '#000000',
  textSecondary: '#6C6C72',
  accent: '#E0321B',
  onAccent: '#FFFFFF',
  accentText: '#C92A14',
  accentSurface: '#FFEDE8',
  infoText: '#5145E0',
  infoSurface: '#E6E4FF',
  success: '#1B7A37',
  warning: '#A85400',
  danger: '#C4162A',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#000000',
  surface: '#1C1C1E',
  surfaceRaised: '#2C2C2E',
  sheet: '#111113',
  border: '#38383A',
  text: '#FFFFFF',
  textSecondary: '#A1A1A8',
  accent: '#E0321B',
  onAccent: '#FFFFFF',
  accentText: '#FF7A5C',
  accentSurface: '#3A1812',
  infoText: '#9DA5FF',
  infoSurface: '#23234A',
  success: '#30D158',
  warning: '#FFA23E',
  danger: '#FF6B7A',
};

/** Colours over video, which do not follow the system appearance. */
export const VIDEO_COLORS = {
  background: '#000000',
  glass: 'rgba(0, 0, 0, 0.5)',
  glassBorder: 'rgba(255, 255, 255, 0.16)',
  foreground: '#FFFFFF',
  track: 'rgba(255, 255, 255, 0.45)',
};
