import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { formatPoint } from './geometry';

const LEAF_STEP_DEG = 8;

interface LaurelProps {
  readonly radius: number;
  /** The angle that the top leaves of the right branch must not pass. */
  readonly tipDeg: number;
  /** The angle at which the right branch starts, below its tip. */
  readonly baseDeg: number;
  readonly color: string;
}

function buildLeafPath(radius: number, stemDeg: number, side: 1 | -1): string {
  const stem = formatPoint(radius, stemDeg);
  const tip = formatPoint(radius + side * 7, stemDeg - 10);
  const innerControl = formatPoint(radius, stemDeg - 7);
  const outerControl = formatPoint(radius + side * 7.5, stemDeg - 3);
  return `M${stem}Q${innerControl} ${tip}Q${outerControl} ${stem}Z`;
}

/** Two mirrored branches on a circle. */
export function Laurel({
  radius,
  tipDeg,
  baseDeg,
  color,
}: LaurelProps): ReactElement {
  const pairCount = Math.floor((baseDeg - tipDeg) / LEAF_STEP_DEG);
  const branchPath = Array.from({ length: pairCount }, (_, index) => {
    const stemDeg = baseDeg - index * LEAF_STEP_DEG;
    return (
      buildLeafPath(radius, stemDeg, 1) + buildLeafPath(radius, stemDeg, -1)
    );
  }).join('');

  return (
    <>
      <Path d={branchPath} fill={color} />
      <Path d={branchPath} fill={color} transform="scale(-1 1)" />
    </>
  );
}
