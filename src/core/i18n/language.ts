export const LANGUAGES = ['ja', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Maps a language code to Japanese, or else to English. */
export function resolveLanguage(languageCode: string | null): Language {
  return languageCode === 'ja' ? 'ja' : 'en';
}
