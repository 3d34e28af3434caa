import PencilIcon from 'lucide-static/icons/pencil.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/flex';
import { Icon } from '@/core/components/icon';
import { joinPhrases } from '@/core/format/join-phrases';
import { sizes, spacing } from '@/core/theme/tokens';
import { getTimeMark } from '@/features/challenges/domain/pace';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { TimeMark } from '@/features/corrections/presentation/time-mark';

import type { OverlayHandler } from './_walk-overlay';

interface EditTimesButtonProps {
  readonly record: SegmentRecord;
  readonly timeText: string;
  readonly detailText: string | null;
  /** Centres the parts on one line instead of stacking them. */
  readonly isInline?: boolean;
  readonly onOpen: OverlayHandler;
}

/** Shows a time with the time mark of `record`, and opens Edit times. */
export function EditTimesButton({
  record,
  timeText,
  detailText,
  isInline = false,
  onOpen,
}: EditTimesButtonProps): ReactNode {
  const { t } = useTranslation();
  const mark = getTimeMark(record);
  const markText = mark ? t(`corrections.marks.${mark}`) : null;

  return (
    <AppPressable
      label={t('corrections.editTimes')}
      accessibilityHint={joinPhrases([timeText, markText, detailText])}
      onPress={() => onOpen({ name: 'editTimes' })}
      style={[styles.button, isInline && styles.inline]}
    >
      <Row style={[styles.time, mark && styles.markedTime]}>
        <AppText variant="subhead" weight="semibold">
          {timeText}
        </AppText>
        <Icon source={PencilIcon} size="sm" color="textSecondary" />
        <TimeMark record={record} />
      </Row>
      {detailText !== null && (
        <AppText variant="footnote" color="textSecondary">
          {detailText}
        </AppText>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  // The touch target is taller than the text, and overlaps its neighbors.
  button: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.xs,
    justifyContent: 'center',
  },
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginVertical: 0,
  },
  time: { flexShrink: 1, flexWrap: 'wrap', columnGap: spacing.xs },
  markedTime: { rowGap: spacing.xxs, marginVertical: spacing.xxs },
});
