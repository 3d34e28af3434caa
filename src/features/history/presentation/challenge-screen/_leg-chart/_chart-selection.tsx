import PreviousIcon from 'lucide-static/icons/chevron-left.svg';
import NextIcon from 'lucide-static/icons/chevron-right.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getItem } from '@/core/collections/get-item';
import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/flex';
import { IconButton } from '@/core/components/icon-button';
import { formatDuration } from '@/core/format/durations';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { estimateMinutes } from '@/features/rail/domain/estimates';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

interface ChartSelectionProps {
  readonly records: readonly SegmentRecord[];
  readonly selectedIndex: number;
  readonly onSelect: (index: number) => void;
}

/** Names the selected leg. Its buttons reach bars that are too narrow to tap. */
export function ChartSelection({
  records,
  selectedIndex,
  onSelect,
}: ChartSelectionProps): ReactNode {
  const { t } = useTranslation();
  const { getLegName } = useRailNames();
  const record = getItem(records, selectedIndex);

  return (
    <Row align="flex-start">
      <IconButton
        icon={PreviousIcon}
        label={t('challengeDetail.previousLeg')}
        variant="plain"
        isRepeatable
        isDisabled={selectedIndex === 0}
        onPress={() => onSelect(selectedIndex - 1)}
      />
      <Column flex={1}>
        <AppText variant="footnote" weight="semibold" align="center">
          {getLegName(record)}
        </AppText>
        <AppText variant="footnote" color="textSecondary" align="center">
          {t('challengeDetail.legAgainstEstimate', {
            time: formatDuration(record.elapsedSec, t),
            minutes: estimateMinutes(record.distanceKm),
          })}
        </AppText>
      </Column>
      <IconButton
        icon={NextIcon}
        label={t('challengeDetail.nextLeg')}
        variant="plain"
        isRepeatable
        isDisabled={selectedIndex === records.length - 1}
        onPress={() => onSelect(selectedIndex + 1)}
      />
    </Row>
  );
}
