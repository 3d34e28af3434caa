import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { formatKm } from '@/core/format/numbers';
import { useTheme } from '@/core/theme/use-theme';

import type { Line } from '../../domain/line';
import { CenteredText } from './_centered-text';
import { SealRing } from './_seal-ring';
import { StampCanvas } from './_stamp-canvas';
import { buildScallopPath } from './geometry';
import { deriveInkColor } from './ink-color';
import { SEAL_TEXT } from './seal-text';
import { fitFontSize } from './text-layout';

const ROSETTE_PATH = buildScallopPath(32, 93, 105);
const NAME_MAX_WIDTH = 72;
const NAME_MAX_FONT_SIZE = 17;

interface LineSealProps {
  readonly line: Line;
  readonly dateLabel: string;
  readonly size: number;
}

/** The seal for a completed line. */
export const LineSeal = memo(function LineSeal({
  line,
  dateLabel,
  size,
}: LineSealProps): ReactElement {
  const theme = useTheme();
  const inkColor = deriveInkColor(line.colorHex, theme);

  return (
    <StampCanvas size={size}>
      <Path d={ROSETTE_PATH} fill={line.colorHex} />
      <SealRing title={line.nameEn} dateLabel={dateLabel} inkColor={inkColor} />
      <CenteredText
        text={line.nameJa}
        centerY={-28}
        fontSize={fitFontSize(line.nameJa, NAME_MAX_WIDTH, NAME_MAX_FONT_SIZE)}
        color={inkColor}
      />
      <CenteredText
        text={SEAL_TEXT.completed}
        centerY={4}
        fontSize={42}
        color={inkColor}
      />
      <CenteredText
        text={`${formatKm(line.totalKm)} km`}
        centerY={36}
        fontSize={12.5}
        color={inkColor}
      />
    </StampCanvas>
  );
});
