import { getItem } from '@/core/collections/get-item';
import { formatDate } from '@/core/format/dates';
import { useLanguage } from '@/core/i18n/use-language';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import type { SegmentRecord } from '../domain/segment-record';

/** Returns the first and last station of non-empty `records`, then their dates. */
export function useWalkCaption(records: readonly SegmentRecord[]): string {
  const language = useLanguage();
  const { getLegName } = useRailNames();
  const first = getItem(records, 0);
  const last = getItem(records, records.length - 1);
  const dates = new Set(
    [first, last].map((record) => formatDate(record.arrivedAt, language))
  );

  const stations = getLegName({ ...first, toStationId: last.toStationId });
  return `${stations}\n${[...dates].join(' – ')}`;
}
