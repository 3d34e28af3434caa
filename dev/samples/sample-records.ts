import type { Walk } from '@/features/challenges/domain/walk';
import type { WalkHistory } from '@/features/challenges/domain/walk-history';

import { buildHistory } from './sample-history';
import { buildSampleWalk, type SampleWalkOptions } from './sample-walk';

const NOTES = {
  'ginza-2': 'The last ginkgo leaves were still on the avenue.',
  'yamanote-4': 'アメ横でたい焼き。西郷さんの前でひと休み 🐼',
};

/** Varies the pace from leg to leg, around 5 km/h. */
export function buildPacedWalk(options: SampleWalkOptions): Walk {
  return buildSampleWalk({
    getLegSec: (leg, legIndex) =>
      leg.distanceKm * (770 + 130 * Math.sin(legIndex * 2.4)),
    ...options,
  });
}

/** Six weeks of walks up to 9 January 2027. `current` changes the newest. */
export function buildTypicalHistory(
  current: Partial<SampleWalkOptions> = {}
): WalkHistory {
  const walks = [
    buildPacedWalk({
      lineId: 'tozai',
      legsDone: 6,
      status: 'abandoned',
      startedAt: '2026-11-28T09:00+09:00',
    }),
    buildPacedWalk({
      lineId: 'hanzomon',
      legsDone: 13,
      startedAt: '2026-12-26T09:00+09:00',
    }),
    buildPacedWalk({
      lineId: 'ginza',
      legsDone: 18,
      startedAt: '2027-01-02T09:00+09:00',
    }),
    buildPacedWalk({
      legsDone: 11,
      startedAt: '2027-01-09T09:02+09:00',
      ...current,
    }),
  ];
  return buildHistory(walks, NOTES);
}
