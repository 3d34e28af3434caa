import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/flex';
import { spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { PhotoThumbnail } from '@/features/attachments/presentation/photo-thumbnail';
import {
  countUnwalkedStations,
  getLineTotals,
} from '@/features/challenges/domain/line-totals';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import {
  countVisitedStations,
  listVisits,
} from '@/features/challenges/domain/visits';
import type { Walk } from '@/features/challenges/domain/walk';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';
import { useWalkCaption } from '@/features/challenges/presentation/use-walk-caption';
import { getLine } from '@/features/rail/domain/line';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';
import { GoalAcknowledgement } from '@/features/weekly-goal/presentation/goal-acknowledgement';

import type { WalkSeal } from '../../../domain/walk-seal';
import { AnimatedSeal } from '../_animated-seal';
import { ArrivalStampButton } from '../_arrival-stamp-button';
import { Glow } from '../_glow';
import type { OverlayHandler } from '../_walk-overlay';
import { StampStrip } from './_stamp-strip';

const SIZES = {
  regular: { seal: 228, stamp: 168, photo: 96 },
  short: { seal: 140, stamp: 108, photo: 72 },
};

interface CompleteHeroProps {
  readonly walk: Walk;
  /** The last leg of `walk`. */
  readonly record: SegmentRecord;
  readonly seal: WalkSeal | undefined;
  readonly onOpen: OverlayHandler;
}

/** The seal, or a section's last stamp, with the photo, the title and the other stamps. */
export function CompleteHero({
  walk,
  record,
  seal,
  onOpen,
}: CompleteHeroProps): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useScreenSize();
  const { section, dates } = useWalkCaption(walk.records);
  const line = getLine(record.lineId);
  const lineName = useRailNames().getLineName(line);
  const unwalkedCount = useChallengeStore((state) =>
    countUnwalkedStations(getLineTotals(state.history.walks, line.id))
  );
  const size = SIZES[isShort ? 'short' : 'regular'];
  const captionVariant = isShort ? 'footnote' : 'subhead';
  // A full loop visits its start twice, and this keeps only the second visit.
  const visits = listVisits(walk.records).slice(
    -countVisitedStations(walk.records)
  );

  return (
    <Column
      gap={isShort ? 'xs' : 'md'}
      align="center"
      justify="center"
      style={styles.hero}
    >
      <Row gap="xs">
        {seal ? (
          <Glow color={line.colorHex} blurRadius={size.seal / 4}>
            <AnimatedSeal seal={seal} size={size.seal} />
          </Glow>
        ) : (
          <ArrivalStampButton
            record={record}
            size={size.stamp}
            onOpen={onOpen}
          />
        )}
        <PhotoThumbnail
          record={record}
          size={size.photo}
          onPress={() => onOpen({ name: 'photo' })}
        />
      </Row>
      <Column gap="xs" align="center" style={styles.texts}>
        <AppText
          role="heading"
          variant={isShort ? 'heading' : 'title'}
          align="center"
        >
          {seal
            ? t(`activeWalk.sealTitle.${seal.kind}`, { line: lineName })
            : t('activeWalk.challengeCompleteTitle')}
        </AppText>
        <Row justify="center" style={styles.caption}>
          <AppText variant={captionVariant} align="center">
            {section}
          </AppText>
          <AppText
            variant={captionVariant}
            color="textSecondary"
            align="center"
          >
            {dates}
          </AppText>
        </Row>
        {unwalkedCount > 0 && (
          <AppText variant={captionVariant} weight="semibold" align="center">
            {t('activeWalk.stationsLeft', {
              count: unwalkedCount,
              line: lineName,
            })}
          </AppText>
        )}
        <Row>
          <GoalAcknowledgement record={record} />
        </Row>
      </Column>
      <StampStrip
        line={line}
        visits={seal ? visits : visits.slice(0, -1)}
        onOpen={onOpen}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1 },
  texts: { alignSelf: 'stretch' },
  caption: { alignSelf: 'stretch', flexWrap: 'wrap', columnGap: spacing.sm },
});
