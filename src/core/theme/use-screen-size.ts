import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TextScaleContext } from './text-scale';

const MIN_REGULAR_HEIGHT = 680;
const MIN_REGULAR_WIDTH = 350;
const MIN_WIDE_WIDTH = 390;
const MAX_REGULAR_TEXT_SCALE = 1.3;

interface ScreenSize {
  /** The window is too short for full-size display text. */
  readonly isShort: boolean;
  /** Rows must stack, because the window is narrow or its text is large. */
  readonly isNarrow: boolean;
  /** Four heading-size figures fit in a card, also with Japanese units. */
  readonly isWide: boolean;
  /** Side-by-side columns would break words. */
  readonly isLargeText: boolean;
}

export function useScreenSize(): ScreenSize {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const textScale = use(TextScaleContext);

  return {
    isShort: height - top - bottom < MIN_REGULAR_HEIGHT,
    isNarrow: width / textScale < MIN_REGULAR_WIDTH,
    isWide: width / textScale >= MIN_WIDE_WIDTH,
    isLargeText: textScale > MAX_REGULAR_TEXT_SCALE,
  };
}
