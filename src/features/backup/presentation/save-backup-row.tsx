import BackupIcon from 'lucide-static/icons/upload.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/core/components/list-row';
import { useShare } from '@/core/files/use-share';
import { formatDate } from '@/core/format/dates';
import { useLanguage } from '@/core/i18n/use-language';
import { toTimestamp } from '@/core/time/timestamp';
import { useToastStore } from '@/core/toast/toast-store';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';
import { useSettingsStore } from '@/features/stored-settings/presentation/settings-store';
import { useUpdateSettings } from '@/features/stored-settings/presentation/use-update-settings';

import { buildFileName } from '../domain/file-name';
import { serializeBackup } from '../domain/serialize-backup';

export function SaveBackupRow(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const shareFile = useShare();
  const updateSettings = useUpdateSettings();
  const showToast = useToastStore((state) => state.showToast);
  const history = useChallengeStore((state) => state.history);
  const lastBackupAt = useSettingsStore((state) => state.settings.lastBackupAt);

  async function handlePress(): Promise<void> {
    if (history.walks.length === 0)
      return showToast('info', 'backup.nothingToExport');

    const now = Date.now();
    const file = {
      name: buildFileName('backup', 'json', now),
      mimeType: 'application/json',
      text: serializeBackup(history, now),
    };
    if (await shareFile((files) => files.shareText(file))) {
      await updateSettings({ lastBackupAt: toTimestamp(now) });
    }
  }

  return (
    <ListRow
      icon={BackupIcon}
      label={t('backup.save')}
      hint={
        lastBackupAt
          ? t('backup.lastSaved', { date: formatDate(lastBackupAt, language) })
          : t('backup.neverSaved')
      }
      onPress={handlePress}
    />
  );
}
