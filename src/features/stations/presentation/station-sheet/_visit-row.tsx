import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/flex';
import { formatClockTime, formatDate } from '@/core/format/dates';
import { useLanguage } from '@/core/i18n/use-language';
import { spacing } from '@/core/theme/tokens';
import { NoteText } from '@/features/attachments/presentation/note-text';
import type { Visit } from '@/features/challenges/domain/visits';
import { getLine } from '@/features/rail/domain/line';
import { LineBadge } from '@/features/rail/presentation/line-badge';

interface VisitRowProps {
  readonly visit: Visit;
}

export function VisitRow({
  visit: { kind, visitedAt, record },
}: VisitRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const note = kind === 'arrival' ? record.note : null;

  return (
    <Row accessible gap="md" align="flex-start" style={styles.row}>
      <LineBadge line={getLine(record.lineId)} size="sm" />
      <Column flex={1}>
        <AppText variant="subhead" weight="semibold">
          {formatDate(visitedAt, language)}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {t(`stamps.visitKind.${kind}`, { time: formatClockTime(visitedAt) })}
        </AppText>
        {note !== null && <NoteText note={note} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
});
