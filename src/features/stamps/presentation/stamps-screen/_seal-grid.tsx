import { router } from 'expo-router';
import { memo, type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { findSealVisit } from '@/features/challenges/domain/earned-stamps';
import type { LineTotals } from '@/features/challenges/domain/line-totals';
import { getLine } from '@/features/rail/domain/line';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';
import { useEarnedLabel } from '@/features/stations/presentation/use-earned-label';

import { SealSlot } from '../seal-slot';
import { useColumnWidth } from '../use-column-width';

const SEAL_SIZE = 86;
/** The seals of the first frame. The others follow while the screen slides in. */
const INITIAL_SEAL_COUNT = 6;

interface SealButtonProps {
  readonly totals: LineTotals;
  readonly width: number;
}

interface SealGridProps {
  readonly lineTotals: readonly LineTotals[];
}

function SealButton({ totals, width }: SealButtonProps): ReactNode {
  const { t } = useTranslation();
  const { getLineName, getShortLineName } = useRailNames();
  const line = getLine(totals.lineId);
  const counts = {
    earned: totals.walkedStationIds.length,
    total: line.stationIds.length,
  };
  const sealLabel = useEarnedLabel(
    t('stamps.sealName', { line: getLineName(line) }),
    findSealVisit([totals])
  );

  return (
    <AppPressable
      label={`${sealLabel}, ${t('stamps.progress', counts)}`}
      onPress={() => router.navigate(`/stamps/${line.id}`)}
      style={[styles.button, { width }]}
    >
      <SealSlot totals={totals} size={SEAL_SIZE} />
      <AppText
        variant="footnote"
        weight="semibold"
        align="center"
        style={styles.name}
      >
        {getShortLineName(line)}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {t('stamps.shortProgress', counts)}
      </AppText>
    </AppPressable>
  );
}

export const SealGrid = memo(function SealGrid({
  lineTotals,
}: SealGridProps): ReactNode {
  const { isLargeText } = useScreenSize();
  const width = useColumnWidth(isLargeText ? 2 : 3, 0);
  const deferredTotals = useDeferredValue(
    lineTotals,
    lineTotals.slice(0, INITIAL_SEAL_COUNT)
  );

  return (
    <View style={styles.grid}>
      {deferredTotals.map((totals) => (
        <SealButton key={totals.lineId} totals={totals} width={width} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.lg,
    paddingVertical: spacing.xs,
  },
  button: { alignItems: 'center' },
  name: { marginTop: spacing.xs },
});
