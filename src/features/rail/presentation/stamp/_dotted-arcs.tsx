import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { formatPoint } from './geometry';
import type { ArcLayout } from './text-layout';

const DOT_STEP_DEG = 7;
const TEXT_GAP_DEG = 5;
/** A circle centred on the current point. */
const DOT_PATH = 'm-2 0a2 2 0 0 1 4 0a2 2 0 0 1 -4 0Z';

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
    .map(
      (angleDeg) => `M${formatPoint(textLayout.radius, angleDeg)}${DOT_PATH}`
    )
    .join('');
  return <Path d={path} fill={color} />;
}
