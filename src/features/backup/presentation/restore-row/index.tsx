import RestoreIcon from 'lucide-static/icons/download.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/core/components/list-row';
import { useToastStore } from '@/core/toast/toast-store';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';

import { planRestore, restoreBackup } from '../../domain/restore-backup';
import { planPhotoRestore } from '../../domain/restore-photos';
import { ProgressDialog } from '../progress-dialog';
import { usePickBackup } from '../use-pick-backup';
import { useProgressTask } from '../use-progress-task';
import { RestoreOverlay, type RestorePreview } from './_restore-overlay';

/** Picks a backup, and shows what it would change before restoring it. */
export function RestoreRow(): ReactNode {
  const { t } = useTranslation();
  const task = useProgressTask();
  const pickBackup = usePickBackup(task);
  const showToast = useToastStore((state) => state.showToast);
  const history = useChallengeStore((state) => state.history);
  const [preview, setPreview] = useState<RestorePreview | null>(null);

  async function handlePress(): Promise<void> {
    const picked = await pickBackup();
    if (!picked) return;

    const { backup, photoReaders, storedIds } = picked;
    const plan = planRestore(history, backup);
    const { writes } = planPhotoRestore(
      restoreBackup(history, backup),
      photoReaders,
      storedIds
    );
    if (plan.additions.length + plan.conflicts.length + writes.size > 0)
      setPreview({ ...picked, plan, photoCount: writes.size });
    else showToast('info', 'backup.nothingNew');
  }

  return (
    <>
      <ListRow
        icon={RestoreIcon}
        label={t('backup.restore')}
        onPress={handlePress}
      />
      <ProgressDialog title={t('backup.checking')} task={task} />
      {preview && (
        <RestoreOverlay preview={preview} onClose={() => setPreview(null)} />
      )}
    </>
  );
}
