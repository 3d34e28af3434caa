import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/core/components/flex';
import { ScreenBody, ScreenFooter } from '@/core/components/screen';
import { spacing } from '@/core/theme/tokens';
import { NoteEditor } from '@/features/attachments/presentation/note-editor';
import { LockNotice } from '@/features/billing/presentation/lock-notice';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import type { Walk } from '@/features/challenges/domain/walk';
import { StationSign } from '@/features/rail/presentation/station-sign';

import { useCanUndo } from '../../use-walk-clock';
import { WalkHeader } from '../_walk-header';
import { ArrivedButton } from './_arrived-button';
import { ChallengeProgress } from './_challenge-progress';
import { DirectionsButton } from './_directions-button';
import { FinishEstimate } from './_finish-estimate';
import { LegTimer } from './_leg-timer';
import { LongLegDialog } from './_long-leg-dialog';
import { PauseControls } from './_pause-controls';
import { RecentArrival } from './_recent-arrival';

interface LegViewProps {
  readonly walk: Walk;
}

/** Shows the last arrival while it can be undone, and then the finish time and Directions. */
function LegActionRow({ walk }: LegViewProps): ReactNode {
  const canUndo = useCanUndo(walk);
  // Held here, so that the editor stays open after the undo window closes.
  const [noteRecord, setNoteRecord] = useState<SegmentRecord | null>(null);

  return (
    <>
      {canUndo ? (
        <RecentArrival walk={walk} onEditNote={setNoteRecord} />
      ) : (
        <Row gap="sm">
          <FinishEstimate walk={walk} />
          <DirectionsButton challenge={walk.challenge} />
        </Row>
      )}
      {noteRecord && (
        <NoteEditor record={noteRecord} onClose={() => setNoteRecord(null)} />
      )}
    </>
  );
}

/** The walking and paused states. */
export function LegView({ walk }: LegViewProps): ReactNode {
  const { challenge } = walk;

  return (
    <>
      <WalkHeader walk={walk} />
      <ScreenBody hasFooter style={styles.body}>
        <LockNotice lineId={challenge.lineId} />
        <StationSign route={challenge} legCount={challenge.legsDone + 1} />
        <LegTimer challenge={challenge} />
        <ChallengeProgress walk={walk} />
      </ScreenBody>
      <ScreenFooter style={styles.footer}>
        <LegActionRow walk={walk} />
        <PauseControls challenge={challenge} />
        <ArrivedButton challenge={challenge} />
      </ScreenFooter>
      <LongLegDialog challenge={challenge} />
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.xs },
  footer: { paddingTop: spacing.xs },
});
