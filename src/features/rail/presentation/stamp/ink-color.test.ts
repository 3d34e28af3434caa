import { darkTheme, lightTheme } from '@/core/theme/use-theme';

import { calculateContrastRatio } from '../../../../../tests/support/contrast';
import { LINES } from '../../domain/line';
import { deriveInkColor } from './ink-color';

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
