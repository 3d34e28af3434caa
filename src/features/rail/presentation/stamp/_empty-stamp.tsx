import type { ReactElement, ReactNode } from 'react';
import { Circle } from 'react-native-svg';

import { useTheme } from '@/core/theme/use-theme';

import { StampCanvas } from './_stamp-canvas';

const RADIUS = 93;
const DASH_COUNT = 40;
const DASH_PERIOD = (2 * Math.PI * RADIUS) / DASH_COUNT;

interface EmptyStampProps {
  readonly size: number;
  readonly children?: ReactNode;
}

/** The placeholder for an unearned stamp or seal. */
export function EmptyStamp({ size, children }: EmptyStampProps): ReactElement {
  const { colors } = useTheme();

  return (
    <StampCanvas size={size} overlay={children}>
      <Circle
        r={RADIUS}
        fill="none"
        stroke={colors.outline}
        strokeWidth={3}
        strokeLinecap="round"
        strokeDasharray={[DASH_PERIOD * 0.4, DASH_PERIOD * 0.6]}
      />
    </StampCanvas>
  );
}
