import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScreenSize } from '@/core/theme/use-screen-size';
import { clampValue } from '@/features/rail/presentation/diagram/clamp-value';

const MIN_STAMP_SIZE = 80;
const MAX_WIDTH_FRACTION = 0.44;

/** The height of the header, the story, the buttons, the next leg and the controls. */
const RESERVED_HEIGHT = { short: 470, regular: 550 };
const SEAL_ROW_HEIGHT = 92;

/** Returns the largest stamp that leaves room for the rest of the arrival. */
export function useStampSize(hasSealRow: boolean): number {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const { isShort } = useScreenSize();
  const reservedHeight =
    RESERVED_HEIGHT[isShort ? 'short' : 'regular'] +
    (hasSealRow ? SEAL_ROW_HEIGHT : 0);

  return clampValue(
    height - top - bottom - reservedHeight,
    MIN_STAMP_SIZE,
    Math.round(width * MAX_WIDTH_FRACTION)
  );
}
