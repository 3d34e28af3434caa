import type { ReactElement } from 'react';
import { View } from 'react-native';

import { opacities } from '@/core/theme/tokens';

import { CANVAS_SIZE } from './geometry';
import type { Motif } from './motifs';

interface StampMotifProps {
  readonly motif: Motif;
  /** In points. `size` and `centerY` are in canvas units. */
  readonly stampSize: number;
  readonly size: number;
  readonly centerY: number;
  readonly color: string;
  readonly isFaint?: boolean;
}

/** A canvas overlay, because a nested `Svg` ignores `x` and `y` on native. */
export function StampMotif({
  motif: MotifIcon,
  stampSize,
  size,
  centerY,
  color,
  isFaint = false,
}: StampMotifProps): ReactElement {
  const scale = stampSize / CANVAS_SIZE;
  const length = Math.round(size * scale);

  return (
    <View
      style={{
        top: centerY * scale,
        opacity: isFaint ? opacities.disabled : 1,
      }}
    >
      <MotifIcon
        width={length}
        height={length}
        stroke={color}
        color={color}
        strokeWidth={1.7}
      />
    </View>
  );
}
