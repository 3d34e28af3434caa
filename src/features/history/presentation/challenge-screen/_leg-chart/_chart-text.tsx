import type { ReactNode } from 'react';
import { Text } from 'react-native-svg';

import type { ColorName } from '@/core/theme/colors';
import { selectFontFamily } from '@/core/theme/typography';
import { useTheme } from '@/core/theme/use-theme';

import { LABEL_FONT_SIZE } from './_chart-labels';

interface ChartTextProps {
  readonly text: string;
  readonly x: number;
  readonly y: number;
  readonly anchor?: 'middle' | 'end';
  readonly color?: ColorName;
}

export function ChartText({
  text,
  x,
  y,
  anchor = 'middle',
  color = 'textSecondary',
}: ChartTextProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Text
      x={x}
      y={y}
      textAnchor={anchor}
      fontFamily={selectFontFamily(text, 'regular')}
      fontSize={LABEL_FONT_SIZE}
      fill={colors[color]}
    >
      {text}
    </Text>
  );
}
