import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/core/overlays/confirm-dialog';
import type { Challenge } from '@/features/challenges/domain/challenge';

import { useArrivalActions } from '../../use-arrival-actions';

interface UndoDialogProps {
  readonly challenge: Challenge;
  /** The time of the tap on Undo, to which the undo window applies. */
  readonly requestedAtMs: number;
  readonly onClose: () => void;
}

export function UndoDialog({
  challenge,
  requestedAtMs,
  onClose,
}: UndoDialogProps): ReactNode {
  const { t } = useTranslation();
  const { handleUndo } = useArrivalActions(challenge);

  async function handleConfirm(): Promise<void> {
    onClose();
    await handleUndo(requestedAtMs);
  }

  return (
    <ConfirmDialog
      title={t('activeWalk.undoTitle')}
      message={t('activeWalk.undoMessage')}
      confirmLabel={t('activeWalk.undoConfirm')}
      isDestructive
      onConfirm={handleConfirm}
      onDismiss={onClose}
    />
  );
}
