import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/core/components/flex';
import { ScreenBody, ScreenFooter } from '@/core/components/screen';
import { spacing } from '@/core/theme/tokens';
import { NoteEditor } from '@/features/attachments/presentation/note-editor';
import { LockNotice } from '@/features/billing/presentation/lock-notice';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import type { Walk } from '@/features/challenges/domain/walk';
import { EditTimesSheet } from '@/features/corrections/presentation/edit-times-sheet';
import { StationSign } from '@/features/rail/presentation/station-sign';

import { useTimerFix } from '../../use-timer-fix';
import { useCanUndo } from '../../use-walk-clock';
import { WalkHeader } from '../_walk-header';
import { ArrivedButton } from './_arrived-button';
import { ChallengeProgress } from './_challenge-progress';
import { DirectionsButton } from './_directions-button';
import { FinishEstimate } from './_finish-estimate';
import { LegTimer } from './_leg-timer';
import { LineCompleteCard } from './_line-complete-card';
import { PauseControls } from './_pause-controls';
import { RecentArrival } from './_recent-arrival';
import { TimerFixOverlay } from './_timer-fix-overlay';

interface LegViewProps {
  readonly walk: Walk;
}

/** Shows the last arrival while it can be undone, and then the finish time and Directions. */
function LegActionRow({ walk }: LegViewProps): ReactNode {
  const canUndo = useCanUndo(walk);
  // Held here, so that an editor stays open after the undo window closes.
  const [noteRecord, setNoteRecord] = useState<SegmentRecord | null>(null);
  const [timesRecord, setTimesRecord] = useState<SegmentRecord | null>(null);

  return (
    <>
      {canUndo ? (
        <RecentArrival
          walk={walk}
          onEditNote={setNoteRecord}
          onEditTimes={setTimesRecord}
        />
      ) : (
        <Row gap="sm">
          <FinishEstimate walk={walk} />
          <DirectionsButton challenge={walk.challenge} />
        </Row>
      )}
      {timesRecord && (
        <EditTimesSheet
          record={timesRecord}
          onClose={() => setTimesRecord(null)}
        />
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
  const timerFix = useTimerFix(challenge);

  return (
    <>
      <WalkHeader walk={walk} onFixTimer={timerFix.openSheet} />
      <ScreenBody hasFooter style={styles.body}>
        <LockNotice lineId={challenge.lineId} />
        <LineCompleteCard walk={walk} />
        <StationSign route={challenge} legCount={challenge.legsDone + 1} />
        <LegTimer
          challenge={challenge}
          isOverdue={timerFix.isOverdue}
          onPress={timerFix.openSheet}
        />
        <ChallengeProgress walk={walk} />
      </ScreenBody>
      <ScreenFooter style={styles.footer}>
        <LegActionRow walk={walk} />
        <PauseControls
          challenge={challenge}
          onStopForToday={timerFix.stopForToday}
        />
        <ArrivedButton challenge={challenge} />
      </ScreenFooter>
      <TimerFixOverlay walk={walk} flow={timerFix} />
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.xs },
  footer: { paddingTop: spacing.xs },
});
