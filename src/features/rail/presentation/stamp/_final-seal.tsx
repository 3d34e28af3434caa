import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useTheme } from '@/core/theme/use-theme';

import { LINES } from '../../domain/line';
import { CenteredText } from './_centered-text';
import { SealRing } from './_seal-ring';
import { StampCanvas } from './_stamp-canvas';
import { buildArcPath, buildDotPath } from './geometry';
import { SEAL_TEXT } from './seal-text';

const TRACK_RADIUS = 92;
const SEGMENT_DEG = 360 / LINES.length;
const DOT_RADIUS = 3.2;
const DOTS_PATH = LINES.map((_, index) =>
  buildDotPath(TRACK_RADIUS, index * SEGMENT_DEG, DOT_RADIUS)
).join('');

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
        <Path
          key={line.id}
          d={buildArcPath(
            TRACK_RADIUS,
            (index - 0.5) * SEGMENT_DEG,
            (index + 0.5) * SEGMENT_DEG
          )}
          fill="none"
          stroke={line.colorHex}
          strokeWidth={12}
        />
      ))}
      <Path d={DOTS_PATH} fill={colors.badge} />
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
