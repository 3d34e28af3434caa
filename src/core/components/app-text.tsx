import { type ReactNode, use } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { TextScaleContext } from '../theme/text-scale';
import {
  bindUnits,
  containsJapanese,
  type FontWeight,
  selectFontFamily,
  type TextVariant,
  textVariants,
} from '../theme/typography';
import { useTheme } from '../theme/use-theme';

/** Inter needs tighter letter spacing at heading sizes and above. */
const DISPLAY_LETTER_SPACING_EM = -0.02;

interface AppTextProps extends Omit<
  TextProps,
  'children' | 'allowFontScaling' | 'maxFontSizeMultiplier'
> {
  readonly children: string;
  readonly variant?: TextVariant;
  readonly weight?: FontWeight;
  readonly color?: ColorName;
  readonly align?: 'center' | 'right';
  /** Replaces the variant's limit on the system text scale. */
  readonly maxScale?: number;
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
  maxScale = textVariants[variant].maxScale,
  isTabular = false,
  isUserText = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const { fontSize, lineHeight } = textVariants[variant];
  // Android does not apply maxFontSizeMultiplier to lineHeight, so both scale here.
  const scale = Math.min(use(TextScaleContext), maxScale);
  const isDisplayLatin =
    fontSize >= textVariants.heading.fontSize && !containsJapanese(children);

  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      style={[
        {
          fontSize: fontSize * scale,
          lineHeight: lineHeight * scale,
          color: colors[color],
          textAlign: align,
          includeFontPadding: false,
        },
        !isUserText && { fontFamily: selectFontFamily(children, weight) },
        isDisplayLatin && {
          letterSpacing: fontSize * DISPLAY_LETTER_SPACING_EM,
        },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    >
      {isUserText ? children : bindUnits(children)}
    </Text>
  );
}
