import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';
import { minutesToSeconds } from 'date-fns/minutesToSeconds';
import { useTranslation } from 'react-i18next';

import { formatDate } from '@/core/format/dates';
import { formatDuration } from '@/core/format/durations';
import { formatKm } from '@/core/format/numbers';
import { useLanguage } from '@/core/i18n/use-language';
import type { Challenge } from '@/features/challenges/domain/challenge';
import { calculateCompassPoint } from '@/features/rail/domain/compass';
import { estimateMinutes } from '@/features/rail/domain/estimates';
import { getLeg } from '@/features/rail/domain/route';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { usePauseClock } from '../../use-walk-clock';

/** A longer pause is shown by its start date. */
const MAX_BREAK_MINUTES = 12 * 60;

/** Returns, for example, `1.8 km west · about 22 min`, and a second line for a via station. */
export function useLegEstimateLines(challenge: Challenge): string[] {
  const { t } = useTranslation();
  const { getStationName } = useRailNames();
  const { from, to, via, distanceKm } = getLeg(challenge, challenge.legsDone);
  const compassPoint = calculateCompassPoint(from.station, to.station);
  const estimate = t('activeWalk.legEstimate', {
    km: formatKm(distanceKm),
    direction: t(`rail.compass.${compassPoint}`),
    minutes: estimateMinutes(distanceKm),
  });

  return via
    ? [estimate, t('rail.via', { station: getStationName(via.id) })]
    : [estimate];
}

/**
 * Returns the length of the pause, or `null` while walking and in its first minute.
 * The automatic pause of One station at a time has no length, only a start date.
 */
export function useBreakText(challenge: Challenge): string | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { pausedAt } = challenge;
  const minutes = usePauseClock(challenge, (now) =>
    pausedAt === null ? 0 : millisecondsToMinutes(now - Date.parse(pausedAt))
  );
  if (pausedAt === null || minutes < 1) return null;

  if (minutes > MAX_BREAK_MINUTES)
    return t('activeWalk.pausedSince', {
      date: formatDate(pausedAt, language),
    });

  const isAutomaticPause =
    challenge.isOneStationAtATime && pausedAt === challenge.segmentStartedAt;
  return isAutomaticPause
    ? null
    : t('activeWalk.pausedFor', {
        duration: formatDuration(minutesToSeconds(minutes), t),
      });
}
