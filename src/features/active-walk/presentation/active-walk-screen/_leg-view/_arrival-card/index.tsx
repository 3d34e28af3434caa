import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '@/core/components/card';
import { Row } from '@/core/components/flex';
import { TextScaleLimit } from '@/core/theme/text-scale';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { FIXED_AREA_TEXT_SCALE } from '@/core/theme/typography';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { LockNotice } from '@/features/billing/presentation/lock-notice';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import type { Walk } from '@/features/challenges/domain/walk';

import { ArrivalButtons } from '../../_arrival-buttons';
import { ArrivalPhoto } from '../../_arrival-photo';
import { ArrivalStampButton } from '../../_arrival-stamp-button';
import { SightStory } from '../../_sight-story';
import type { OverlayHandler } from '../../_walk-overlay';
import { SealRow } from '../_seal-row';
import { useArrivalSeal } from '../_use-arrival-seal';
import { ArrivalSummary } from './_arrival-summary';
import { useStampSize } from './_use-stamp-size';

const PHOTO_SIZE = 84;

interface ArrivalCardProps {
  readonly walk: Walk;
  /** The last leg of `walk`. */
  readonly record: SegmentRecord;
  readonly onOpen: OverlayHandler;
}

/** The last arrival. The stamp, the figures and the story scroll above fixed buttons. */
export function ArrivalCard({
  walk,
  record,
  onOpen,
}: ArrivalCardProps): ReactNode {
  const { isShort, isLargeText } = useScreenSize();
  const seal = useArrivalSeal(walk);
  const stampSize = useStampSize(seal !== undefined);

  return (
    <Card style={[styles.card, isShort && styles.shortCard]}>
      <ScrollView
        alwaysBounceVertical={false}
        persistentScrollbar
        style={styles.scrollView}
        contentContainerStyle={[styles.content, isShort && styles.shortContent]}
      >
        <LockNotice lineId={record.lineId} />
        {seal && <SealRow seal={seal} onOpen={onOpen} />}
        <Row gap={isShort ? 'sm' : 'md'} style={isLargeText && styles.stacked}>
          <ArrivalStampButton
            record={record}
            size={stampSize}
            onOpen={onOpen}
          />
          <ArrivalSummary walk={walk} record={record} onOpen={onOpen} />
        </Row>
        <Row gap="md">
          <SightStory stationId={record.toStationId} />
          <ArrivalPhoto
            record={record}
            size={isShort ? sizes.touchTarget : PHOTO_SIZE}
            onOpen={onOpen}
          />
        </Row>
      </ScrollView>
      <View style={isShort ? styles.shortButtons : styles.buttons}>
        <TextScaleLimit max={FIXED_AREA_TEXT_SCALE}>
          <ArrivalButtons walk={walk} onOpen={onOpen} />
        </TextScaleLimit>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    gap: 0,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
  shortCard: { marginVertical: 0 },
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
  buttons: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  shortButtons: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  stacked: { flexDirection: 'column' },
});
