import { getItem } from '@/core/collections/get-item';

import type { Stop } from '../../domain/line';
import { LINE_IDS } from '../../domain/line-definition';
import { type Frame, FRAMES } from './frames';
import { type Motif, RAILWAY_MOTIFS, STATION_MOTIFS } from './motifs';

const ROTATIONS_DEG = [-4, 3, -1, 5, -3, 2, -5];

interface StampDesign {
  readonly frame: Frame;
  readonly motif: Motif;
  readonly rotationDeg: number;
}

function getCyclicItem<T>(items: readonly T[], index: number): T {
  return getItem(items, index % items.length);
}

/** Deterministic. Consecutive stops differ in frame and rotation. */
export function selectStampDesign({ line, index, station }: Stop): StampDesign {
  const lineIndex = LINE_IDS.indexOf(line.id);
  return {
    frame: getCyclicItem(FRAMES, lineIndex + index),
    motif: STATION_MOTIFS[station.id] ?? getCyclicItem(RAILWAY_MOTIFS, index),
    rotationDeg: getCyclicItem(ROTATIONS_DEG, lineIndex + index),
  };
}
