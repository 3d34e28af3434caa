import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { formatClockTime, formatDate } from '@/core/format/dates';
import { useLanguage } from '@/core/i18n/use-language';
import { spacing } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';
import { PhotoImage } from '@/features/attachments/presentation/photo-image';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { hasEstimatedTime, isSingleDay } from '../../domain/shared-records';
import { markEstimate } from '../format-times';
import { CardFrame, type CardProps } from './_card-frame';
import { RecordStamp } from './_record-stamp';
import { CARD_PADDING, CARD_WIDTH } from './card-layout';

const TILE_GAP = spacing.xs;
const TILE_RADIUS = 8;
const STAMP_SCALE = 0.88;
const DENSE_LINE_HEIGHT = 13;
/** The longest Japanese name is exactly as wide as the smallest tile. */
const CAPTION_OVERFLOW = 1;

interface PhotoCardProps extends CardProps {
  readonly showsStamps: boolean;
  readonly onPhotoDisplay: (photoId: string) => void;
}

function countColumns(tileCount: number): number {
  if (tileCount === 1) return 1;
  if (tileCount <= 4) return 2;
  return tileCount <= 18 ? 3 : 4;
}

/**
 * A grid of the arrivals, each with its photo or else its stamp. It is memoized,
 * because each `onPhotoDisplay` call renders the parent again.
 */
export const PhotoCard = memo(function PhotoCard({
  line,
  records,
  showsStamps,
  onPhotoDisplay,
}: PhotoCardProps): ReactNode {
  const { colors } = useTheme();
  const language = useLanguage();
  const { getStationName } = useRailNames();
  const showsClockTimes = isSingleDay(records);
  const columnCount = countColumns(records.length);
  const isDense = columnCount > 2;
  const tileSize =
    Math.floor((CARD_WIDTH - 2 * CARD_PADDING) / columnCount) - TILE_GAP;
  const tileStyle = [
    styles.tile,
    { height: tileSize, backgroundColor: colors.background },
  ];
  const captionProps = {
    variant: isDense ? 'smallUnit' : 'subhead',
    align: 'center',
    style: isDense && styles.denseCaption,
  } as const;

  function renderArrival(record: SegmentRecord): ReactNode {
    const { id, photoId, toStationId, arrivedAt } = record;
    const stamp = showsStamps && (
      <RecordStamp record={record} size={tileSize * STAMP_SCALE} />
    );

    return (
      <View key={id} accessible style={{ width: tileSize }}>
        {photoId === null ? (
          <View style={tileStyle}>{stamp}</View>
        ) : (
          <PhotoImage
            photoId={photoId}
            fallback={stamp}
            isDownsampled={isDense}
            onDisplay={onPhotoDisplay}
            style={tileStyle}
          />
        )}
        <AppText {...captionProps} weight="semibold">
          {getStationName(toStationId)}
        </AppText>
        <AppText {...captionProps} color="textSecondary">
          {showsClockTimes
            ? markEstimate(formatClockTime(arrivedAt), hasEstimatedTime(record))
            : formatDate(arrivedAt, language, 'monthDay')}
        </AppText>
      </View>
    );
  }

  return (
    <CardFrame line={line} records={records}>
      <View style={styles.grid}>{records.map(renderArrival)}</View>
    </CardFrame>
  );
});

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: TILE_GAP,
    rowGap: spacing.sm,
  },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
    borderRadius: TILE_RADIUS,
  },
  denseCaption: {
    lineHeight: DENSE_LINE_HEIGHT,
    marginHorizontal: -CAPTION_OVERFLOW,
  },
});
