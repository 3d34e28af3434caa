import RestoreIcon from 'lucide-static/icons/download.svg';
import { ok } from 'neverthrow';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/core/components/list-row';
import { formatDate } from '@/core/format/dates';
import { useLanguage } from '@/core/i18n/use-language';
import { ConfirmDialog } from '@/core/overlays/confirm-dialog';
import { useToastStore } from '@/core/toast/toast-store';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';
import { useRunCommand } from '@/features/challenges/presentation/use-run-command';

import type { Backup } from '../../domain/parse-backup';
import {
  planRestore,
  restoreBackup,
  type RestoreChoices,
  type RestorePlan,
} from '../../domain/restore-backup';
import { usePickBackup } from '../use-pick-backup';
import { WalkCounts } from '../walk-counts';
import { ConflictSheet } from './_conflict-sheet';

interface RestorePreview {
  readonly backup: Backup;
  readonly plan: RestorePlan;
}

interface RestoreOverlayProps extends RestorePreview {
  readonly onClose: () => void;
}

function RestoreOverlay({
  backup,
  plan,
  onClose,
}: RestoreOverlayProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const runCommand = useRunCommand();
  const showToast = useToastStore((state) => state.showToast);

  async function handleRestore(choices?: RestoreChoices): Promise<void> {
    const savedHistory = await runCommand((history) =>
      ok(restoreBackup(history, backup, choices))
    );
    if (!savedHistory) return;
    onClose();
    showToast('success', 'backup.restored');
  }

  if (plan.conflicts.length > 0) {
    return (
      <ConflictSheet plan={plan} onRestore={handleRestore} onClose={onClose} />
    );
  }
  return (
    <ConfirmDialog
      title={t('backup.confirmTitle')}
      message={t('backup.confirmMessage', {
        date: formatDate(backup.exportedAt, language),
      })}
      details={<WalkCounts walks={plan.additions} />}
      confirmLabel={t('backup.confirm')}
      onConfirm={handleRestore}
      onDismiss={onClose}
    />
  );
}

/** Picks a backup, and shows what it would change before restoring it. */
export function RestoreRow(): ReactNode {
  const { t } = useTranslation();
  const pickBackup = usePickBackup();
  const showToast = useToastStore((state) => state.showToast);
  const history = useChallengeStore((state) => state.history);
  const [preview, setPreview] = useState<RestorePreview | null>(null);

  async function handlePress(): Promise<void> {
    const backup = await pickBackup();
    if (!backup) return;

    const plan = planRestore(history, backup);
    if (plan.additions.length + plan.conflicts.length > 0)
      setPreview({ backup, plan });
    else showToast('info', 'backup.nothingNew');
  }

  return (
    <>
      <ListRow
        icon={RestoreIcon}
        label={t('backup.restore')}
        onPress={handlePress}
      />
      {preview && (
        <RestoreOverlay {...preview} onClose={() => setPreview(null)} />
      )}
    </>
  );
}
