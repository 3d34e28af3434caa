import { useWindowDimensions } from 'react-native';

interface ScreenSize {
  /** The phone is too short for full-size display text. */
  readonly isShort: boolean;
  /** Rows must stack, because the phone is narrow or its text is large. */
  readonly isNarrow: boolean;
}

export function useScreenSize(): ScreenSize {
  const { width, height, fontScale } = useWindowDimensions();
  return { isShort: height < 700, isNarrow: width / fontScale < 350 };
}
