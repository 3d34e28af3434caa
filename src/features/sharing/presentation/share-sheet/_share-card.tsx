import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/flex';
import { StatRow } from '@/core/components/stat-row';
import { radii, spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { useTheme } from '@/core/theme/use-theme';
import { hasCompletedLine } from '@/features/challenges/domain/earned-stamps';
import type { Walk } from '@/features/challenges/domain/walk';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';
import { buildSummaryStats } from '@/features/challenges/presentation/stats';
import { useWalkCaption } from '@/features/challenges/presentation/use-walk-caption';
import { WalkArtwork } from '@/features/challenges/presentation/walk-artwork';
import { getLine } from '@/features/rail/domain/line';
import { LineBadge } from '@/features/rail/presentation/line-badge';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

interface ShareCardProps {
  readonly walk: Walk;
  readonly ref: Ref<View>;
}

export function ShareCard({ walk, ref }: ShareCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getLineName } = useRailNames();
  const { isShort } = useScreenSize();
  const walks = useChallengeStore((state) => state.history.walks);
  const { section, dates } = useWalkCaption(walk.records);
  const line = getLine(walk.challenge.lineId);

  return (
    <View
      ref={ref}
      collapsable={false}
      style={[styles.frame, { backgroundColor: line.colorHex }]}
    >
      <Column
        gap="sm"
        style={[styles.card, { backgroundColor: colors.surface }]}
      >
        <AppText
          variant="footnote"
          weight="semibold"
          color="textSecondary"
          align="center"
        >
          {t(
            hasCompletedLine(walks, walk)
              ? 'sharing.certificate'
              : 'sharing.record'
          )}
        </AppText>
        <Row gap="sm" justify="center">
          <LineBadge line={line} size="sm" />
          <AppText variant="heading" style={styles.lineName}>
            {getLineName(line)}
          </AppText>
        </Row>
        <AppText variant="footnote" color="textSecondary" align="center">
          {`${section}\n${dates}`}
        </AppText>
        <WalkArtwork
          walk={walk}
          stampSize={isShort ? 68 : 104}
          style={{ height: isShort ? 150 : 250 }}
        />
        <StatRow stats={buildSummaryStats(walk.records, t)} isCompact />
        <View style={[styles.signature, { borderColor: colors.fill }]}>
          <AppText
            variant="footnote"
            weight="bold"
            color="accent"
            align="center"
          >
            {t('common.appName')}
          </AppText>
        </View>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: spacing.sm },
  card: { padding: spacing.md, borderRadius: radii.control },
  lineName: { flexShrink: 1 },
  signature: { paddingTop: spacing.sm, borderTopWidth: 1 },
});
