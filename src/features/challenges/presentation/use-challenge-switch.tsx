import { router } from 'expo-router';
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
import { useHistoryStore } from './history-store';
import { useRunCommand } from './use-run-command';

interface ChallengeSwitch {
  readonly requestStart: (route: Route) => Promise<void>;
  readonly requestResume: (challengeId: string) => Promise<void>;
  /** The caller renders this. */
  readonly switchDialog: ReactNode;
}

function navigateToWalk(challengeId: string): void {
  router.navigate(`/walk/${challengeId}`);
}

/** Starts or resumes a challenge on `line`, asking first if another is active. */
export function useChallengeSwitch(
  line: Line,
  onActivated: (challengeId: string) => void = navigateToWalk
): ChallengeSwitch {
  const { t } = useTranslation();
  const { getLineName } = useRailNames();
  const runCommand = useRunCommand();
  const isLocked = useIsLineLocked(line);
  const activeChallenge = useHistoryStore(
    (state) => findActiveWalk(state.history)?.challenge
  );
  const [pending, setPending] = useState<{ command: Command } | null>(null);

  async function runActivation(command: Command): Promise<void> {
    const history = await runCommand(command);
    setPending(null);
    if (history?.activeChallengeId) onActivated(history.activeChallengeId);
  }

  async function requestActivation(
    command: Command,
    challengeId?: string
  ): Promise<void> {
    const isSwitch = activeChallenge && activeChallenge.id !== challengeId;
    // On a locked line the command opens Unlock, so there is nothing to confirm.
    if (isSwitch && !isLocked) setPending({ command });
    else await runActivation(command);
  }

  return {
    requestStart: (route) => requestActivation(startChallenge(route)),
    requestResume: (id) => requestActivation(resumeChallenge(id), id),
    switchDialog: pending && activeChallenge && (
      <ConfirmDialog
        title={t('challenge.switchTitle')}
        message={t('challenge.switchMessage', {
          line: getLineName(getLine(activeChallenge.lineId)),
        })}
        confirmLabel={t('challenge.switchConfirm')}
        onConfirm={() => runActivation(pending.command)}
        onDismiss={() => setPending(null)}
      />
    ),
  };
}
