import { type ReactNode, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export interface Size {
  readonly width: number;
  readonly height: number;
}

interface MeasuredViewProps extends Omit<ViewProps, 'children'> {
  readonly children: (size: Size) => ReactNode;
}

/** Renders `children` with the size that layout gave the view. */
export function MeasuredView({
  children,
  ...viewProps
}: MeasuredViewProps): ReactNode {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });

  return (
    <View
      {...viewProps}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      {size.width > 0 && (
        <View style={StyleSheet.absoluteFill}>{children(size)}</View>
      )}
    </View>
  );
}
