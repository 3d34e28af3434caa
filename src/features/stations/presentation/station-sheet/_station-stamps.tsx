import InfoIcon from 'lucide-static/icons/info.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/flex';
import { Notice } from '@/core/components/notice';
import { spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';
import type { Walk } from '@/features/challenges/domain/walk';
import { listStopsAtStation, type Stop } from '@/features/rail/domain/line';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { getStopStamp } from '../../domain/stop-stamp';
import { ArtworkRow } from '../artwork-row';
import { StampSlot } from '../stamp-slot';
import { LineOption } from './_line-option';

/** Both sizes leave room for four line options in one row. */
const STAMP_SIZE = 136;
const NARROW_STAMP_SIZE = 100;

interface StationStampsProps {
  readonly walks: readonly Walk[];
  readonly selectedStop: Stop;
  readonly onSelect: (stop: Stop) => void;
}

/** The selected line's stamp, beside an option for each line of the station. */
export function StationStamps({
  walks,
  selectedStop,
  onSelect,
}: StationStampsProps): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useScreenSize();
  const { getLineName, getSecondaryName } = useRailNames();
  const { station, line } = selectedStop;
  const selectedStamp = getStopStamp(walks, selectedStop);
  const stamps = listStopsAtStation(station.id).map((stop) =>
    getStopStamp(walks, stop)
  );
  const earnedCount = stamps.filter((stamp) => stamp.firstVisit).length;
  const size = isNarrow ? NARROW_STAMP_SIZE : STAMP_SIZE;

  function formatEarnedCount(): string {
    if (earnedCount === 0) return t('stations.stampUnearned');
    if (stamps.length === 1) return t('stations.stampEarned');
    return t('stations.stampCount', {
      earned: earnedCount,
      total: stamps.length,
    });
  }

  return (
    <Column gap="md" style={styles.section}>
      <ArtworkRow artwork={<StampSlot stamp={selectedStamp} size={size} />}>
        <Row style={styles.names}>
          <AppText variant="footnote" weight="semibold" color="textSecondary">
            {getSecondaryName(station.id)}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {station.nameKana}
          </AppText>
        </Row>
        <Row
          role="radiogroup"
          aria-label={t('stations.lines')}
          style={styles.options}
        >
          {stamps.map((stamp) => (
            <LineOption
              key={stamp.stop.code}
              stamp={stamp}
              isSelected={stamp.stop.line.id === line.id}
              onSelect={onSelect}
            />
          ))}
        </Row>
        <Column>
          <AppText variant="subhead" weight="semibold">
            {getLineName(line)}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {formatEarnedCount()}
          </AppText>
        </Column>
      </ArtworkRow>
      {earnedCount > 0 && !selectedStamp.firstVisit && (
        <Notice
          icon={InfoIcon}
          message={t('stations.otherLineHint', { line: getLineName(line) })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.xs },
  names: { flexWrap: 'wrap', columnGap: spacing.sm },
  options: { flexWrap: 'wrap' },
});
