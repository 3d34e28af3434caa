import InfoIcon from 'lucide-static/icons/info.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/flex';
import { IconButton } from '@/core/components/icon-button';
import { radii, spacing } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';
import { listStopsAtStation } from '@/features/rail/domain/line';
import type { StationId } from '@/features/rail/domain/station';
import { LineBadge } from '@/features/rail/presentation/line-badge';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

interface StationMatchRowProps {
  readonly stationId: StationId;
  readonly onSelect: () => void;
  readonly onOpen: () => void;
}

export function StationMatchRow({
  stationId,
  onSelect,
  onOpen,
}: StationMatchRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getStationName, getSecondaryName } = useRailNames();
  const station = getStationName(stationId);

  return (
    <Row style={[styles.row, { backgroundColor: colors.surface }]}>
      <AppPressable
        label={t('planner.startFrom', { station })}
        onPress={onSelect}
        style={styles.station}
      >
        <View style={styles.names}>
          <AppText weight="semibold">{station}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {getSecondaryName(stationId)}
          </AppText>
        </View>
        <Row gap="xxs">
          {listStopsAtStation(stationId).map(({ line }) => (
            <LineBadge key={line.id} line={line} size="xs" />
          ))}
        </Row>
      </AppPressable>
      <IconButton
        icon={InfoIcon}
        label={t('planner.aboutStation', { station })}
        variant="plain"
        onPress={onOpen}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radii.button },
  station: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  names: { flexGrow: 1, flexShrink: 1 },
});
