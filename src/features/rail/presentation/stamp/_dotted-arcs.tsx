import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { buildDotPath } from './geometry';
import type { ArcLayout } from './text-layout';

const DOT_STEP_DEG = 7;
const TEXT_GAP_DEG = 5;
const DOT_RADIUS = 2;

interface DottedArcsProps {
  readonly textLayout: ArcLayout;
  readonly endDeg: number;
  readonly color: string;
}

/** Fills the ring on both sides of the top text, as far as `±endDeg`. */
export function DottedArcs({
  textLayout,
  endDeg,
  color,
}: DottedArcsProps): ReactElement | null {
  const startDeg = textLayout.sweepDeg / 2 + TEXT_GAP_DEG;
  const dotCount = Math.ceil((endDeg - startDeg) / DOT_STEP_DEG);
  if (dotCount <= 0) return null;

  const path = Array.from(
    { length: dotCount },
    (_, index) => endDeg - index * DOT_STEP_DEG
  )
    .flatMap((angleDeg) => [angleDeg, -angleDeg])
    .map((angleDeg) => buildDotPath(textLayout.radius, angleDeg, DOT_RADIUS))
    .join('');
  return <Path d={path} fill={color} />;
}
