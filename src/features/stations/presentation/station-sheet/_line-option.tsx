import CheckIcon from 'lucide-static/icons/check.svg';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';
import type { Stop } from '@/features/rail/domain/line';
import { StopBadge } from '@/features/rail/presentation/line-badge';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import type { StopStamp } from '../../domain/stop-stamp';
import { useEarnedLabel } from '../use-earned-label';

const CHECK_SIZE = 10;
const CHECK_STROKE_WIDTH = 4;
const CHECK_BORDER_WIDTH = 1.5;
const INDICATOR_HEIGHT = 3;

interface LineOptionProps {
  readonly stamp: StopStamp;
  readonly isSelected: boolean;
  readonly onSelect: (stop: Stop) => void;
}

/** A stop's badge, with a check mark if earned and an underline if selected. */
export function LineOption({
  stamp: { stop, firstVisit },
  isSelected,
  onSelect,
}: LineOptionProps): ReactNode {
  const { colors } = useTheme();
  const { getLineName } = useRailNames();
  const label = useEarnedLabel(getLineName(stop.line), firstVisit);

  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      label={label}
      onPress={() => onSelect(stop)}
      style={styles.option}
    >
      <StopBadge stop={stop} />
      <View
        style={[
          styles.indicator,
          isSelected && { backgroundColor: colors.text },
        ]}
      />
      {firstVisit && (
        <View
          style={[
            styles.check,
            { backgroundColor: colors.accent, borderColor: colors.surface },
          ]}
        >
          <CheckIcon
            width={CHECK_SIZE}
            height={CHECK_SIZE}
            color={colors.surface}
            strokeWidth={CHECK_STROKE_WIDTH}
          />
        </View>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  option: {
    gap: spacing.xs,
    width: sizes.touchTarget,
    paddingTop: spacing.sm,
    paddingRight: spacing.xs,
  },
  indicator: {
    height: INDICATOR_HEIGHT,
    marginHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  check: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: spacing.xxs,
    borderWidth: CHECK_BORDER_WIDTH,
    borderRadius: radii.pill,
  },
});
