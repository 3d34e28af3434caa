import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/core/components/app-text';
import { ConfirmDialog } from '@/core/overlays/confirm-dialog';
import { useReportResult } from '@/core/toast/use-report-result';
import { WalkCounts } from '@/features/backup/presentation/walk-counts';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';

import { createIncompleteError } from '../../domain/error-codes';
import type { RecoveryPlan } from '../../domain/recovery-plan';

interface RecoveryPlanDialogProps {
  readonly plan: RecoveryPlan;
  readonly onDismiss: () => void;
}

export function RecoveryPlanDialog({
  plan,
  onDismiss,
}: RecoveryPlanDialogProps): ReactNode {
  const { t } = useTranslation();
  const reportResult = useReportResult();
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
    const result = await replaceUnreadableData(history);
    reportResult(result.mapErr(createIncompleteError));
  }

  return (
    <ConfirmDialog
      title={t('recovery.confirmTitle')}
      details={
        <>
          <WalkCounts walks={history.walks} />
          <AppText variant="subhead">
            {caveats.length > 0
              ? caveats.join('\n')
              : t('recovery.nothingLost')}
          </AppText>
        </>
      }
      confirmLabel={t('recovery.confirm')}
      onConfirm={handleConfirm}
      onDismiss={onDismiss}
    />
  );
}
