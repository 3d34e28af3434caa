import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useTheme } from '@/core/theme/use-theme';

import type { Stop } from '../../domain/line';
import { CenteredText } from './_centered-text';
import { StampCanvas } from './_stamp-canvas';
import { StampMotif } from './_stamp-motif';
import { selectStampDesign } from './stamp-design';

const MOTIF_SIZE = 80;
const MOTIF_CENTER_Y = -14;

interface UnearnedStampProps {
  readonly stop: Stop;
  readonly size: number;
}

/** A station stamp's frame, motif and code, without its ink. */
export const UnearnedStamp = memo(function UnearnedStamp({
  stop,
  size,
}: UnearnedStampProps): ReactElement {
  const { colors } = useTheme();
  const { frame, motif } = selectStampDesign(stop);

  return (
    <StampCanvas
      size={size}
      overlay={
        <StampMotif
          motif={motif}
          stampSize={size}
          size={MOTIF_SIZE}
          centerY={MOTIF_CENTER_Y}
          color={colors.textSecondary}
          isFaint
        />
      }
    >
      <Path
        d={frame.outlinePath}
        fill="none"
        stroke={colors.outline}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeDasharray="3 7"
      />
      <CenteredText
        text={stop.code}
        centerY={50}
        fontSize={20}
        color={colors.textSecondary}
      />
    </StampCanvas>
  );
});
