import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/core/components/card';
import { Row } from '@/core/components/flex';
import { StatRow } from '@/core/components/stat-row';
import { radii, spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { useTheme } from '@/core/theme/use-theme';
import { listRemainingLegs } from '@/features/challenges/domain/challenge';
import { sumRecords } from '@/features/challenges/domain/totals';
import type { Walk } from '@/features/challenges/domain/walk';
import {
  buildDistanceStat,
  buildTotalsStats,
} from '@/features/challenges/presentation/stats';
import { getLine } from '@/features/rail/domain/line';
import { sumLegKm } from '@/features/rail/domain/route';

interface ChallengeProgressProps {
  readonly walk: Walk;
}

export function ChallengeProgress({ walk }: ChallengeProgressProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isShort } = useScreenSize();
  const { challenge, records } = walk;
  const stats = [
    ...buildTotalsStats(sumRecords(records), t),
    buildDistanceStat(
      t('activeWalk.toGo'),
      sumLegKm(listRemainingLegs(challenge)),
      t
    ),
  ];

  function getLegColor(legIndex: number): string {
    if (legIndex < challenge.legsDone)
      return getLine(challenge.lineId).colorHex;
    return legIndex === challenge.legsDone ? colors.text : colors.fill;
  }

  return (
    <Card style={isShort && styles.shortCard}>
      <Row gap="xxs">
        {Array.from({ length: challenge.legsTotal }, (_, legIndex) => (
          <View
            key={legIndex}
            style={[styles.leg, { backgroundColor: getLegColor(legIndex) }]}
          />
        ))}
      </Row>
      <StatRow stats={stats} />
    </Card>
  );
}

const styles = StyleSheet.create({
  shortCard: { gap: spacing.xs, paddingVertical: spacing.sm },
  leg: { flex: 1, height: 7, borderRadius: radii.pill },
});
