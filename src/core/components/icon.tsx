import type { FC, ReactNode } from 'react';
import { View } from 'react-native';
import type { SvgProps } from 'react-native-svg';

import type { ColorName } from '../theme/colors';
import { iconSizes } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';

/** A file from `lucide-static/icons`, imported as a component. */
export type IconSource = FC<SvgProps>;

interface IconProps {
  readonly source: IconSource;
  readonly size?: keyof typeof iconSizes;
  readonly color?: ColorName;
}

export function Icon({
  source: Source,
  size = 'md',
  color = 'text',
}: IconProps): ReactNode {
  const { colors } = useTheme();
  const length = iconSizes[size];

  return (
    <View aria-hidden>
      <Source width={length} height={length} color={colors[color]} />
    </View>
  );
}
