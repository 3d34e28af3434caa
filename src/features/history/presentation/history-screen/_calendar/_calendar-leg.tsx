import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/flex';
import { formatClockTime } from '@/core/format/dates';
import { spacing } from '@/core/theme/tokens';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { formatRecordsSummary } from '@/features/challenges/presentation/stats';
import { getLine } from '@/features/rail/domain/line';
import { LineBadge } from '@/features/rail/presentation/line-badge';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { useLegLabel } from '../../use-leg-label';

interface CalendarLegProps {
  readonly record: SegmentRecord;
  readonly onPress: () => void;
}

export function CalendarLeg({ record, onPress }: CalendarLegProps): ReactNode {
  const { t } = useTranslation();
  const { getLegName } = useRailNames();

  return (
    <AppPressable label={useLegLabel(record)} onPress={onPress}>
      <Row gap="md" style={styles.row}>
        <LineBadge line={getLine(record.lineId)} size="sm" />
        <Column flex={1}>
          <AppText variant="subhead" weight="semibold">
            {getLegName(record)}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {formatRecordsSummary([record], t)}
          </AppText>
        </Column>
        <AppText variant="footnote" color="textSecondary" isTabular>
          {formatClockTime(record.arrivedAt)}
        </AppText>
      </Row>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
});
