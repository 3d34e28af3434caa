import { unparse } from 'papaparse';

import { formatJapanDateTime } from '@/core/time/japan-time';
import { compareTimestamps } from '@/core/time/timestamp';
import { getTimeMark } from '@/features/challenges/domain/pace';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { listRecords } from '@/features/challenges/domain/walk';
import type { WalkHistory } from '@/features/challenges/domain/walk-history';
import { getLine } from '@/features/rail/domain/line';
import { getStation } from '@/features/rail/domain/station';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** The characters that start a formula, including their full-width forms. */
const FORMULA_PATTERN = /^[=+\-@\t\r\uFF1D\uFF0B\uFF0D\uFF20]/;

function buildRow(record: SegmentRecord): Record<string, string | number> {
  const line = getLine(record.lineId);
  const from = getStation(record.fromStationId);
  const to = getStation(record.toStationId);
  return {
    line_ja: line.nameJa,
    line_en: line.nameEn,
    from_ja: from.nameJa,
    from_en: from.nameEn,
    to_ja: to.nameJa,
    to_en: to.nameEn,
    started_at_jst: formatJapanDateTime(record.startedAt),
    arrived_at_jst: formatJapanDateTime(record.arrivedAt),
    elapsed_sec: record.elapsedSec,
    distance_km: record.distanceKm,
    kcal_estimate: record.kcal,
    note: record.note ?? '',
    challenge_id: record.challengeId,
    time_is_estimate: getTimeMark(record) === 'estimate' ? 1 : 0,
  };
}

/** Writes one row per leg, oldest arrival first. */
export function serializeCsv({ walks }: WalkHistory): string {
  const rows = listRecords(walks)
    .sort((a, b) => compareTimestamps(a.arrivedAt, b.arrivedAt))
    .map(buildRow);
  return BYTE_ORDER_MARK + unparse(rows, { escapeFormulae: FORMULA_PATTERN });
}
