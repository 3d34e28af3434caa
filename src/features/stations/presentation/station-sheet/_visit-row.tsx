import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/flex';
import { formatClockTime, formatDate } from '@/core/format/dates';
import { joinPhrases } from '@/core/format/join-phrases';
import { useLanguage } from '@/core/i18n/use-language';
import { spacing } from '@/core/theme/tokens';
import { NoteText } from '@/features/attachments/presentation/note-text';
import {
  PHOTO_SLOT_SIZE,
  PhotoSlot,
} from '@/features/attachments/presentation/photo-slot';
import { getTimeMark } from '@/features/challenges/domain/pace';
import type { Visit } from '@/features/challenges/domain/visits';
import { getLine } from '@/features/rail/domain/line';
import { LineBadge } from '@/features/rail/presentation/line-badge';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

interface VisitRowProps {
  readonly visit: Visit;
}

export function VisitRow({
  visit: { kind, visitedAt, record },
}: VisitRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { getShortLineName } = useRailNames();
  const line = getLine(record.lineId);
  const timeKey =
    getTimeMark(record) === 'estimate' ? 'estimatedVisitTime' : 'visitTime';
  const timeLabel = t(`stations.${timeKey}.${kind}`, {
    time: formatClockTime(visitedAt),
  });
  const note = kind === 'arrival' ? record.note : null;

  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      {kind === 'arrival' ? (
        <PhotoSlot record={record} />
      ) : (
        <Column align="center" style={styles.badge}>
          <LineBadge line={line} size="sm" />
        </Column>
      )}
      <Column accessible flex={1}>
        <AppText variant="subhead" weight="semibold">
          {formatDate(visitedAt, language)}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {joinPhrases([getShortLineName(line), timeLabel])}
        </AppText>
        {note !== null && <NoteText note={note} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { width: PHOTO_SLOT_SIZE },
  row: { paddingVertical: spacing.sm },
});
