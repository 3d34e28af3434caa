import { memo, type ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '@/core/theme/use-theme';

import { LINES } from '../../domain/line';
import { CenteredText } from './_centered-text';
import { SealRing } from './_seal-ring';
import { StampCanvas } from './_stamp-canvas';
import { buildArcPath } from './geometry';
import { SEAL_TEXT } from './seal-text';

const TRACK_RADIUS = 92;
const SEGMENT_DEG = 360 / LINES.length;

interface FinalSealProps {
  readonly dateLabel: string;
  readonly size: number;
}

/** The seal for completing every line: a loop with one segment per line. */
export const FinalSeal = memo(function FinalSeal({
  dateLabel,
  size,
}: FinalSealProps): ReactElement {
  const { colors } = useTheme();

  return (
    <StampCanvas size={size}>
      <SealRing
        title={SEAL_TEXT.finalTitle}
        dateLabel={dateLabel}
        inkColor={colors.text}
      />
      {LINES.map((line, index) => (
        <G key={line.id} transform={`rotate(${index * SEGMENT_DEG})`}>
          <Path
            d={buildArcPath(TRACK_RADIUS, -SEGMENT_DEG / 2, SEGMENT_DEG / 2)}
            fill="none"
            stroke={line.colorHex}
            strokeWidth={12}
          />
          <Circle cy={-TRACK_RADIUS} r={3.2} fill={colors.badge} />
        </G>
      ))}
      <CenteredText
        text={SEAL_TEXT.allLines}
        centerY={-18.5}
        fontSize={35}
        color={colors.text}
      />
      <CenteredText
        text={SEAL_TEXT.completed}
        centerY={18.5}
        fontSize={35}
        color={colors.text}
      />
    </StampCanvas>
  );
});
