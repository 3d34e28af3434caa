import CheckIcon from 'lucide-static/icons/check.svg';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { Icon } from '@/core/components/icon';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

import type { Stop } from '../domain/line';
import { StopBadge } from './line-badge';
import { StationNames } from './station-names';
import { useRailNames } from './use-rail-names';

interface StopOptionProps {
  readonly stop: Stop;
  readonly isSelected: boolean;
  readonly onSelect: () => void;
}

/** One station in a list from which the walker picks one. */
export function StopOption({
  stop,
  isSelected,
  onSelect,
}: StopOptionProps): ReactNode {
  const { colors } = useTheme();
  const { getStationName } = useRailNames();

  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      label={getStationName(stop.station.id)}
      onPress={onSelect}
      style={[styles.option, isSelected && { backgroundColor: colors.fill }]}
    >
      <StopBadge stop={stop} size="sm" />
      <StationNames stationId={stop.station.id} />
      {isSelected && <Icon source={CheckIcon} color="accent" />}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
});
