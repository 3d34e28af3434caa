import { useDeferredValue } from 'react';

/**
 * Returns the first `initialCount` of `items` in the first render, and all of
 * them in a background render that follows it.
 */
export function useDeferredItems<Item>(
  items: readonly Item[],
  initialCount: number
): readonly Item[] {
  const isFirstRender = useDeferredValue(false, true);
  return isFirstRender ? items.slice(0, initialCount) : items;
}
