import type { ReactNode } from 'react';

import type { Walk } from '@/features/challenges/domain/walk';
import { FixTimerSheet } from '@/features/corrections/presentation/fix-timer-sheet';
import { TimerReminderOffer } from '@/features/reminders/presentation/timer-reminder-offer';

import type { TimerFixFlow } from '../../use-timer-fix';
import { OneStationOffer } from './_one-station-offer';

interface TimerFixOverlayProps {
  readonly walk: Walk;
  readonly flow: TimerFixFlow;
}

/** Shows the current step of `flow`. */
export function TimerFixOverlay({
  walk,
  flow,
}: TimerFixOverlayProps): ReactNode {
  switch (flow.step) {
    case 'sheet':
      return (
        <FixTimerSheet
          walk={walk}
          onAnswered={flow.handleAnswer}
          onClose={flow.endFlow}
        />
      );
    case 'oneStationOffer':
    case 'combinedOffer':
      return (
        <OneStationOffer
          challengeId={walk.challenge.id}
          hasReminderOption={flow.step === 'combinedOffer'}
          onClose={flow.endFlow}
        />
      );
    case 'reminderOffer':
      return <TimerReminderOffer onClose={flow.endFlow} />;
    case null:
      return null;
  }
}
