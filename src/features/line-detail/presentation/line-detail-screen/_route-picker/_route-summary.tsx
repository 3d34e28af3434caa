import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/core/components/app-text';
import { formatDuration } from '@/core/format/durations';
import { joinPhrases } from '@/core/format/join-phrases';
import { formatKm } from '@/core/format/numbers';
import { useScreenSize } from '@/core/theme/use-screen-size';
import type { LineTotals } from '@/features/challenges/domain/line-totals';
import { estimateDurationSec } from '@/features/challenges/domain/pace';
import {
  listLegs,
  listRouteStops,
  type Route,
  sumLegKm,
} from '@/features/rail/domain/route';

interface RouteSummaryProps {
  readonly route: Route;
  readonly totals: LineTotals;
}

export function RouteSummary({ route, totals }: RouteSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useScreenSize();
  const distanceKm = sumLegKm(listLegs(route));
  const unwalkedStops = new Set(
    listRouteStops(route).filter(
      (stop) => !totals.firstVisits.has(stop.station.id)
    )
  );
  const figures = joinPhrases([
    t('units.legs', { count: route.legsTotal }),
    t('units.distance', { km: formatKm(distanceKm) }),
    t('lineDetail.about', {
      duration: formatDuration(estimateDurationSec(distanceKm), t),
    }),
  ]);
  const stamps =
    unwalkedStops.size > 0 &&
    t('lineDetail.newStamps', { count: unwalkedStops.size });

  return (
    <AppText variant="footnote" color="textSecondary" align="center">
      {isNarrow && stamps
        ? `${figures}\n${stamps}`
        : joinPhrases([figures, stamps])}
    </AppText>
  );
}
