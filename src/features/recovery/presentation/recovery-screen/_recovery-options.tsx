import RestoreIcon from 'lucide-static/icons/download.svg';
import DamagedIcon from 'lucide-static/icons/file-warning.svg';
import SnapshotIcon from 'lucide-static/icons/history.svg';
import TrashIcon from 'lucide-static/icons/trash-2.svg';
import RepairIcon from 'lucide-static/icons/wrench.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/core/components/list-row';
import { ListSection } from '@/core/components/list-section';
import { formatDateTime } from '@/core/format/dates';
import { useLanguage } from '@/core/i18n/use-language';
import { ConfirmDialog } from '@/core/overlays/confirm-dialog';
import { useToastStore } from '@/core/toast/toast-store';
import { useReportResult } from '@/core/toast/use-report-result';
import { ProgressDialog } from '@/features/backup/presentation/progress-dialog';
import {
  type PickedBackup,
  usePickBackup,
} from '@/features/backup/presentation/use-pick-backup';
import { useProgressTask } from '@/features/backup/presentation/use-progress-task';
import { useShareDamagedText } from '@/features/backup/presentation/use-share-damaged-text';
import type { UnreadableData } from '@/features/challenges/domain/challenge-repository';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';

import { createIncompleteError } from '../../domain/error-codes';
import { planRecovery, type RecoveryPlan } from '../../domain/recovery-plan';
import { RecoveryPlanDialog } from './_recovery-plan-dialog';

interface RecoveryOptionsProps {
  readonly data: UnreadableData;
}

export function RecoveryOptions({ data }: RecoveryOptionsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const shareDamagedText = useShareDamagedText();
  const showToast = useToastStore((state) => state.showToast);
  const task = useProgressTask();
  const pickBackup = usePickBackup(task);
  const reportResult = useReportResult();
  const eraseHistory = useChallengeStore((state) => state.eraseHistory);
  const createContext = useChallengeStore(
    (state) => state.createCommandContext
  );
  const [plan, setPlan] = useState<RecoveryPlan | null>(null);
  const [pickedBackup, setPickedBackup] = useState<PickedBackup | null>(null);
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);
  const { cause, snapshot, storedText } = data;

  function showPlan(picked: PickedBackup | null): void {
    setPickedBackup(picked);
    setPlan(planRecovery(data, picked?.backup ?? null, createContext()));
  }

  async function handleRestore(): Promise<void> {
    const picked = await pickBackup();
    if (picked) showPlan(picked);
  }

  async function handleShare(): Promise<void> {
    const isShared = await shareDamagedText(storedText);
    if (isShared && cause === 'readRejected')
      showToast('error', 'recovery.copyIncomplete');
  }

  async function handleErase(): Promise<void> {
    reportResult(
      (await eraseHistory()).mapErr((error) =>
        error.code === 'photo_erase_failed'
          ? error
          : createIncompleteError(error)
      )
    );
  }

  return (
    <ListSection title={t('recovery.otherOptions')}>
      {cause !== 'tooNew' && (
        <>
          <ListRow
            icon={snapshot ? SnapshotIcon : RepairIcon}
            label={t(
              snapshot ? 'recovery.useSnapshot' : 'recovery.keepReadable'
            )}
            hint={
              snapshot ? formatDateTime(snapshot.savedAt, language) : undefined
            }
            onPress={() => showPlan(null)}
          />
          <ListRow
            icon={RestoreIcon}
            label={t('backup.restore')}
            onPress={handleRestore}
          />
        </>
      )}
      <ListRow
        icon={DamagedIcon}
        label={t('backup.shareDamagedData')}
        onPress={handleShare}
      />
      <ListRow
        icon={TrashIcon}
        label={t('recovery.erase')}
        isDestructive
        accessory={null}
        onPress={() => setIsConfirmingErase(true)}
      />
      <ProgressDialog title={t('backup.checking')} task={task} />
      {plan && (
        <RecoveryPlanDialog
          plan={plan}
          pickedBackup={pickedBackup}
          onDismiss={() => setPlan(null)}
        />
      )}
      {isConfirmingErase && (
        <ConfirmDialog
          title={t('recovery.eraseTitle')}
          message={t('recovery.eraseMessage')}
          confirmLabel={t('recovery.eraseConfirm')}
          isDestructive
          onConfirm={handleErase}
          onDismiss={() => setIsConfirmingErase(false)}
        />
      )}
    </ListSection>
  );
}
