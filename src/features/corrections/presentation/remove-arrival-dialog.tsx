import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/core/overlays/confirm-dialog';
import { removeLastArrival } from '@/features/challenges/domain/commands/correction-commands';
import type { Walk } from '@/features/challenges/domain/walk';
import { useRunCommand } from '@/features/challenges/presentation/use-run-command';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

interface RemoveArrivalDialogProps {
  readonly walk: Walk;
  readonly onClose: () => void;
}

export function RemoveArrivalDialog({
  walk,
  onClose,
}: RemoveArrivalDialogProps): ReactNode {
  const { t } = useTranslation();
  const { getStationName } = useRailNames();
  const runCommand = useRunCommand();
  const lastRecord = walk.records.at(-1);
  if (!lastRecord) return null;

  const isCompleted = walk.challenge.status === 'completed';
  return (
    <ConfirmDialog
      title={t('corrections.removeTitle', {
        station: getStationName(lastRecord.toStationId),
      })}
      message={t(
        isCompleted
          ? 'corrections.removeCompletedMessage'
          : 'corrections.removeMessage'
      )}
      confirmLabel={t('corrections.removeConfirm')}
      isDestructive
      onConfirm={() => {
        onClose();
        return runCommand(removeLastArrival(lastRecord));
      }}
      onDismiss={onClose}
    />
  );
}
