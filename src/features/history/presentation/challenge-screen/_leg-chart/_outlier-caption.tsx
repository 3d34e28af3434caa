import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/flex';
import { formatDuration } from '@/core/format/durations';
import { spacing } from '@/core/theme/tokens';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { listLongestOutliers } from '../../../domain/chart-axis';

interface OutlierCaptionProps {
  readonly records: readonly SegmentRecord[];
}

/** The durations of the truncated bars. Renders nothing if no bar is truncated. */
export function OutlierCaption({ records }: OutlierCaptionProps): ReactNode {
  const { t } = useTranslation();
  const { getStationName } = useRailNames();
  const outliers = listLongestOutliers(records);
  if (outliers.length === 0) return null;

  return (
    <Row align="flex-start" style={styles.caption}>
      <AppText variant="caption" weight="semibold">
        {t('challengeDetail.outliers')}
      </AppText>
      <Column style={styles.list}>
        {outliers.map((record) => (
          <AppText key={record.id} variant="caption" color="textSecondary">
            {t('challengeDetail.outlier', {
              station: getStationName(record.toStationId),
              duration: formatDuration(record.elapsedSec, t),
            })}
          </AppText>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  caption: { flexWrap: 'wrap', columnGap: spacing.md },
  list: { flexShrink: 1 },
});
