import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/core/components/card';
import { Divider } from '@/core/components/divider';
import { Column, Row } from '@/core/components/flex';
import { spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { getTargetStop } from '@/features/challenges/domain/challenge';
import { collectWalkedSegments } from '@/features/challenges/domain/line-totals';
import type { Walk } from '@/features/challenges/domain/walk';
import { RouteDiagram } from '@/features/rail/presentation/diagram/route-diagram';

import type { TimerFixFlow } from '../../use-timer-fix';
import type { OverlayHandler } from '../_walk-overlay';
import { DirectionsButton } from './_directions-button';
import { FinishEstimate } from './_finish-estimate';
import { LegTimer } from './_leg-timer';
import { SealRow } from './_seal-row';
import { SightRow } from './_sight-row';
import { useArrivalSeal } from './_use-arrival-seal';
import { WalkTotals } from './_walk-totals';

const MIN_DIAGRAM_WIDTH = 76;
const MAX_DIAGRAM_HEIGHT = 220;

export interface LegDetailsProps {
  readonly walk: Walk;
  readonly timerFix: TimerFixFlow;
  readonly onOpen: OverlayHandler;
}

/** The timer beside the line's diagram, the sight and the totals. */
export function LegDetails({
  walk,
  timerFix,
  onOpen,
}: LegDetailsProps): ReactNode {
  const { isShort, isLargeText } = useScreenSize();
  const { challenge } = walk;
  const nextStop = getTargetStop(challenge);
  const seal = useArrivalSeal(walk);
  const diagram = (
    <RouteDiagram
      line={nextStop.line}
      walkedSegmentIndices={collectWalkedSegments([walk])}
      markedStop={nextStop}
      isCompact
      style={isLargeText ? styles.stackedDiagram : styles.diagram}
    />
  );

  return (
    <>
      <Row style={[styles.timerRow, isShort && styles.shortTimerRow]}>
        <LegTimer challenge={challenge} timerFix={timerFix} />
        {!isLargeText && (
          <Column justify="center" style={styles.diagramColumn}>
            {diagram}
          </Column>
        )}
      </Row>
      <Card style={isShort ? styles.shortCard : styles.card}>
        <SightRow stop={nextStop} onOpen={onOpen} />
        {!isShort && <Divider />}
        <WalkTotals walk={walk} />
      </Card>
      <Row gap="sm" style={isLargeText && styles.stackedFinishRow}>
        <FinishEstimate walk={walk} />
        <DirectionsButton challenge={challenge} />
      </Row>
      {seal && <SealRow seal={seal} onOpen={onOpen} />}
      {isLargeText && diagram}
    </>
  );
}

const styles = StyleSheet.create({
  timerRow: {
    flexGrow: 1,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  shortTimerRow: { paddingLeft: spacing.xs, paddingVertical: spacing.xxs },
  diagramColumn: { flex: 1, alignSelf: 'stretch', minWidth: MIN_DIAGRAM_WIDTH },
  diagram: { flex: 1, maxHeight: MAX_DIAGRAM_HEIGHT },
  stackedDiagram: { height: MAX_DIAGRAM_HEIGHT },
  stackedFinishRow: {
    flexDirection: 'column',
    alignItems: 'flex-start',
    paddingTop: spacing.sm,
  },
  card: { gap: spacing.sm, paddingTop: spacing.sm },
  shortCard: {
    gap: 0,
    paddingHorizontal: spacing.md,
    paddingTop: 0,
    paddingBottom: spacing.sm,
  },
});
