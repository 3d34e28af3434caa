import { useTranslation } from 'react-i18next';

import { getItem } from '@/core/collections/get-item';
import { formatDateRange } from '@/core/format/date-range';
import { useLanguage } from '@/core/i18n/use-language';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import type { SegmentRecord } from '../domain/segment-record';

interface WalkCaption {
  /** `Shibuya → Asakusa`, or `Full loop from Tokyo`. */
  readonly section: string;
  /** The date of the first leg, and of the last if it differs. */
  readonly dates: string;
}

/** `records` must be consecutive legs, and not empty. */
export function useWalkCaption(records: readonly SegmentRecord[]): WalkCaption {
  const { t } = useTranslation();
  const language = useLanguage();
  const { getLegName, getStationName } = useRailNames();
  const first = getItem(records, 0);
  const last = getItem(records, records.length - 1);
  const dates = formatDateRange(first.arrivedAt, last.arrivedAt, language);

  const section =
    first.fromStationId === last.toStationId
      ? t('challenge.fullLoop', {
          station: getStationName(first.fromStationId),
        })
      : getLegName({ ...first, toStationId: last.toStationId });
  return { section, dates };
}
