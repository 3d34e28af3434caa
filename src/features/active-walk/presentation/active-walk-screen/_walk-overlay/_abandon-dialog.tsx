import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateHome } from '@/core/navigation/navigate';
import { ConfirmDialog } from '@/core/overlays/confirm-dialog';
import { abandonChallenge } from '@/features/challenges/domain/commands/challenge-commands';
import { useRunCommand } from '@/features/challenges/presentation/use-run-command';

interface AbandonDialogProps {
  readonly challengeId: string;
  readonly onClose: () => void;
}

export function AbandonDialog({
  challengeId,
  onClose,
}: AbandonDialogProps): ReactNode {
  const { t } = useTranslation();
  const runCommand = useRunCommand();

  async function handleConfirm(): Promise<void> {
    onClose();
    if (await runCommand(abandonChallenge(challengeId))) navigateHome();
  }

  return (
    <ConfirmDialog
      title={t('activeWalk.abandonTitle')}
      message={t('activeWalk.abandonMessage')}
      confirmLabel={t('activeWalk.abandonConfirm')}
      isDestructive
      onConfirm={handleConfirm}
      onDismiss={onClose}
    />
  );
}
