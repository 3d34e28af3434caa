import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { spacing } from '@/core/theme/tokens';
import { buildLineHref } from '@/features/billing/presentation/line-href';
import { useIsLineLocked } from '@/features/billing/presentation/use-entitlement';
import {
  calculateCompletionPercent,
  isLineComplete,
  type LineTotals,
} from '@/features/challenges/domain/line-totals';
import { LineProgress } from '@/features/challenges/presentation/line-progress';
import { getLine } from '@/features/rail/domain/line';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { RowSeal } from './_row-seal';

interface LineRowProps {
  readonly totals: LineTotals;
}

export function LineRow({ totals }: LineRowProps): ReactNode {
  const { t } = useTranslation();
  const line = getLine(totals.lineId);
  const isLocked = useIsLineLocked(line);
  const label = t('home.lineProgress', {
    line: useRailNames().getLineName(line),
    walked: totals.walkedStationIds.length,
    total: line.stationIds.length,
    percent: calculateCompletionPercent(totals),
  });

  return (
    <AppPressable
      label={isLocked ? `${label}, ${t('challenge.locked')}` : label}
      onPress={() => router.navigate(buildLineHref(line, { isLocked }))}
      style={styles.row}
    >
      <LineProgress totals={totals} isLocked={isLocked} />
      {isLineComplete(totals) && <RowSeal line={line} />}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', paddingVertical: spacing.xs },
});
