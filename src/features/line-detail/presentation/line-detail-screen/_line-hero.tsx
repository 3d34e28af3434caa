import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Column } from '@/core/components/flex';
import { formatDuration } from '@/core/format/durations';
import { joinPhrases } from '@/core/format/join-phrases';
import { formatKm } from '@/core/format/numbers';
import { sizes, spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';
import type { LineTotals } from '@/features/challenges/domain/line-totals';
import { estimateDurationSec } from '@/features/challenges/domain/pace';
import { estimateMinutes } from '@/features/rail/domain/estimates';
import { getLine } from '@/features/rail/domain/line';
import { isWideLine } from '@/features/rail/presentation/diagram/projection';
import { RouteDiagram } from '@/features/rail/presentation/diagram/route-diagram';
import { LineBadge } from '@/features/rail/presentation/line-badge';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

const NO_BREAK_SPACE = '\u00a0';
const WIDE_DIAGRAM_HEIGHT = 140;
const TALL_DIAGRAM_SIZE = { width: '40%', height: 224 } as const;

interface LineHeroProps {
  readonly totals: LineTotals;
}

export function LineHero({ totals }: LineHeroProps): ReactNode {
  const { t } = useTranslation();
  const { getLineName } = useRailNames();
  const { isNarrow, isLargeText } = useScreenSize();
  const line = getLine(totals.lineId);
  const duration = formatDuration(estimateDurationSec(line.totalKm), t);
  const isStacked = isLargeText || isWideLine(line);

  return (
    <View style={!isStacked && styles.sideBySide}>
      <Column gap="sm" flex={isStacked ? undefined : 1} style={styles.text}>
        <LineBadge line={line} size="lg" />
        <View>
          <AppText role="heading" variant={isNarrow ? 'heading' : 'title'}>
            {getLineName(line)}
          </AppText>
          <AppText
            variant={isNarrow ? 'footnote' : 'subhead'}
            color="textSecondary"
          >
            {joinPhrases([
              t('units.stations', { count: line.stationIds.length }),
              t('units.distance', { km: formatKm(line.totalKm) }),
            ])}
          </AppText>
          <AppText
            variant={isNarrow ? 'footnote' : 'subhead'}
            color="textSecondary"
          >
            {t('lineDetail.estimate', {
              minutes: estimateMinutes(line.totalKm),
              duration: duration.replaceAll(' ', NO_BREAK_SPACE),
            })}
          </AppText>
        </View>
      </Column>
      <RouteDiagram
        line={line}
        walkedSegmentIndices={totals.walkedSegmentIndices}
        style={isStacked ? styles.wideDiagram : styles.tallDiagram}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'flex-end' },
  text: {
    paddingTop: sizes.touchTarget + spacing.xl,
    paddingBottom: spacing.lg,
    paddingLeft: spacing.lg,
  },
  wideDiagram: {
    height: WIDE_DIAGRAM_HEIGHT,
    marginTop: -spacing.lg,
    marginHorizontal: spacing.lg,
  },
  tallDiagram: { ...TALL_DIAGRAM_SIZE, marginRight: spacing.md },
});
