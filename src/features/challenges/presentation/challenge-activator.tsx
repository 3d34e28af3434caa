import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/core/overlays/confirm-dialog';
import { useIsLineLocked } from '@/features/billing/presentation/use-entitlement';
import { getLine, type Line } from '@/features/rail/domain/line';
import type { Route } from '@/features/rail/domain/route';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { startChallenge } from '../domain/commands/challenge-commands';
import type { Command } from '../domain/commands/command';
import { resumeChallenge } from '../domain/commands/timer-commands';
import { findActiveWalk } from '../domain/walk-history';
import { useChallengeStore } from './challenge-store';
import { useNavigateToWalk } from './use-navigate-to-walk';
import { useRunCommand } from './use-run-command';

export interface ActivationRequests {
  readonly requestStart: (route: Route) => Promise<void>;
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
  const { t } = useTranslation();
  const { getLineName } = useRailNames();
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
    challengeId?: string
  ): Promise<void> {
    const isSwitch = activeChallenge && activeChallenge.id !== challengeId;
    // On a locked line the command opens Unlock, so there is nothing to confirm.
    if (isSwitch && !isLocked) setPendingSwitch({ command });
    else await runActivation(command);
  }

  return (
    <>
      {children({
        requestStart: (route) => requestActivation(startChallenge(route)),
        requestResume: (id) => requestActivation(resumeChallenge(id), id),
      })}
      {pendingSwitch && activeChallenge && (
        <ConfirmDialog
          title={t('challenge.switchTitle')}
          message={t('challenge.switchMessage', {
            line: getLineName(getLine(activeChallenge.lineId)),
          })}
          confirmLabel={t('challenge.switchConfirm')}
          onConfirm={() => runActivation(pendingSwitch.command)}
          onDismiss={() => setPendingSwitch(null)}
        />
      )}
    </>
  );
}
