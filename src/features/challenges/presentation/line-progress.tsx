import LockIcon from 'lucide-static/icons/lock.svg';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/flex';
import { Icon } from '@/core/components/icon';
import { ProgressBar } from '@/core/components/progress-bar';
import { TextScaleLimit } from '@/core/theme/text-scale';
import { FIXED_AREA_TEXT_SCALE } from '@/core/theme/typography';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { getLine } from '@/features/rail/domain/line';
import { LineBadge } from '@/features/rail/presentation/line-badge';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import {
  calculateCompletionPercent,
  type LineTotals,
} from '../domain/line-totals';

const MIN_PERCENT_WIDTH = 42;

interface LineProgressProps {
  readonly totals: LineTotals;
  readonly isLocked?: boolean;
}

export function LineProgress({
  totals,
  isLocked = false,
}: LineProgressProps): ReactNode {
  const { getLineName } = useRailNames();
  const { isNarrow, isLargeText } = useScreenSize();
  const line = getLine(totals.lineId);
  const percent = calculateCompletionPercent(totals);

  return (
    <Row gap="md">
      <LineBadge line={line} />
      <Column flex={1} gap="xs">
        <Row
          gap="xs"
          justify="space-between"
          style={isLargeText && styles.wrapped}
        >
          <Row gap="xs" style={styles.name}>
            <AppText
              variant={isNarrow ? 'subhead' : 'body'}
              weight="semibold"
              style={styles.name}
            >
              {getLineName(line)}
            </AppText>
            {isLocked && (
              <Icon source={LockIcon} size="sm" color="textSecondary" />
            )}
          </Row>
          <Row gap="xs">
            <TextScaleLimit max={FIXED_AREA_TEXT_SCALE}>
              <AppText variant="footnote" color="textSecondary" isTabular>
                {`${totals.walkedStationIds.length}/${line.stationIds.length}`}
              </AppText>
              <AppText
                variant="footnote"
                weight="semibold"
                align="right"
                isTabular
                style={styles.percent}
              >
                {`${percent}%`}
              </AppText>
            </TextScaleLimit>
          </Row>
        </Row>
        <ProgressBar fraction={percent / 100} color={line.colorHex} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  wrapped: { flexWrap: 'wrap' },
  percent: { minWidth: MIN_PERCENT_WIDTH },
});
