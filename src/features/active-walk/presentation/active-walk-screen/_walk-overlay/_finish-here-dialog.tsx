import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { playSuccessHaptic } from '@/core/device/haptics';
import { ConfirmDialog } from '@/core/overlays/confirm-dialog';
import type { Challenge } from '@/features/challenges/domain/challenge';
import { finishChallenge } from '@/features/challenges/domain/commands/challenge-commands';
import { useRunCommand } from '@/features/challenges/presentation/use-run-command';
import { getStopAfter } from '@/features/rail/domain/route';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

interface FinishHereDialogProps {
  readonly challenge: Challenge;
  readonly onClose: () => void;
}

export function FinishHereDialog({
  challenge,
  onClose,
}: FinishHereDialogProps): ReactNode {
  const { t } = useTranslation();
  const { getStationName } = useRailNames();
  const runCommand = useRunCommand();
  const { station } = getStopAfter(challenge, challenge.legsDone);

  async function handleConfirm(): Promise<void> {
    onClose();
    if (await runCommand(finishChallenge(challenge.id))) playSuccessHaptic();
  }

  return (
    <ConfirmDialog
      title={t('activeWalk.finishHereTitle', {
        station: getStationName(station.id),
      })}
      message={t('activeWalk.finishHereMessage', {
        legs: t('units.legs', { count: challenge.legsDone }),
      })}
      confirmLabel={t('activeWalk.finishHereConfirm')}
      onConfirm={handleConfirm}
      onDismiss={onClose}
    />
  );
}
