import { useWindowDimensions } from 'react-native';

import { spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';

const COLUMN_COUNT = 3;
const LARGE_TEXT_COLUMN_COUNT = 2;

/** A caption scales no more than its column does, so that no name breaks mid-word. */
export const GRID_TEXT_SCALE = COLUMN_COUNT / LARGE_TEXT_COLUMN_COUNT;

export function useColumnCount(): number {
  return useScreenSize().isLargeText ? LARGE_TEXT_COLUMN_COUNT : COLUMN_COUNT;
}

/** Divides the width between the screen's margins into equal columns. */
export function useColumnWidth(columnCount: number, gap: number): number {
  const rowWidth = useWindowDimensions().width - 2 * spacing.lg;
  return Math.floor((rowWidth - (columnCount - 1) * gap) / columnCount);
}
