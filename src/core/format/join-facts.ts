import { containsJapanese } from '../theme/typography';

/** Joins short phrases with the middle dot of their script. */
export function joinFacts(facts: readonly (string | null | false)[]): string {
  const phrases = facts.filter((fact) => typeof fact === 'string');
  return phrases.join(phrases.some(containsJapanese) ? '・' : ' · ');
}
