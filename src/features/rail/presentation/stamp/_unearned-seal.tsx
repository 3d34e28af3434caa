import { memo, type ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import type { Line } from '../../domain/line';
import { LineBadge } from '../line-badge';
import { StampCanvas } from './_stamp-canvas';

const RADIUS = 84;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const STROKE_WIDTH = 17;
const TRACK_OPACITY = 0.2;

interface UnearnedSealProps {
  readonly line: Line;
  readonly stampCount: number;
  readonly size: number;
}

/** The line's badge in a ring that fills with `stampCount`. */
export const UnearnedSeal = memo(function UnearnedSeal({
  line,
  stampCount,
  size,
}: UnearnedSealProps): ReactElement {
  const arcLength = (CIRCUMFERENCE * stampCount) / line.stationIds.length;
  const ringProps = {
    r: RADIUS,
    fill: 'none',
    stroke: line.colorHex,
    strokeWidth: STROKE_WIDTH,
  };

  return (
    <StampCanvas size={size} overlay={<LineBadge line={line} />}>
      <Circle {...ringProps} strokeOpacity={TRACK_OPACITY} />
      {stampCount > 0 && (
        <Circle
          {...ringProps}
          strokeDasharray={[arcLength, CIRCUMFERENCE]}
          transform="rotate(-90)"
        />
      )}
    </StampCanvas>
  );
});
