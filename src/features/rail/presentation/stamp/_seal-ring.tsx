import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { useTheme } from '@/core/theme/use-theme';

import { ArcText } from './_arc-text';
import { Laurel } from './_laurel';
import { calculateArcLayout } from './text-layout';

const TEXT_ARC = { radius: 71.5, maxFontSize: 15.5, maxSweepDeg: 170 };
const LAUREL_GAP_DEG = 6;

interface SealRingProps {
  readonly title: string;
  readonly dateLabel: string;
  readonly inkColor: string;
}

/** The lettered ring of a seal. It leaves a disc of radius 54 for content. */
export function SealRing({
  title,
  dateLabel,
  inkColor,
}: SealRingProps): ReactElement {
  const { surface } = useTheme().colors;
  const titleLayout = calculateArcLayout(title, TEXT_ARC);
  const dateLayout = calculateArcLayout(dateLabel, TEXT_ARC);

  return (
    <>
      <Circle r={85} fill={inkColor} stroke={surface} strokeWidth={2} />
      <Circle r={59} fill={surface} />
      <Circle r={55.5} fill="none" stroke={inkColor} strokeWidth={1.2} />
      <ArcText layout={titleLayout} side="top" color={surface} />
      <ArcText layout={dateLayout} side="bottom" color={surface} />
      <Laurel
        radius={TEXT_ARC.radius}
        tipDeg={titleLayout.sweepDeg / 2 + LAUREL_GAP_DEG}
        baseDeg={180 - dateLayout.sweepDeg / 2 - LAUREL_GAP_DEG}
        color={surface}
      />
    </>
  );
}
