import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/core/overlays/sheet';
import { useClockValue } from '@/core/time/use-clock-value';
import type { Challenge } from '@/features/challenges/domain/challenge';
import type { Command } from '@/features/challenges/domain/commands/command';
import {
  confirmLongLeg,
  pauseAtLegStart,
  pauseLongLeg,
  restartLeg,
} from '@/features/challenges/domain/commands/timer-commands';
import { isLegOverdue } from '@/features/challenges/domain/leg-timer';
import type { Walk } from '@/features/challenges/domain/walk';
import {
  findActiveWalk,
  findWalk,
} from '@/features/challenges/domain/walk-history';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';
import { SwitchChallengeDialog } from '@/features/challenges/presentation/switch-challenge-dialog';
import { useRunCommand } from '@/features/challenges/presentation/use-run-command';

import { BreakForm } from './_break-form';
import { MissedArrivalSheet } from './_missed-arrival-sheet';
import { QuestionSheet } from './_question-sheet';

export interface TimerFix {
  /** The challenge as the answer saved it. */
  readonly challenge: Challenge;
  /** The answer corrected a timer that was left running. */
  readonly wasForgotten: boolean;
}

interface FixTimerSheetProps {
  /** Its challenge must have a leg timer. */
  readonly walk: Walk;
  /** Called after an answer is saved, instead of `onClose`. */
  readonly onAnswered: (fix: TimerFix) => void;
  readonly onClose: () => void;
}

/** Asks what happened on the current leg, then for any values, and saves the answer. */
export function FixTimerSheet({
  walk,
  onAnswered,
  onClose,
}: FixTimerSheetProps): ReactNode {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const activeChallenge = useChallengeStore(
    (state) => findActiveWalk(state.history)?.challenge
  );
  const [step, setStep] = useState<'question' | 'break' | 'arrived' | 'switch'>(
    'question'
  );
  const isOverdue = useClockValue(
    (now) => isLegOverdue(walk.challenge, now),
    Infinity
  );
  const { id } = walk.challenge;

  async function saveAnswer(
    command: Command,
    wasForgotten: boolean
  ): Promise<void> {
    const history = await runCommand(command);
    const savedWalk = history && findWalk(history, id);
    if (savedWalk) onAnswered({ challenge: savedWalk.challenge, wasForgotten });
  }

  const saveCorrection = (command: Command): Promise<void> =>
    saveAnswer(command, isOverdue);
  const restartTimer = (): Promise<void> => saveCorrection(restartLeg(id));
  const showQuestion = (): void => setStep('question');

  if (step === 'break') {
    return (
      <Sheet title={t('corrections.howLongWalked')} onClose={showQuestion}>
        <BreakForm walk={walk} onSubmit={saveCorrection} />
      </Sheet>
    );
  }
  if (step === 'arrived') {
    return (
      <MissedArrivalSheet
        walk={walk}
        onSubmit={saveCorrection}
        onClose={showQuestion}
      />
    );
  }
  if (step === 'switch' && activeChallenge) {
    return (
      <SwitchChallengeDialog
        activeChallenge={activeChallenge}
        onConfirm={restartTimer}
        onDismiss={showQuestion}
      />
    );
  }
  return (
    <QuestionSheet
      challenge={walk.challenge}
      onClose={onClose}
      handlers={{
        leaving:
          activeChallenge?.id === id ? restartTimer : () => setStep('switch'),
        stopped: () => saveAnswer(pauseAtLegStart(id), true),
        break: () => setStep('break'),
        arrived: () => setStep('arrived'),
        keep: () => saveAnswer(confirmLongLeg(id), false),
        pause: () => saveAnswer(pauseLongLeg(id), false),
      }}
    />
  );
}
