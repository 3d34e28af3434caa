import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';

import { selectFontFamily } from '@/core/theme/typography';

/** From the middle of a kanji or a Latin capital down to its baseline. */
const BASELINE_OFFSET_EM = 0.375;

interface CenteredTextProps {
  readonly text: string;
  readonly centerY: number;
  readonly fontSize: number;
  readonly color: string;
}

export function CenteredText({
  text,
  centerY,
  fontSize,
  color,
}: CenteredTextProps): ReactElement {
  return (
    <Text
      x={0}
      y={centerY + fontSize * BASELINE_OFFSET_EM}
      textAnchor="middle"
      fontFamily={selectFontFamily(text, 'bold')}
      fontSize={fontSize}
      fill={color}
    >
      {text}
    </Text>
  );
}
