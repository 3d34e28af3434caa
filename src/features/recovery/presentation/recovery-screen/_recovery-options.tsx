import RestoreIcon from 'lucide-static/icons/download.svg';
import ShareIcon from 'lucide-static/icons/share.svg';
import TrashIcon from 'lucide-static/icons/trash-2.svg';
import RepairIcon from 'lucide-static/icons/wrench.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/core/components/list-row';
import { ListSection } from '@/core/components/list-section';
import { useShare } from '@/core/files/use-share';
import { ConfirmDialog } from '@/core/overlays/confirm-dialog';
import { useToastStore } from '@/core/toast/toast-store';
import { useReportResult } from '@/core/toast/use-report-result';
import { buildFileName } from '@/features/backup/domain/file-name';
import { usePickBackup } from '@/features/backup/presentation/use-pick-backup';
import { createEmptyHistory } from '@/features/challenges/domain/walk-history';

import { useRecoveryStore } from '../recovery-store';

interface RecoveryOptionsProps {
  /** False for the intact data of a newer version. */
  readonly isRepairable: boolean;
}

export function RecoveryOptions({
  isRepairable,
}: RecoveryOptionsProps): ReactNode {
  const { t } = useTranslation();
  const shareFile = useShare();
  const showToast = useToastStore((state) => state.showToast);
  const pickBackup = usePickBackup();
  const reportResult = useReportResult();
  const { preparePlan, replaceHistory, readRawValues } = useRecoveryStore(
    (state) => state
  );
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);

  async function handleShare(): Promise<void> {
    const { values, isComplete } = await readRawValues();
    const file = {
      name: buildFileName('unreadable-data', 'json', Date.now()),
      mimeType: 'application/json',
      text: JSON.stringify(values, null, 2),
    };
    const isShared = await shareFile((files) => files.shareText(file));
    if (isShared && !isComplete) showToast('error', 'recovery.copyIncomplete');
  }

  async function handleRestore(): Promise<void> {
    const backup = await pickBackup();
    if (backup) reportResult(await preparePlan(backup));
  }

  return (
    <ListSection title={t('recovery.otherOptions')}>
      <ListRow
        icon={ShareIcon}
        label={t('recovery.shareData')}
        onPress={handleShare}
      />
      {isRepairable && (
        <>
          <ListRow
            icon={RestoreIcon}
            label={t('backup.restore')}
            onPress={handleRestore}
          />
          <ListRow
            icon={RepairIcon}
            label={t('recovery.keepReadable')}
            onPress={async () => reportResult(await preparePlan(null))}
          />
        </>
      )}
      <ListRow
        icon={TrashIcon}
        label={t('recovery.erase')}
        isDestructive
        accessory={null}
        onPress={() => setIsConfirmingErase(true)}
      />
      {isConfirmingErase && (
        <ConfirmDialog
          title={t('recovery.eraseTitle')}
          message={t('recovery.eraseMessage')}
          confirmLabel={t('settings.eraseConfirm')}
          isDestructive
          onConfirm={async () =>
            reportResult(await replaceHistory(createEmptyHistory()))
          }
          onDismiss={() => setIsConfirmingErase(false)}
        />
      )}
    </ListSection>
  );
}
