import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/core/overlays/confirm-dialog';
import { useRequiredContext } from '@/core/state/use-required-context';
import { PhotoServiceContext } from '@/features/attachments/presentation/photo-service-context';
import {
  commitWithPhotos,
  planPhotoRestore,
} from '@/features/backup/domain/restore-photos';
import { ProgressDialog } from '@/features/backup/presentation/progress-dialog';
import type { PickedBackup } from '@/features/backup/presentation/use-pick-backup';
import { useProgressTask } from '@/features/backup/presentation/use-progress-task';
import { useReportTaskResult } from '@/features/backup/presentation/use-report-task-result';
import { WalkCounts } from '@/features/backup/presentation/walk-counts';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';

import { createIncompleteError } from '../../domain/error-codes';
import type { RecoveryPlan } from '../../domain/recovery-plan';

interface RecoveryPlanDialogProps {
  readonly plan: RecoveryPlan;
  /** The backup that `plan` includes, which supplies missing photo files. */
  readonly pickedBackup: PickedBackup | null;
  readonly onDismiss: () => void;
}

export function RecoveryPlanDialog({
  plan,
  pickedBackup,
  onDismiss,
}: RecoveryPlanDialogProps): ReactNode {
  const { t } = useTranslation();
  const photos = useRequiredContext(PhotoServiceContext);
  const task = useProgressTask();
  const reportResult = useReportTaskResult();
  const replaceUnreadableData = useChallengeStore(
    (state) => state.replaceUnreadableData
  );
  const { history, estimatedLegCount, isComplete } = plan;
  const caveats = [
    ...(estimatedLegCount > 0
      ? [t('recovery.estimatedLegs', { count: estimatedLegCount })]
      : []),
    ...(isComplete ? [] : [t('recovery.mayBeIncomplete')]),
  ];

  async function handleConfirm(): Promise<void> {
    const writes = pickedBackup
      ? planPhotoRestore(
          history,
          pickedBackup.photoReaders,
          pickedBackup.storedIds
        ).writes
      : new Map();
    const result = await task.runTask((reportProgress) =>
      commitWithPhotos({
        writes,
        photos,
        reportProgress,
        commitHistory: async () =>
          (await replaceUnreadableData(history)).mapErr(createIncompleteError),
      })
    );
    reportResult(result);
  }

  if (task.progress)
    return <ProgressDialog title={t('backup.restoring')} task={task} />;
  return (
    <ConfirmDialog
      title={t('recovery.confirmTitle')}
      message={
        caveats.length > 0 ? caveats.join('\n') : t('recovery.nothingLost')
      }
      details={<WalkCounts walks={history.walks} />}
      confirmLabel={t('recovery.confirm')}
      onConfirm={handleConfirm}
      onDismiss={onDismiss}
    />
  );
}
