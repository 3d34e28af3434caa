import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatKm } from '@/core/format/numbers';
import { ConfirmDialog } from '@/core/overlays/confirm-dialog';
import { useToastStore } from '@/core/toast/toast-store';
import { deleteChallenge } from '@/features/challenges/domain/commands/challenge-commands';
import { sumRecords } from '@/features/challenges/domain/totals';
import type { Walk } from '@/features/challenges/domain/walk';
import { useRunCommand } from '@/features/challenges/presentation/use-run-command';
import { getLine } from '@/features/rail/domain/line';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

interface DeleteChallengeDialogProps {
  readonly walk: Walk;
  readonly onClose: () => void;
  readonly onDeleted?: () => void;
}

export function DeleteChallengeDialog({
  walk,
  onClose,
  onDeleted,
}: DeleteChallengeDialogProps): ReactNode {
  const { t } = useTranslation();
  const { getLineName } = useRailNames();
  const runCommand = useRunCommand();
  const showToast = useToastStore((state) => state.showToast);
  const { challenge, records } = walk;
  const messageKey =
    records.length > 0 ? 'history.deleteMessage' : 'history.deleteEmptyMessage';

  async function handleConfirm(): Promise<void> {
    onClose();
    if (!(await runCommand(deleteChallenge(challenge.id)))) return;
    showToast('success', 'history.deleted');
    onDeleted?.();
  }

  return (
    <ConfirmDialog
      title={t('history.deleteTitle')}
      message={t(messageKey, {
        line: getLineName(getLine(challenge.lineId)),
        legs: t('units.legs', { count: records.length }),
        km: formatKm(sumRecords(records).km),
      })}
      confirmLabel={t('history.delete')}
      isDestructive
      onConfirm={handleConfirm}
      onDismiss={onClose}
    />
  );
}
