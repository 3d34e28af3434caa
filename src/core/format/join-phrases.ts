import { containsJapanese } from '../theme/typography';

/** Joins short phrases with the middle dot of their script. */
export function joinPhrases(
  candidates: readonly (string | null | false)[]
): string {
  const phrases = candidates.filter(
    (candidate) => typeof candidate === 'string'
  );
  return phrases.join(phrases.some(containsJapanese) ? '・' : ' · ');
}
