import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatRow } from '@/core/components/stat-row';
import { listRemainingLegs } from '@/features/challenges/domain/challenge';
import { sumRecords } from '@/features/challenges/domain/totals';
import type { Walk } from '@/features/challenges/domain/walk';
import {
  buildDistanceStat,
  buildTotalsStats,
} from '@/features/challenges/presentation/stats';
import { sumLegKm } from '@/features/rail/domain/route';

interface WalkTotalsProps {
  readonly walk: Walk;
}

export function WalkTotals({ walk }: WalkTotalsProps): ReactNode {
  const { t } = useTranslation();
  const remainingKm = sumLegKm(listRemainingLegs(walk.challenge));
  const stats = [
    ...buildTotalsStats(sumRecords(walk.records), t),
    buildDistanceStat(t('activeWalk.toGo'), remainingKm, t),
  ];

  return <StatRow stats={stats} />;
}
