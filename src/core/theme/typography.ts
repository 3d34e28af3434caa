export type FontWeight = 'regular' | 'semibold' | 'bold';

interface TextVariantStyle {
  readonly fontSize: number;
  readonly lineHeight: number;
  readonly weight: FontWeight;
  /** Upper limit for the system text size; display sizes scale less. */
  readonly maxScale: number;
}

export const textVariants = {
  timer: { fontSize: 68, lineHeight: 76, weight: 'bold', maxScale: 1 },
  station: { fontSize: 40, lineHeight: 50, weight: 'bold', maxScale: 1 },
  title: { fontSize: 28, lineHeight: 35, weight: 'bold', maxScale: 1.3 },
  heading: { fontSize: 22, lineHeight: 28, weight: 'bold', maxScale: 1.6 },
  body: { fontSize: 17, lineHeight: 24, weight: 'regular', maxScale: 2 },
  subhead: { fontSize: 15, lineHeight: 21, weight: 'regular', maxScale: 2 },
  footnote: { fontSize: 13, lineHeight: 18, weight: 'regular', maxScale: 2 },
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular', maxScale: 2 },
  smallUnit: { fontSize: 10, lineHeight: 16, weight: 'regular', maxScale: 2 },
} as const satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof textVariants;

/** The text scale limit for headers, footers and dialog buttons. */
export const FIXED_AREA_TEXT_SCALE = 1.3;

/** One family per weight: Android ignores `fontWeight` on a loaded font. */
export const fontFamilies = {
  latin: {
    regular: 'Inter-Regular',
    semibold: 'Inter-SemiBold',
    bold: 'Inter-Bold',
  },
  japanese: {
    regular: 'NotoSansJP-Regular',
    semibold: 'NotoSansJP-SemiBold',
    bold: 'NotoSansJP-Bold',
  },
} as const satisfies Record<string, Record<FontWeight, string>>;

/** CJK punctuation, kana, kanji with their variants, and full-width forms. */
const JAPANESE_PATTERN =
  /[\u3000-\u30ff\u4e00-\u9fff\uf900-\ufaff\uff00-\uffef]/;

export function containsJapanese(text: string): boolean {
  return JAPANESE_PATTERN.test(text);
}

const SPACE_BEFORE_UNIT_PATTERN = /(\d) (?=(?:km|kcal|h|min|s)\b)/g;

/** Puts a no-break space between each number and its unit. */
export function bindUnits(text: string): string {
  return text.replace(SPACE_BEFORE_UNIT_PATTERN, '$1\u00a0');
}

/** React Native has no font stacks, so the family is selected per string. */
export function selectFontFamily(text: string, weight: FontWeight): string {
  return fontFamilies[containsJapanese(text) ? 'japanese' : 'latin'][weight];
}
