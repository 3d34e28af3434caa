import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds';
import { useTranslation } from 'react-i18next';

import { getItem } from '@/core/collections/get-item';
import { formatClockTime, formatDateTime } from '@/core/format/dates';
import { formatDuration } from '@/core/format/durations';
import { useLanguage } from '@/core/i18n/use-language';
import { toDayNumber } from '@/core/time/japan-time';
import { calculateMovingMs } from '@/features/challenges/domain/leg-timer';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import type { Walk } from '@/features/challenges/domain/walk';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

interface ValueChange {
  readonly label: string;
  readonly before: string;
  readonly after: string;
}

export interface EditEffect {
  readonly title: string;
  readonly changes: readonly ValueChange[];
}

/** Lists what differs between `storedWalk` and `editedWalk`, other than the record `recordId`. */
export function useEditEffects(
  storedWalk: Walk,
  editedWalk: Walk,
  recordId: string,
  now: number
): EditEffect[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const { getLegName } = useRailNames();

  function compareTimes(
    label: string,
    before: string,
    after: string
  ): ValueChange {
    const formatTime = (timestamp: string): string =>
      toDayNumber(before) === toDayNumber(after)
        ? formatClockTime(timestamp)
        : formatDateTime(timestamp, language);
    return { label, before: formatTime(before), after: formatTime(after) };
  }

  function compareDurations(beforeSec: number, afterSec: number): ValueChange {
    return {
      label: t('corrections.movingTime'),
      before: formatDuration(beforeSec, t),
      after: formatDuration(afterSec, t),
    };
  }

  function compareRecords(before: SegmentRecord, index: number): EditEffect[] {
    const after = getItem(editedWalk.records, index);
    if (before === after || before.id === recordId) return [];
    const changes = [
      compareTimes(t('corrections.arrived'), before.arrivedAt, after.arrivedAt),
      compareDurations(before.elapsedSec, after.elapsedSec),
    ];
    return [
      {
        title: t('corrections.legChanges', { leg: getLegName(before) }),
        changes,
      },
    ];
  }

  const getStartedAt = (walk: Walk): string =>
    getItem(walk.records, 0).startedAt;
  const getTimerSec = (walk: Walk): number =>
    millisecondsToSeconds(calculateMovingMs(walk.challenge, now));

  return [
    {
      title: t('corrections.startChanges'),
      changes: [
        compareTimes(
          t('corrections.started'),
          getStartedAt(storedWalk),
          getStartedAt(editedWalk)
        ),
      ],
    },
    ...storedWalk.records.flatMap(compareRecords),
    {
      title: t('corrections.timerChanges'),
      changes: [
        compareDurations(getTimerSec(storedWalk), getTimerSec(editedWalk)),
      ],
    },
  ]
    .map(({ title, changes }) => ({
      title,
      changes: changes.filter(({ before, after }) => before !== after),
    }))
    .filter(({ changes }) => changes.length > 0);
}
