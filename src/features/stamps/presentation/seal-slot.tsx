import type { ReactNode } from 'react';

import { formatStampDate } from '@/core/format/dates';
import { findSealVisit } from '@/features/challenges/domain/earned-stamps';
import type { LineTotals } from '@/features/challenges/domain/line-totals';
import { getLine } from '@/features/rail/domain/line';
import { LineSeal, UnearnedSeal } from '@/features/rail/presentation/stamp';

interface SealSlotProps {
  readonly totals: LineTotals;
  readonly size: number;
}

/** A line's seal, or the progress toward it. */
export function SealSlot({ totals, size }: SealSlotProps): ReactNode {
  const line = getLine(totals.lineId);
  const sealVisit = findSealVisit([totals]);

  return sealVisit ? (
    <LineSeal
      line={line}
      dateLabel={formatStampDate(sealVisit.visitedAt)}
      size={size}
    />
  ) : (
    <UnearnedSeal
      line={line}
      stampCount={totals.walkedStationIds.length}
      size={size}
    />
  );
}
