const VOWELS = 'aiueo';

/** Each consonant's hiragana in the order of `VOWELS`, in Nihon-shiki. */
const KANA_ROWS = [
  ['', 'あいうえお'],
  ['', 'ぁぃぅぇぉ'],
  ['k', 'かきくけこ'],
  ['g', 'がぎぐげご'],
  ['s', 'さしすせそ'],
  ['z', 'ざじずぜぞ'],
  ['t', 'たちつてと'],
  ['d', 'だぢづでど'],
  ['n', 'なにぬねの'],
  ['h', 'はひふへほ'],
  ['b', 'ばびぶべぼ'],
  ['p', 'ぱぴぷぺぽ'],
  ['m', 'まみむめも'],
  ['r', 'らりるれろ'],
] as const;

const ROMAJI_BY_KANA: Readonly<Record<string, string>> = {
  ...Object.fromEntries(
    KANA_ROWS.flatMap(([consonant, row]) =>
      [...row].map((kana, index) => [kana, consonant + VOWELS.charAt(index)])
    )
  ),
  や: 'ya',
  ゆ: 'yu',
  よ: 'yo',
  ゃ: 'ya',
  ゅ: 'yu',
  ょ: 'yo',
  わ: 'wa',
  を: 'o',
  ん: 'n',
  っ: '',
};

/** Replaces hiragana with Nihon-shiki romaji, without double consonants. */
export function romanizeKana(text: string): string {
  const getRomaji = (kana: string): string => ROMAJI_BY_KANA[kana] ?? kana;

  return text
    .replace(/うぇ/g, 'we')
    .replace(/.(?=[ゃゅょ])/g, (kana) => getRomaji(kana).charAt(0))
    .replace(/[ぁ-ん]/g, getRomaji);
}
