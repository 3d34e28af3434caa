import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/flex';
import { spacing } from '@/core/theme/tokens';
import type { LineTotals } from '@/features/challenges/domain/line-totals';
import type { Stop } from '@/features/rail/domain/line';
import { EmptyStamp } from '@/features/rail/presentation/stamp';
import { StationSheet } from '@/features/stations/presentation/station-sheet';

import { listLatestStamps } from '../../domain/latest-stamps';
import { useColumnWidth } from '../grid-layout';
import { StampButton } from '../stamp-button';

const SLOT_COUNT = 4;

interface LatestStampsProps {
  readonly lineTotals: readonly LineTotals[];
}

export const LatestStamps = memo(function LatestStamps({
  lineTotals,
}: LatestStampsProps): ReactNode {
  const { t } = useTranslation();
  const size = useColumnWidth(SLOT_COUNT, spacing.sm);
  const [selectedStop, setSelectedStop] = useState<Stop | null>(null);
  const stamps = listLatestStamps(lineTotals, SLOT_COUNT);

  return (
    <Column gap="sm" style={styles.section}>
      <AppText
        role="heading"
        variant="footnote"
        weight="semibold"
        color="textSecondary"
      >
        {t('stamps.latest')}
      </AppText>
      <Row gap="sm">
        {stamps.map((stamp) => (
          <StampButton
            key={stamp.stop.code}
            stamp={stamp}
            size={size}
            onSelect={setSelectedStop}
          />
        ))}
        {Array.from({ length: SLOT_COUNT - stamps.length }, (_, index) => (
          <EmptyStamp key={index} size={size} />
        ))}
      </Row>
      {selectedStop && (
        <StationSheet
          stop={selectedStop}
          onClose={() => setSelectedStop(null)}
        />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  section: { padding: spacing.lg, paddingTop: spacing.xs },
});
