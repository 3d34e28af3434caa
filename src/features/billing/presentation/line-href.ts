import type { Href } from 'expo-router';

import type { Line } from '@/features/rail/domain/line';

interface LineHrefOptions {
  readonly isLocked: boolean;
  /** Opens the route picker at this station. */
  readonly startIndex?: number | string;
}

/** Links to Line Detail. A locked line links to Unlock, which then redirects there. */
export function buildLineHref(
  line: Line,
  { isLocked, startIndex }: LineHrefOptions
): Href {
  if (startIndex === undefined) {
    return isLocked ? `/unlock?lineId=${line.id}` : `/lines/${line.id}`;
  }
  return isLocked
    ? `/unlock?lineId=${line.id}&startIndex=${startIndex}`
    : `/lines/${line.id}?startIndex=${startIndex}`;
}
