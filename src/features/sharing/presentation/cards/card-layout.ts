import { spacing } from '@/core/theme/tokens';

/** The same on every phone. It is captured as 1,080 px at a pixel ratio of 3. */
export const CARD_WIDTH = 360;
export const CARD_PADDING = spacing.md;
export const RULE_WIDTH = 1;
