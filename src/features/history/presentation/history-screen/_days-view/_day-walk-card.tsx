import { router } from 'expo-router';
import OpenIcon from 'lucide-static/icons/chevron-right.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { Card } from '@/core/components/card';
import { Column } from '@/core/components/flex';
import { Icon } from '@/core/components/icon';
import { formatClockTime, formatDate } from '@/core/format/dates';
import { joinPhrases } from '@/core/format/join-phrases';
import { useLanguage } from '@/core/i18n/use-language';
import { spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { PhotoThumbnail } from '@/features/attachments/presentation/photo-thumbnail';
import { getTimeMark } from '@/features/challenges/domain/pace';
import { summarizeTiming } from '@/features/challenges/domain/walk-timing';
import { ArrivalStamp } from '@/features/challenges/presentation/arrival-stamp';
import { formatRecordsSummary } from '@/features/challenges/presentation/stats';
import { useWalkCaption } from '@/features/challenges/presentation/use-walk-caption';
import { TimeMark } from '@/features/corrections/presentation/time-mark';

import type { DayWalk } from '../../../domain/day-walks';

const STAMP_SIZE = 60;
const THUMBNAIL_SIZE = 60;

interface DayWalkCardProps {
  readonly dayWalk: DayWalk;
  readonly isToday: boolean;
}

/** Opens the day's legs in Challenge Detail. Its photos open in the viewer. */
export function DayWalkCard({
  dayWalk: { day, challengeId, records, lastRecord },
  isToday,
}: DayWalkCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isWide, isLargeText } = useScreenSize();
  const { section } = useWalkCaption(records);
  const { startMs, finishMs } = summarizeTiming(records);
  const period = joinPhrases([
    isToday
      ? t('calendar.today')
      : formatDate(finishMs, language, 'weekdayDate'),
    `${formatClockTime(startMs)}–${formatClockTime(finishMs)}`,
  ]);
  const summary = formatRecordsSummary(records, t);
  const recordByMark = new Map(
    records.map((record) => [getTimeMark(record), record])
  );
  const markTexts = [...recordByMark.keys()].flatMap((mark) =>
    mark ? t(`corrections.marks.${mark}`) : []
  );
  const photoRecords = records.filter((record) => record.photoId !== null);

  return (
    <Card style={styles.card}>
      <AppPressable
        label={[period, section, summary, ...markTexts].join(', ')}
        onPress={() => router.navigate(`/challenges/${challengeId}?day=${day}`)}
        style={styles.link}
      >
        {!isLargeText && <ArrivalStamp record={lastRecord} size={STAMP_SIZE} />}
        <Column flex={1} gap="xxs">
          <AppText variant="caption" color="textSecondary">
            {period}
          </AppText>
          <AppText variant={isWide ? 'body' : 'subhead'} weight="semibold">
            {section}
          </AppText>
          <AppText variant={isWide ? 'footnote' : 'caption'}>{summary}</AppText>
          {[...recordByMark.values()].map((record) => (
            <TimeMark key={record.id} record={record} />
          ))}
        </Column>
        {isWide && <Icon source={OpenIcon} size="sm" color="textSecondary" />}
      </AppPressable>
      {photoRecords.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.photos}
        >
          {photoRecords.map((record) => (
            <PhotoThumbnail
              key={record.id}
              record={record}
              size={THUMBNAIL_SIZE}
            />
          ))}
        </ScrollView>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    boxShadow: 'none',
  },
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photos: { gap: spacing.sm },
});
