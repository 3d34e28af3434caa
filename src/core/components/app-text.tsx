import { createContext, type ReactNode, use } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import {
  containsJapanese,
  type FontWeight,
  selectFontFamily,
  type TextVariant,
  textVariants,
} from '../theme/typography';
import { useTheme } from '../theme/use-theme';

/** Inter needs tighter letter spacing at heading sizes and above. */
const DISPLAY_TRACKING = -0.02;

/** Limits the system text scale in an area that cannot scroll or grow. */
export const TextScaleLimit = createContext(Infinity);

interface AppTextProps extends Omit<TextProps, 'children'> {
  readonly children: string;
  readonly variant?: TextVariant;
  readonly weight?: FontWeight;
  readonly color?: ColorName;
  readonly align?: 'center' | 'right';
  /** Gives digits equal widths, for a figure that changes. */
  readonly isTabular?: boolean;
  /** Uses the system font, because the bundled subsets lack most kanji. */
  readonly isUserText?: boolean;
}

export function AppText({
  children,
  variant = 'body',
  weight = textVariants[variant].weight,
  color = 'text',
  align,
  isTabular = false,
  isUserText = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const { fontSize, lineHeight, maxScale } = textVariants[variant];
  const isDisplayLatin =
    fontSize >= textVariants.heading.fontSize && !containsJapanese(children);

  return (
    <Text
      maxFontSizeMultiplier={Math.min(maxScale, use(TextScaleLimit))}
      {...textProps}
      style={[
        {
          fontSize,
          lineHeight,
          color: colors[color],
          textAlign: align,
          includeFontPadding: false,
        },
        !isUserText && { fontFamily: selectFontFamily(children, weight) },
        isDisplayLatin && { letterSpacing: fontSize * DISPLAY_TRACKING },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    >
      {children}
    </Text>
  );
}
