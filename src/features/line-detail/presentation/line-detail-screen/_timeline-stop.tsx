import CheckIcon from 'lucide-static/icons/circle-check.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { Row } from '@/core/components/flex';
import { Icon } from '@/core/components/icon';
import { sizes, spacing } from '@/core/theme/tokens';
import { listStopsAtStation, type Stop } from '@/features/rail/domain/line';
import { LineBadge, StopBadge } from '@/features/rail/presentation/line-badge';
import { StationNames } from '@/features/rail/presentation/station-names';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

interface TimelineStopProps {
  readonly stop: Stop;
  readonly isWalked: boolean;
  readonly onPress: () => void;
}

export function TimelineStop({
  stop,
  isWalked,
  onPress,
}: TimelineStopProps): ReactNode {
  const { t } = useTranslation();
  const { getLineName, getStationName } = useRailNames();
  const otherLines = listStopsAtStation(stop.station.id)
    .map(({ line }) => line)
    .filter((line) => line !== stop.line);
  const labelParts = [
    `${stop.code} ${getStationName(stop.station.id)}`,
    t(isWalked ? 'rail.walked' : 'lineDetail.notWalked'),
    otherLines.length > 0 &&
      t('lineDetail.transfers', {
        lines: otherLines.map(getLineName).join(', '),
      }),
  ];

  return (
    <AppPressable
      label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.stop}
    >
      <StopBadge stop={stop} />
      <StationNames stationId={stop.station.id} />
      <Row gap="xxs">
        {otherLines.map((line) => (
          <LineBadge key={line.id} line={line} size="xs" />
        ))}
      </Row>
      {isWalked && <Icon source={CheckIcon} color="accent" />}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  stop: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
});
