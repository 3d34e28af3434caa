import { memoizeByReference } from '@/core/collections/memoize-by-reference';
import { sumBy } from '@/core/collections/sum-by';
import { sumKm } from '@/features/rail/domain/estimates';
import { sumLegKm } from '@/features/rail/domain/route';

import type { SegmentRecord } from './segment-record';

export interface Totals {
  readonly km: number;
  readonly kcal: number;
  readonly sec: number;
}

export const sumRecords = memoizeByReference(
  (records: readonly SegmentRecord[]): Totals => ({
    km: sumLegKm(records),
    kcal: sumBy(records, (record) => record.kcal),
    sec: sumBy(records, (record) => record.elapsedSec),
  })
);

export function sumTotals(parts: readonly Totals[]): Totals {
  return {
    km: sumKm(parts.map((part) => part.km)),
    kcal: sumBy(parts, (part) => part.kcal),
    sec: sumBy(parts, (part) => part.sec),
  };
}
