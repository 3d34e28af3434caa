import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/flex';
import { StatRow } from '@/core/components/stat-row';
import { spacing } from '@/core/theme/tokens';
import { darkTheme, ThemeContext, useTheme } from '@/core/theme/use-theme';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { useWalkCaption } from '@/features/challenges/presentation/use-walk-caption';
import type { Line } from '@/features/rail/domain/line';
import { LineBadge } from '@/features/rail/presentation/line-badge';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { buildCardStats } from '../format-times';
import { CardNotes } from './_card-notes';
import { EstimateLegend } from './_estimate-legend';
import { CARD_PADDING, RULE_WIDTH } from './card-layout';

const LINE_BAND_HEIGHT = 6;
/** Fits the longest line name on one row. */
const TITLE_FONT_SIZE = 20;

export interface CardProps {
  readonly line: Line;
  readonly records: readonly SegmentRecord[];
}

interface CardFrameProps extends CardProps {
  readonly children: ReactNode;
}

/** The header, notes and totals around the timetable and the photo grid. */
export function CardFrame({
  line,
  records,
  children,
}: CardFrameProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getLineName } = useRailNames();
  const { section, dates } = useWalkCaption(records);
  const { distance, movingTime, totalTime } = buildCardStats(records, t);

  return (
    <>
      <ThemeContext value={darkTheme}>
        <Row gap="md" style={[styles.header, { borderColor: line.colorHex }]}>
          <LineBadge line={line} />
          <Column flex={1}>
            <AppText variant="heading" style={styles.title}>
              {t('sharing.lineOnFoot', { line: getLineName(line) })}
            </AppText>
            <Row style={styles.caption}>
              <AppText variant="caption" weight="semibold">
                {section}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {dates}
              </AppText>
            </Row>
          </Column>
        </Row>
      </ThemeContext>
      <Column gap="md" style={styles.body}>
        {children}
        <CardNotes records={records} />
        <Column gap="sm" style={[styles.footer, { borderColor: colors.fill }]}>
          <StatRow
            figureSize="wide"
            stats={[distance, movingTime, totalTime]}
          />
          <Row>
            <Column flex={1}>
              <EstimateLegend records={records} />
            </Column>
            <AppText variant="footnote" weight="bold" color="accent">
              {t('common.appName')}
            </AppText>
          </Row>
        </Column>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    padding: spacing.lg,
    borderBottomWidth: LINE_BAND_HEIGHT,
    backgroundColor: darkTheme.colors.background,
  },
  title: { fontSize: TITLE_FONT_SIZE },
  caption: { flexWrap: 'wrap', columnGap: spacing.sm },
  body: { padding: CARD_PADDING },
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xs,
    borderTopWidth: RULE_WIDTH,
  },
});
