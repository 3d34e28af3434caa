import { useWindowDimensions } from 'react-native';

import { spacing } from '@/core/theme/tokens';

/** Divides the width between the screen's margins into equal columns. */
export function useColumnWidth(columnCount: number, gap: number): number {
  const rowWidth = useWindowDimensions().width - 2 * spacing.lg;
  return Math.floor((rowWidth - (columnCount - 1) * gap) / columnCount);
}
