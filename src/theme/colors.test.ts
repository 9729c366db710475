import { DARK_COLORS, LIGHT_COLORS, type ColorName } from './colors';

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ['text', 'surfaceRaised'],
  ['textSecondary', 'background'],
  ['textSecondary', 'surface'],
  ['onAccent', 'accent'],
  ['accentText', 'accentSurface'],
  ['accentText', 'surface'],
  ['infoText', 'infoSurface'],
  ['success', 'surface'],
  ['warning', 'surface'],
  ['danger', 'surfaceRaised'],
];

function calculateLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s', (_name, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    const values = [foreground, background].map((name) => calculateLuminance(colors[name]) + 0.05);

    expect(Math.max(...values) / Math.min(...values)).toBeGreaterThanOrEqual(4.5);
  });
});
