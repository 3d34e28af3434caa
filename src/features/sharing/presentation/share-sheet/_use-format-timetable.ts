import { useTranslation } from 'react-i18next';

import { formatClockTime, formatDate } from '@/core/format/dates';
import { formatDuration } from '@/core/format/durations';
import { joinPhrases } from '@/core/format/join-phrases';
import { formatKm } from '@/core/format/numbers';
import { useLanguage } from '@/core/i18n/use-language';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { sumRecords } from '@/features/challenges/domain/totals';
import { summarizeTiming } from '@/features/challenges/domain/walk-timing';
import { useWalkCaption } from '@/features/challenges/presentation/use-walk-caption';
import type { Line } from '@/features/rail/domain/line';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { hasEstimatedTime } from '../../domain/shared-records';
import {
  buildTimetable,
  MIN_LISTED_BREAK_SEC,
  type TimetableRow,
} from '../../domain/timetable';
import { markEstimate } from '../format-times';

function joinParts(
  parts: readonly (string | null | false)[],
  separator: string
): string {
  return parts.filter(Boolean).join(separator);
}

/** Returns a function that formats the timetable of `records` as plain text. */
export function useFormatTimetable(
  line: Line,
  records: readonly SegmentRecord[]
): () => string {
  const { t } = useTranslation();
  const language = useLanguage();
  const { getLineName, getStationName } = useRailNames();
  const { section, dates } = useWalkCaption(records);

  function formatRow(row: TimetableRow): string {
    if (row.kind === 'date') {
      return `■ ${formatDate(row.timeMs, language, 'weekdayDate')}`;
    }
    if (row.kind === 'break') {
      const duration = formatDuration(row.durationSec, t);
      return `(${t('sharing.break', { duration })})`;
    }
    const words = [
      markEstimate(formatClockTime(row.timeMs), row.isEstimated),
      getStationName(row.stationId),
      row.kind === 'departure' && t('sharing.departure'),
    ];
    return joinParts([joinParts(words, ' '), row.note], '\n  ');
  }

  function formatTotals(): string {
    const { km, sec } = sumRecords(records);
    const { breakSec, totalSec } = summarizeTiming(records);
    const isEstimated = records.some(hasEstimatedTime);
    const formatTimeLine = (label: string, durationSec: number): string =>
      t('sharing.statLine', {
        label,
        value: markEstimate(formatDuration(durationSec, t), isEstimated),
      });

    const lines = [
      t('sharing.statLine', {
        label: t('stats.distance'),
        value: t('units.distance', { km: formatKm(km) }),
      }),
      formatTimeLine(t('stats.moving'), sec),
      breakSec >= MIN_LISTED_BREAK_SEC &&
        formatTimeLine(t('sharing.breaks'), breakSec),
      formatTimeLine(t('sharing.total'), totalSec),
      isEstimated && t('sharing.estimateLegend'),
    ];
    return joinParts(lines, '\n');
  }

  return () =>
    [
      t('sharing.lineOnFoot', { line: getLineName(line) }),
      joinPhrases([section, dates]),
      '',
      ...buildTimetable(records).flat().map(formatRow),
      '',
      formatTotals(),
    ].join('\n');
}
