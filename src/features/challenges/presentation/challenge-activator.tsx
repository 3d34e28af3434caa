import { type ReactNode, useState } from 'react';

import { useIsLineLocked } from '@/features/billing/presentation/use-entitlement';
import { type Line } from '@/features/rail/domain/line';
import type { Route } from '@/features/rail/domain/route';

import { type Challenge, isReplacedByRoute } from '../domain/challenge';
import {
  startChallenge,
  type StartOptions,
} from '../domain/commands/challenge-commands';
import type { Command } from '../domain/commands/command';
import { resumeChallenge } from '../domain/commands/timer-commands';
import { findActiveWalk } from '../domain/walk-history';
import { useChallengeStore } from './challenge-store';
import { SwitchChallengeDialog } from './switch-challenge-dialog';
import { useNavigateToWalk } from './use-navigate-to-walk';
import { useRunCommand } from './use-run-command';

export interface ActivationRequests {
  readonly requestStart: (
    route: Route,
    options?: StartOptions
  ) => Promise<void>;
  readonly requestResume: (challengeId: string) => Promise<void>;
}

interface ChallengeActivatorProps {
  readonly line: Line;
  /** Renders the controls that make a request. */
  readonly children: (requests: ActivationRequests) => ReactNode;
}

/** Starts or resumes a challenge and opens it, asking first if another is active. */
export function ChallengeActivator({
  line,
  children,
}: ChallengeActivatorProps): ReactNode {
  const navigateToWalk = useNavigateToWalk();
  const runCommand = useRunCommand();
  const isLocked = useIsLineLocked(line);
  const activeChallenge = useChallengeStore(
    (state) => findActiveWalk(state.history)?.challenge
  );
  const [pendingSwitch, setPendingSwitch] = useState<{
    command: Command;
  } | null>(null);

  async function runActivation(command: Command): Promise<void> {
    const history = await runCommand(command);
    setPendingSwitch(null);
    if (history?.activeChallengeId) navigateToWalk(history.activeChallengeId);
  }

  async function requestActivation(
    command: Command,
    wouldPause: (active: Challenge) => boolean
  ): Promise<void> {
    const isSwitch = activeChallenge && wouldPause(activeChallenge);
    // On a locked line the command opens Unlock, so there is nothing to confirm.
    if (isSwitch && !isLocked) setPendingSwitch({ command });
    else await runActivation(command);
  }

  return (
    <>
      {children({
        requestStart: (route, options) =>
          requestActivation(
            startChallenge(route, options),
            (active) => !isReplacedByRoute(active, route)
          ),
        requestResume: (id) =>
          requestActivation(resumeChallenge(id), (active) => active.id !== id),
      })}
      {pendingSwitch && activeChallenge && (
        <SwitchChallengeDialog
          activeChallenge={activeChallenge}
          onConfirm={() => runActivation(pendingSwitch.command)}
          onDismiss={() => setPendingSwitch(null)}
        />
      )}
    </>
  );
}
