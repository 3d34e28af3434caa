import BackupIcon from 'lucide-static/icons/upload.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/core/components/list-row';
import { formatDate } from '@/core/format/dates';
import { useLanguage } from '@/core/i18n/use-language';
import { useToastStore } from '@/core/toast/toast-store';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';
import { useSettingsStore } from '@/features/stored-settings/presentation/settings-store';

import { ProgressDialog } from './progress-dialog';
import { useProgressTask } from './use-progress-task';
import { useSaveBackup } from './use-save-backup';

export function SaveBackupRow(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const task = useProgressTask();
  const saveBackup = useSaveBackup(task);
  const showToast = useToastStore((state) => state.showToast);
  const history = useChallengeStore((state) => state.history);
  const lastBackupAt = useSettingsStore((state) => state.settings.lastBackupAt);

  async function handlePress(): Promise<void> {
    if (history.walks.length === 0) showToast('info', 'backup.nothingToExport');
    else await saveBackup(history);
  }

  return (
    <>
      <ListRow
        icon={BackupIcon}
        label={t('backup.save')}
        hint={
          lastBackupAt
            ? t('backup.lastSaved', {
                date: formatDate(lastBackupAt, language),
              })
            : t('backup.neverSaved')
        }
        onPress={handlePress}
      />
      <ProgressDialog title={t('backup.saving')} task={task} />
    </>
  );
}
