import { sumBy } from '../collections/sum-by';
import { containsJapanese } from './typography';

const NARROW_PATTERN = /[ .,:/ijlftrI-]/;
const WIDE_PATTERN = /[mwMW]/;

function estimateCharacterEm(character: string): number {
  if (containsJapanese(character)) return 1;
  if (WIDE_PATTERN.test(character)) return 0.94;
  return NARROW_PATTERN.test(character) ? 0.36 : 0.65;
}

/** Estimates the width of bold text, erring wide, to size it before layout. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return sumBy([...text], estimateCharacterEm) * fontSize;
}
