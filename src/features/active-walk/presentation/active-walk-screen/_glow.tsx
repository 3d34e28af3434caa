import type { ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity } from '@/core/theme/colors';
import { opacities, radii } from '@/core/theme/tokens';

interface GlowProps {
  /** A `#RRGGBB` colour. */
  readonly color: string;
  readonly blurRadius: number;
  readonly children: ReactNode;
}

/** A blurred disc of `color` behind a stamp or a seal. */
export function Glow({ color, blurRadius, children }: GlowProps): ReactNode {
  const tint = applyOpacity(color, opacities.tint);

  return (
    <View
      style={{
        borderRadius: radii.pill,
        backgroundColor: tint,
        boxShadow: `0 0 ${blurRadius}px ${blurRadius / 2}px ${tint}`,
      }}
    >
      {children}
    </View>
  );
}
