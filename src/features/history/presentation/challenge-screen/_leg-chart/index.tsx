import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/flex';
import { MeasuredView } from '@/core/components/measured-view';
import { formatDuration } from '@/core/format/durations';
import { TextScaleLimit } from '@/core/theme/text-scale';
import { spacing } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { estimateMinutes } from '@/features/rail/domain/estimates';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import {
  calculateAxisMaxMinutes,
  listLabelledIndices,
} from '../../../domain/chart-axis';
import { ChartPlot } from './_chart-plot';
import { ChartSelection } from './_chart-selection';
import { ESTIMATE_MARK_HEIGHT, PLOT_HEIGHT } from './_chart-sizes';
import { MinutesAxis } from './_minutes-axis';
import { OutlierCaption } from './_outlier-caption';
import { StationAxis } from './_station-axis';

interface LegChartProps {
  readonly records: readonly SegmentRecord[];
  readonly selectedIndex: number | null;
  readonly onSelect: (index: number) => void;
}

/** A selectable bar for each leg's minutes, with a mark at its 5 km/h estimate. */
export function LegChart({
  records,
  selectedIndex,
  onSelect,
}: LegChartProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getStationName } = useRailNames();
  const axisMaxMinutes = calculateAxisMaxMinutes(records);
  const labelledIndices = listLabelledIndices(records.length);

  return (
    <Column gap="sm">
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
      <TextScaleLimit max={1}>
        <Row gap="xs" align="flex-start">
          <MinutesAxis axisMaxMinutes={axisMaxMinutes} />
          <Column flex={1}>
            <MeasuredView testID="leg-chart" aria-hidden style={styles.plot}>
              {({ width }) => (
                <ChartPlot
                  width={width}
                  axisMaxMinutes={axisMaxMinutes}
                  labelledIndices={labelledIndices}
                  records={records}
                  selectedIndex={selectedIndex}
                />
              )}
            </MeasuredView>
            <StationAxis records={records} labelledIndices={labelledIndices} />
            <View
              role="radiogroup"
              aria-label={t('challengeDetail.chartTitle')}
              style={[StyleSheet.absoluteFill, styles.targets]}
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
          </Column>
        </Row>
      </TextScaleLimit>
      <OutlierCaption records={records} />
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
  header: { flexWrap: 'wrap', marginTop: spacing.xs },
  legendMark: { width: spacing.md, height: ESTIMATE_MARK_HEIGHT },
  plot: { height: PLOT_HEIGHT },
  targets: { flexDirection: 'row' },
  target: { flex: 1 },
});
