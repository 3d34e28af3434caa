import { secondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { getItem } from '@/core/collections/get-item';
import type { IconSource } from '@/core/components/icon';
import { formatDate } from '@/core/format/dates';
import { formatDuration } from '@/core/format/durations';
import { joinPhrases } from '@/core/format/join-phrases';
import { formatKm } from '@/core/format/numbers';
import { useLanguage } from '@/core/i18n/use-language';
import { getDayStartMs } from '@/core/time/japan-time';
import { getStopAfter } from '@/features/rail/domain/route';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';
import { useSight } from '@/features/rail/presentation/use-sight';

import type { Suggestion } from '../../domain/suggestions/suggest-routes';

interface SuggestionTexts {
  readonly from: string;
  readonly to: string;
  readonly lineName: string;
  readonly reason: string;
  readonly figures: string;
  /** `null` if the route earns no stamp. */
  readonly stamps: string | null;
  readonly sights: string;
  readonly sightIcon: IconSource;
  /** The whole card, for a screen reader. */
  readonly label: string;
}

export function useSuggestionTexts(suggestion: Suggestion): SuggestionTexts {
  const { route, stationIds, newStationIds, lastVisitDay } = suggestion;
  const { t } = useTranslation();
  const language = useLanguage();
  const { getLineName, getStationName } = useRailNames();
  const endStop = getStopAfter(route, route.legsTotal);
  const sight = useSight(newStationIds.at(-1) ?? endStop.station.id);
  const roundedSec =
    Math.ceil(suggestion.durationSec / secondsInMinute) * secondsInMinute;

  const from = getStationName(getItem(stationIds, 0));
  const to = getStationName(endStop.station.id);
  const lineName = getLineName(endStop.line);
  const reason = t(`planner.reason.${suggestion.reason}`, {
    date:
      lastVisitDay === null
        ? ''
        : formatDate(getDayStartMs(lastVisitDay), language),
  });
  const figures = joinPhrases([
    t('units.distance', { km: formatKm(suggestion.distanceKm) }),
    formatDuration(roundedSec, t),
  ]);
  const stamps =
    newStationIds.length > 0
      ? t('planner.newStamps', { count: newStationIds.length })
      : null;
  const sights = t('planner.sights', {
    sight: sight.name,
    count: stationIds.length - 1,
  });

  const phrases = [
    `${from} → ${to}`,
    lineName,
    reason,
    figures,
    stamps,
    sights,
  ];
  if (suggestion.isLocked) phrases.push(t('challenge.locked'));

  return {
    from,
    to,
    lineName,
    reason,
    figures,
    stamps,
    sights,
    sightIcon: sight.icon,
    label: phrases.filter(Boolean).join(', '),
  };
}
