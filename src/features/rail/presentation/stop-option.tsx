import WalkedIcon from 'lucide-static/icons/circle-check.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { Icon } from '@/core/components/icon';
import { PillLabel } from '@/core/components/pill-label';
import { applyOpacity } from '@/core/theme/colors';
import { opacities, radii, sizes, spacing } from '@/core/theme/tokens';

import type { Stop } from '../domain/line';
import { StopBadge } from './line-badge';
import { StationNames } from './station-names';
import { useRailNames } from './use-rail-names';

interface StopOptionProps {
  readonly stop: Stop;
  readonly isSelected: boolean;
  /** The row's index in the highlighted section, which runs from 0 to `lastIndex`. */
  readonly section: { readonly index: number; readonly lastIndex: number };
  /** Names the row's role in the section, such as "From". */
  readonly tag?: string;
  readonly isWalked?: boolean;
  readonly isDisabled?: boolean;
  readonly onSelect: () => void;
}

/** One station in a list from which the walker picks an end of a section. */
export function StopOption({
  stop,
  isSelected,
  section,
  tag,
  isWalked = false,
  isDisabled = false,
  onSelect,
}: StopOptionProps): ReactNode {
  const { t } = useTranslation();
  const name = useRailNames().getStationName(stop.station.id);
  const isInSection = section.index >= 0 && section.index <= section.lastIndex;

  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      label={isWalked ? `${name}, ${t('rail.walked')}` : name}
      disabled={isDisabled}
      onPress={onSelect}
      style={[
        styles.option,
        isInSection && {
          backgroundColor: applyOpacity(stop.line.colorHex, opacities.tint),
        },
        section.index === 0 && styles.first,
        section.index === section.lastIndex && styles.last,
      ]}
    >
      <StopBadge stop={stop} size="sm" />
      <StationNames stationId={stop.station.id} />
      {tag !== undefined && (
        <PillLabel text={tag} tone={isSelected ? 'strong' : 'neutral'} />
      )}
      {isWalked && <Icon source={WalkedIcon} color="accent" />}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget + spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  first: {
    borderTopLeftRadius: radii.button,
    borderTopRightRadius: radii.button,
  },
  last: {
    borderBottomLeftRadius: radii.button,
    borderBottomRightRadius: radii.button,
  },
});
