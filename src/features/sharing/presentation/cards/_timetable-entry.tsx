import CoffeeIcon from 'lucide-static/icons/coffee.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/flex';
import { formatClockTime, formatDate } from '@/core/format/dates';
import { formatDuration } from '@/core/format/durations';
import { useLanguage } from '@/core/i18n/use-language';
import { applyOpacity } from '@/core/theme/colors';
import { opacities, radii, spacing } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import type { TimetableRow } from '../../domain/timetable';
import { markEstimate } from '../format-times';

const SIZES = {
  small: {
    variant: 'caption',
    fontSize: 11,
    minHeight: 22,
    timeWidth: 40,
    trackWidth: 8,
    gap: 'xs',
  },
  large: {
    variant: 'body',
    fontSize: 17,
    minHeight: 36,
    timeWidth: 62,
    trackWidth: 12,
    gap: 'md',
  },
} as const;
const DATE_PADDING = 1;
/** The track overlaps the next row, so that scaling leaves no gap between rows. */
const TRACK_OVERLAP = 1;

interface TimetableEntryProps {
  readonly row: TimetableRow;
  readonly trackColor: string;
  readonly size: keyof typeof SIZES;
}

export function TimetableEntry({
  row,
  trackColor,
  size,
}: TimetableEntryProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const language = useLanguage();
  const { getStationName } = useRailNames();
  const { variant, fontSize, minHeight, timeWidth, trackWidth, gap } =
    SIZES[size];
  const textProps = { variant, style: { fontSize, flexShrink: 1 } };

  if (row.kind === 'date') {
    const backgroundColor = applyOpacity(trackColor, opacities.tint);
    return (
      <View style={[styles.date, { backgroundColor }]}>
        <AppText {...textProps} weight="bold">
          {formatDate(row.timeMs, language, 'weekdayDate')}
        </AppText>
      </View>
    );
  }

  const isBreak = row.kind === 'break';
  return (
    <Row accessible gap={gap} style={[styles.row, { minHeight }]}>
      <View style={{ width: timeWidth }}>
        {!isBreak && (
          <AppText {...textProps} weight="bold" isTabular>
            {markEstimate(formatClockTime(row.timeMs), row.isEstimated)}
          </AppText>
        )}
      </View>
      <View
        style={[
          styles.track,
          { width: trackWidth, backgroundColor: trackColor },
        ]}
      >
        {!isBreak && (
          <View style={[styles.dot, { backgroundColor: colors.badge }]} />
        )}
      </View>
      {isBreak ? (
        <Row flex={1} gap="xs">
          <CoffeeIcon
            width={fontSize}
            height={fontSize}
            color={colors.textSecondary}
          />
          <AppText {...textProps} color="textSecondary">
            {t('sharing.break', {
              duration: formatDuration(row.durationSec, t),
            })}
          </AppText>
        </Row>
      ) : (
        <Row flex={1} align="baseline" style={styles.station}>
          <AppText {...textProps}>{getStationName(row.stationId)}</AppText>
          {row.kind === 'departure' && (
            <AppText variant="smallUnit" color="textSecondary">
              {t('sharing.departure')}
            </AppText>
          )}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  date: {
    marginVertical: spacing.xxs,
    marginRight: spacing.xs,
    paddingVertical: DATE_PADDING,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
  },
  row: { paddingLeft: spacing.xs },
  track: {
    alignSelf: 'stretch',
    marginBottom: -TRACK_OVERLAP,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
  },
  dot: { width: '100%', aspectRatio: 1, borderRadius: radii.pill },
  station: { flexWrap: 'wrap', columnGap: spacing.xs },
});
