import { ok } from 'neverthrow';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '@/core/format/dates';
import { useLanguage } from '@/core/i18n/use-language';
import { ConfirmDialog } from '@/core/overlays/confirm-dialog';
import { useRequiredContext } from '@/core/state/use-required-context';
import { useToastStore } from '@/core/toast/toast-store';
import { PhotoServiceContext } from '@/features/attachments/presentation/photo-service-context';
import { ChallengeStoreContext } from '@/features/challenges/presentation/challenge-store';

import {
  restoreBackup,
  type RestoreChoices,
  type RestorePlan,
} from '../../domain/restore-backup';
import {
  commitWithPhotos,
  planPhotoRestore,
} from '../../domain/restore-photos';
import { ProgressDialog } from '../progress-dialog';
import type { PickedBackup } from '../use-pick-backup';
import { useProgressTask } from '../use-progress-task';
import { useReportTaskResult } from '../use-report-task-result';
import { WalkCounts } from '../walk-counts';
import { ConflictSheet } from './_conflict-sheet';

export interface RestorePreview extends PickedBackup {
  readonly plan: RestorePlan;
  /** The photo files that the default choices write. */
  readonly photoCount: number;
}

interface RestoreOverlayProps {
  readonly preview: RestorePreview;
  readonly onClose: () => void;
}

export function RestoreOverlay({
  preview: { backup, photoReaders, storedIds, plan, photoCount },
  onClose,
}: RestoreOverlayProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const photos = useRequiredContext(PhotoServiceContext);
  const challengeStore = useRequiredContext(ChallengeStoreContext);
  const task = useProgressTask();
  const reportResult = useReportTaskResult();
  const showToast = useToastStore((state) => state.showToast);
  const hasConflicts = plan.conflicts.length > 0;

  async function handleRestore(choices?: RestoreChoices): Promise<void> {
    const { history, executeCommand } = challengeStore.getState();
    const { writes, missingCount } = planPhotoRestore(
      restoreBackup(history, backup, choices),
      photoReaders,
      storedIds
    );
    const result = await task.runTask((reportProgress) =>
      commitWithPhotos({
        writes,
        photos,
        reportProgress,
        commitHistory: () =>
          executeCommand((current) =>
            ok(restoreBackup(current, backup, choices))
          ),
      })
    );
    if (reportResult(result).isErr()) return;

    onClose();
    if (missingCount > 0) showToast('info', 'backup.restoredWithMissingPhotos');
    else showToast('success', 'backup.restored');
  }

  return (
    <>
      {hasConflicts && (
        <ConflictSheet
          plan={plan}
          onRestore={handleRestore}
          onClose={onClose}
        />
      )}
      {!hasConflicts && !task.progress && (
        <ConfirmDialog
          title={t('backup.confirmTitle')}
          message={t('backup.confirmMessage', {
            date: formatDate(backup.exportedAt, language),
          })}
          details={
            <WalkCounts walks={plan.additions} photoCount={photoCount} />
          }
          confirmLabel={t('backup.confirm')}
          onConfirm={handleRestore}
          onDismiss={onClose}
        />
      )}
      <ProgressDialog title={t('backup.restoring')} task={task} />
    </>
  );
}
