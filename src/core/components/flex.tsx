import type { ReactNode } from 'react';
import { type FlexStyle, View, type ViewProps } from 'react-native';

import { spacing } from '../theme/tokens';

interface FlexProps extends ViewProps {
  readonly gap?: keyof typeof spacing;
  readonly align?: FlexStyle['alignItems'];
  readonly justify?: FlexStyle['justifyContent'];
  readonly flex?: number;
}

export function Column({
  gap,
  align,
  justify,
  flex,
  style,
  ...viewProps
}: FlexProps): ReactNode {
  const layout = {
    flex,
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...viewProps} style={[layout, style]} />;
}

export function Row({ style, ...flexProps }: FlexProps): ReactNode {
  return (
    <Column
      align="center"
      {...flexProps}
      style={[{ flexDirection: 'row' }, style]}
    />
  );
}
