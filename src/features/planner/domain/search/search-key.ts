import { romanizeKana } from './romanize-kana';

/** The distance in Unicode from a hiragana to its katakana. */
const KATAKANA_OFFSET = 0x60;

const KANJI = '[\\u4e00-\\u9fff]';
const KANJI_PATTERN = new RegExp(KANJI);

/** A particle that names spell in several ways or omit, as in 市ケ谷 and 四ツ谷. */
const PARTICLE_PATTERN = new RegExp(
  `(${KANJI})[がけ\\u3095\\u3096の之乃つっ](?=${KANJI}|$)`,
  'g'
);

const STANDARD_BY_VARIANT: Readonly<Record<string, string>> = {
  御: 'お',
  麴: '麹',
  鴬: '鶯',
  渕: '淵',
  付: '附',
  州: '洲',
  髙: '高',
  﨑: '崎',
};

const NUMERALS_BY_DIGITS: Readonly<
  Record<string, { kanji: string; romaji: string }>
> = {
  1: { kanji: '一', romaji: 'it' },
  3: { kanji: '三', romaji: 'san' },
  10: { kanji: '十', romaji: 'ju' },
};

/** Applied in order, these reduce Hepburn and kunrei spellings to one. */
const SPELLING_RULES: readonly (readonly [RegExp, string])[] = [
  [/oh(?=[^aiueoy])/g, 'o'],
  [/sh/g, 'sy'],
  [/c+h?/g, 'ty'],
  [/j/g, 'zy'],
  [/([stz])y+(?=i)/g, '$1'],
  [/ts/g, 'tu'],
  [/dz?(?=[iu])/g, 'z'],
  [/f/g, 'hu'],
  [/m(?=[bmp])/g, 'n'],
  [/ou/g, 'o'],
  [/([a-z])\1+/g, '$1'],
];

/** Removes width, case, macrons and punctuation, and converts katakana to hiragana. */
export function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(
      /[^a-z0-9\u3005\u3041-\u309a\u30a1-\u30f6\u4e00-\u9fff\uf900-\ufaff]/g,
      ''
    )
    .normalize('NFC')
    .replace(/[\u30a1-\u30f6]/g, (katakana) =>
      String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_OFFSET)
    );
}

/** Returns a key that is equal for the spellings of one name or one reading. */
export function buildSearchKey(text: string): string {
  const script = KANJI_PATTERN.test(text) ? 'kanji' : 'romaji';
  const standardText = normalizeCharacters(text)
    .replace(/\d+/g, (digits) => NUMERALS_BY_DIGITS[digits]?.[script] ?? digits)
    .replace(/(.)々/g, '$1$1')
    .replace(/./g, (character) => STANDARD_BY_VARIANT[character] ?? character)
    .replace(PARTICLE_PATTERN, '$1');

  return SPELLING_RULES.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    romanizeKana(standardText)
  );
}
