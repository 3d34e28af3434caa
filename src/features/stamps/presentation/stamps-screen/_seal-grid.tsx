import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { spacing } from '@/core/theme/tokens';
import { findSealVisit } from '@/features/challenges/domain/earned-stamps';
import type { LineTotals } from '@/features/challenges/domain/line-totals';
import { getLine } from '@/features/rail/domain/line';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';
import { useEarnedLabel } from '@/features/stations/presentation/use-earned-label';

import {
  GRID_TEXT_SCALE,
  useColumnCount,
  useColumnWidth,
} from '../grid-layout';
import { SealSlot } from '../seal-slot';

const SEAL_SIZE = 86;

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
        maxScale={GRID_TEXT_SCALE}
        style={styles.name}
      >
        {getShortLineName(line)}
      </AppText>
      <AppText
        variant="caption"
        color="textSecondary"
        maxScale={GRID_TEXT_SCALE}
      >
        {t('stamps.shortProgress', counts)}
      </AppText>
    </AppPressable>
  );
}

export const SealGrid = memo(function SealGrid({
  lineTotals,
}: SealGridProps): ReactNode {
  const width = useColumnWidth(useColumnCount(), 0);

  return (
    <View style={styles.grid}>
      {lineTotals.map((totals) => (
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
