import { LINE_IDS } from '../../domain/line-definition';

/** Part of the artwork, so it is the same in every language. */
export const SEAL_TEXT = {
  completed: '完歩',
  allLines: '全線',
  finalTitle: `All ${LINE_IDS.length} lines on foot`,
} as const;
