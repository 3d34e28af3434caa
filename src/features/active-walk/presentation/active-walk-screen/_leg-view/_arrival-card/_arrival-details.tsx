import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Row } from '@/core/components/flex';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { NoteText } from '@/features/attachments/presentation/note-text';
import { PhotoThumbnail } from '@/features/attachments/presentation/photo-thumbnail';
import { LockNotice } from '@/features/billing/presentation/lock-notice';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import type { Walk } from '@/features/challenges/domain/walk';

import { ArrivalStampButton } from '../../_arrival-stamp-button';
import { SightStory } from '../../_sight-story';
import type { OverlayHandler } from '../../_walk-overlay';
import { SealRow } from '../_seal-row';
import { useArrivalSeal } from '../_use-arrival-seal';
import { WalkTotals } from '../_walk-totals';
import { ArrivalSummary } from './_arrival-summary';
import { useStampSize } from './_use-stamp-size';

const PHOTO_SIZE = 84;

export interface ArrivalDetailsProps {
  readonly walk: Walk;
  /** The last leg of `walk`. */
  readonly record: SegmentRecord;
  readonly onOpen: OverlayHandler;
}

/** The seal, stamp, figures, story, photo and note. They scroll if they overflow. */
export function ArrivalDetails({
  walk,
  record,
  onOpen,
}: ArrivalDetailsProps): ReactNode {
  const { isShort, isLargeText } = useScreenSize();
  const seal = useArrivalSeal(walk);
  const stampSize = useStampSize(seal !== undefined);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      persistentScrollbar
      style={styles.scrollView}
      contentContainerStyle={[
        styles.content,
        isShort && !isLargeText && styles.shortContent,
      ]}
    >
      <LockNotice lineId={record.lineId} />
      {seal && <SealRow seal={seal} onOpen={onOpen} />}
      <Row gap={isShort ? 'sm' : 'md'} style={isLargeText && styles.stacked}>
        <ArrivalStampButton record={record} size={stampSize} onOpen={onOpen} />
        <ArrivalSummary walk={walk} record={record} onOpen={onOpen} />
      </Row>
      <Row gap="md">
        <SightStory stationId={record.toStationId} />
        <PhotoThumbnail
          record={record}
          size={isShort ? sizes.touchTarget : PHOTO_SIZE}
          onPress={() => onOpen({ name: 'photo' })}
        />
      </Row>
      {record.note !== null && <NoteText note={record.note} />}
      {isLargeText && <WalkTotals walk={walk} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  content: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  shortContent: {
    gap: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
  },
  stacked: { flexDirection: 'column' },
});
