import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TextScaleContext } from './text-scale';

interface ScreenSize {
  /** The phone is too short for full-size display text. */
  readonly isShort: boolean;
  /** Rows must stack, because the phone is narrow or its text is large. */
  readonly isNarrow: boolean;
  /** Side-by-side columns would break words. */
  readonly isLargeText: boolean;
}

export function useScreenSize(): ScreenSize {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const textScale = use(TextScaleContext);

  return {
    isShort: height - top - bottom < 680,
    isNarrow: width / textScale < 350,
    isLargeText: textScale > 1.3,
  };
}
