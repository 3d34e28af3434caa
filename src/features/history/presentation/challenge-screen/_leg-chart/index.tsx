import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/flex';
import { MeasuredView } from '@/core/components/measured-view';
import { formatDuration } from '@/core/format/durations';
import { spacing } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { estimateMinutes } from '@/features/rail/domain/estimates';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { calculateAxisWidth } from './_chart-layout';
import { ChartPlot } from './_chart-plot';
import { ChartSelection } from './_chart-selection';

interface LegChartProps {
  readonly records: readonly SegmentRecord[];
  readonly selectedIndex: number | null;
  readonly onSelect: (index: number) => void;
}

export function LegChart({
  records,
  selectedIndex,
  onSelect,
}: LegChartProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getStationName } = useRailNames();

  return (
    <Column gap="xs">
      <Row justify="space-between" style={styles.header}>
        <AppText role="heading" variant="subhead" weight="semibold">
          {t('challengeDetail.chartTitle')}
        </AppText>
        <Row gap="xs">
          <View style={[styles.legendMark, { backgroundColor: colors.text }]} />
          <AppText variant="footnote" color="textSecondary">
            {t('challengeDetail.chartLegend')}
          </AppText>
        </Row>
      </Row>
      <View>
        <MeasuredView testID="leg-chart" aria-hidden style={styles.plot}>
          {({ width, height }) => (
            <ChartPlot
              width={width}
              height={height}
              records={records}
              selectedIndex={selectedIndex}
            />
          )}
        </MeasuredView>
        <View
          role="radiogroup"
          aria-label={t('challengeDetail.chartTitle')}
          style={[styles.targets, { left: calculateAxisWidth(records) }]}
        >
          {records.map((record, index) => (
            <AppPressable
              key={record.id}
              role="radio"
              aria-checked={index === selectedIndex}
              label={t('challengeDetail.barLabel', {
                number: index + 1,
                station: getStationName(record.toStationId),
                duration: formatDuration(record.elapsedSec, t),
                minutes: estimateMinutes(record.distanceKm),
              })}
              onPress={() => onSelect(index)}
              style={styles.target}
            />
          ))}
        </View>
      </View>
      {selectedIndex !== null && (
        <ChartSelection
          records={records}
          selectedIndex={selectedIndex}
          onSelect={onSelect}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { flexWrap: 'wrap' },
  legendMark: { width: spacing.md, height: 2 },
  plot: { height: 150 },
  targets: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
  },
  target: { flex: 1 },
});
