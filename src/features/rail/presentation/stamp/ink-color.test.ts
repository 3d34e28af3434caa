import { darkTheme, lightTheme } from '@/core/theme/use-theme';

import { LINES } from '../../domain/line';
import { deriveInkColor } from './ink-color';

function calculateLuminance(colorHex) {
  const [red, green, blue] = colorHex.match(/\w\w/g).map((channelHex) => {
    const value = parseInt(channelHex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(...colorsHex) {
  const luminances = colorsHex.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('in the %s theme', (_themeName, theme) => {
  it.each(['surface', 'background'])(
    'gives every line 4.5:1 contrast on the %s',
    (colorName) => {
      const ratios = LINES.map((line) =>
        calculateContrastRatio(
          deriveInkColor(line.colorHex, theme),
          theme.colors[colorName]
        )
      );

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    }
  );

  it('gives each line a distinct ink colour', () => {
    const inkColors = LINES.map((line) => deriveInkColor(line.colorHex, theme));

    expect(new Set(inkColors).size).toBe(12);
  });
});

it('keeps a colour that already has enough contrast', () => {
  expect(deriveInkColor('#80C241', darkTheme)).toBe('#80C241');
});
