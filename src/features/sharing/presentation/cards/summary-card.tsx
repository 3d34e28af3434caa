import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/flex';
import { formatStampDate } from '@/core/format/dates';
import { radii, spacing } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import type { Walk } from '@/features/challenges/domain/walk';
import { useWalkCaption } from '@/features/challenges/presentation/use-walk-caption';
import { getLine } from '@/features/rail/domain/line';
import { LineBadge } from '@/features/rail/presentation/line-badge';
import { LineSeal } from '@/features/rail/presentation/stamp';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { CardNotes } from './_card-notes';
import { EstimateLegend } from './_estimate-legend';
import { RecordArtwork } from './_record-artwork';
import { SummaryTotals } from './_summary-totals';
import { RULE_WIDTH } from './card-layout';

const SEAL_SIZE = 208;
const TITLE_LETTER_SPACING = 1.5;

export interface SummaryCardProps {
  readonly walk: Walk;
  /** The legs of `walk` to show. */
  readonly records: readonly SegmentRecord[];
  /** The timestamp on a certificate's seal, or `null` for a walking record. */
  readonly certifiedAt: string | null;
}

/** The certificate of a completed line, or the walking record of any other legs. */
export function SummaryCard({
  walk,
  records,
  certifiedAt,
}: SummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getLineName } = useRailNames();
  const { section, dates } = useWalkCaption(records);
  const line = getLine(walk.challenge.lineId);

  return (
    <View style={[styles.frame, { backgroundColor: line.colorHex }]}>
      <View style={[styles.surface, { backgroundColor: colors.surface }]}>
        <Column
          gap="md"
          style={[styles.content, { borderColor: line.colorHex }]}
        >
          <AppText
            variant="subhead"
            weight="bold"
            align="center"
            style={styles.title}
          >
            {t(certifiedAt ? 'sharing.certificate' : 'sharing.record')}
          </AppText>
          {certifiedAt ? (
            <Column align="center">
              <LineSeal
                line={line}
                dateLabel={formatStampDate(certifiedAt)}
                size={SEAL_SIZE}
              />
            </Column>
          ) : (
            <RecordArtwork walk={walk} records={records} />
          )}
          <Column gap="xxs">
            <Row gap="sm" justify="center">
              <LineBadge line={line} size="sm" />
              <AppText variant="title" style={styles.lineName}>
                {getLineName(line)}
              </AppText>
            </Row>
            <AppText variant="subhead" weight="semibold" align="center">
              {section}
            </AppText>
            <AppText variant="footnote" color="textSecondary" align="center">
              {dates}
            </AppText>
          </Column>
          <SummaryTotals records={records} />
          <CardNotes records={records} />
          <Column align="center">
            <EstimateLegend records={records} />
            <AppText variant="footnote" weight="bold" color="accent">
              {t('common.appName')}
            </AppText>
          </Column>
        </Column>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: spacing.sm },
  surface: { padding: spacing.xs, borderRadius: radii.control },
  content: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: RULE_WIDTH,
    borderRadius: radii.control - spacing.xs,
  },
  title: { letterSpacing: TITLE_LETTER_SPACING, textTransform: 'uppercase' },
  lineName: { flexShrink: 1 },
});
