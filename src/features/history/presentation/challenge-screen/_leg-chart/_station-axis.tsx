import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getItem } from '@/core/collections/get-item';
import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/flex';
import { spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

interface StationAxisProps {
  readonly records: readonly SegmentRecord[];
  readonly labelledIndices: readonly number[];
}

/** The arrival stations of the labelled bars, in columns of equal width. */
export function StationAxis({
  records,
  labelledIndices,
}: StationAxisProps): ReactNode {
  const { getStationName } = useRailNames();
  const { isWide } = useScreenSize();

  function getAlignment(index: number): 'center' | 'right' | undefined {
    if (labelledIndices.length === records.length) return 'center';
    if (index === 0) return undefined;
    return index === records.length - 1 ? 'right' : 'center';
  }

  return (
    <Row
      aria-hidden
      testID="station-axis"
      align="flex-start"
      style={styles.axis}
    >
      {labelledIndices.map((index) => (
        <AppText
          key={index}
          variant={isWide ? 'caption' : 'smallUnit'}
          color="textSecondary"
          align={getAlignment(index)}
          style={styles.label}
        >
          {getStationName(getItem(records, index).toStationId)}
        </AppText>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  axis: { marginTop: -spacing.xxs },
  label: { flex: 1 },
});
