import type { Theme } from '@/core/theme/use-theme';

/** The opacity of the line colour that fills a stamp behind its ink. */
export const TINT_OPACITY = 0.12;

const MIN_CONTRAST_RATIO = 4.5;
const MIX_STEP = 0.02;

type Rgb = readonly [red: number, green: number, blue: number];

function parseHex(colorHex: string): Rgb {
  const parseChannel = (offset: number): number =>
    parseInt(colorHex.slice(offset, offset + 2), 16);
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

function formatHex(color: Rgb): string {
  const channels = color.map((value) => value.toString(16).padStart(2, '0'));
  return `#${channels.join('').toUpperCase()}`;
}

function mixColors(from: Rgb, to: Rgb, ratio: number): Rgb {
  const mixChannel = (index: 0 | 1 | 2): number =>
    Math.round(from[index] + (to[index] - from[index]) * ratio);
  return [mixChannel(0), mixChannel(1), mixChannel(2)];
}

function linearizeChannel(channel: number): number {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** Relative luminance as defined by WCAG 2. */
function calculateLuminance([red, green, blue]: Rgb): number {
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

function calculateContrastRatio(first: Rgb, second: Rgb): number {
  const luminances = [first, second].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/**
 * Mixes `colorHex` with the theme's text colour until it has 4.5:1 contrast on
 * the theme's surface and background, both tinted by `TINT_OPACITY`.
 */
export function deriveInkColor(colorHex: string, { colors }: Theme): string {
  const baseColor = parseHex(colorHex);
  const textColor = parseHex(colors.text);
  const backgrounds = [colors.surface, colors.background].map((background) =>
    mixColors(parseHex(background), baseColor, TINT_OPACITY)
  );

  for (let ratio = 0; ratio < 1; ratio += MIX_STEP) {
    const inkColor = mixColors(baseColor, textColor, ratio);
    const hasContrast = backgrounds.every(
      (background) =>
        calculateContrastRatio(inkColor, background) >= MIN_CONTRAST_RATIO
    );
    if (hasContrast) return formatHex(inkColor);
  }
  return colors.text;
}
