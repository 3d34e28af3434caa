import { memo, type ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/core/theme/use-theme';

import type { Stop } from '../../domain/line';
import { ArcText } from './_arc-text';
import { CenteredText } from './_centered-text';
import { DottedArcs } from './_dotted-arcs';
import { StampCanvas } from './_stamp-canvas';
import { StampMotif } from './_stamp-motif';
import { deriveInkColor, TINT_OPACITY } from './ink-color';
import { selectStampDesign } from './stamp-design';
import { calculateArcLayout, fitFontSize } from './text-layout';

const NAME_ARC = { radius: 75.5, maxFontSize: 16, maxSweepDeg: 172 };
const DATE_ARC = { ...NAME_ARC, maxFontSize: 14.5 };
const NAME_MAX_WIDTH = 130;
const NAME_MAX_FONT_SIZE = 27;
const MOTIF_SIZE = 52;
const MOTIF_CENTER_Y = -27;

interface StationStampProps {
  readonly stop: Stop;
  /** Digits and dots, such as `2027.01.09`. */
  readonly dateLabel: string;
  readonly size: number;
}

export const StationStamp = memo(function StationStamp({
  stop,
  dateLabel,
  size,
}: StationStampProps): ReactElement {
  const theme = useTheme();
  const { line, station, code } = stop;
  const { frame, motif, rotationDeg } = selectStampDesign(stop);
  const inkColor = deriveInkColor(line.colorHex, theme);
  const nameLayout = calculateArcLayout(station.nameEn, NAME_ARC);
  const dateLayout = calculateArcLayout(dateLabel, DATE_ARC);

  const overlay = (
    <StampMotif
      motif={motif}
      stampSize={size}
      size={MOTIF_SIZE}
      centerY={MOTIF_CENTER_Y}
      color={inkColor}
    />
  );

  return (
    <StampCanvas size={size} rotationDeg={rotationDeg} overlay={overlay}>
      <Path
        d={frame.outlinePath}
        fill={line.colorHex}
        fillOpacity={TINT_OPACITY}
        stroke={inkColor}
        strokeWidth={4.5}
        strokeLinejoin="round"
      />
      <Circle r={63} fill="none" stroke={inkColor} strokeWidth={1.6} />
      <ArcText layout={nameLayout} side="top" color={inkColor} />
      <DottedArcs textLayout={nameLayout} endDeg={85} color={inkColor} />
      <Path d={frame.bannerPath} fill={inkColor} />
      <CenteredText
        text={station.nameJa}
        centerY={22}
        fontSize={fitFontSize(
          station.nameJa,
          NAME_MAX_WIDTH,
          NAME_MAX_FONT_SIZE
        )}
        color={theme.colors.surface}
      />
      <CenteredText text={code} centerY={49.5} fontSize={12} color={inkColor} />
      <ArcText layout={dateLayout} side="bottom" color={inkColor} />
    </StampCanvas>
  );
});
