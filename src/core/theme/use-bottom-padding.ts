import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from './tokens';

/** Returns the padding that keeps content clear of the home or navigation bar. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.md);
}
