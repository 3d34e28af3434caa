import type { ReactNode } from 'react';
import { type FlexStyle, View, type ViewProps } from 'react-native';

import { spacing } from '../theme/tokens';

interface StackProps extends ViewProps {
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
}: StackProps): ReactNode {
  const layout = {
    flex,
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...viewProps} style={[layout, style]} />;
}

export function Row({ style, ...stackProps }: StackProps): ReactNode {
  return (
    <Column
      align="center"
      {...stackProps}
      style={[{ flexDirection: 'row' }, style]}
    />
  );
}
