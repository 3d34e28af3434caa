import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/core/components/app-text';
import { CountList } from '@/core/components/count-list';
import { ConfirmDialog } from '@/core/overlays/confirm-dialog';
import { useReportResult } from '@/core/toast/use-report-result';

import { useRecoveryStore } from '../recovery-store';

export function RecoveryPlanDialog(): ReactNode {
  const { t } = useTranslation();
  const reportResult = useReportResult();
  const { plan, discardPlan, replaceHistory } = useRecoveryStore(
    (state) => state
  );
  if (!plan) return null;

  function describeLoss(lostLegCount: number | null): string {
    if (lostLegCount === null) return t('recovery.unknownLost');
    return lostLegCount === 0
      ? t('recovery.nothingLost')
      : t('recovery.legsLost', { count: lostLegCount });
  }

  const counts = [
    { label: t('recovery.readableLegs'), count: plan.readableLegCount },
  ];
  if (plan.backupLegCount > 0)
    counts.push({
      label: t('recovery.backupLegs'),
      count: plan.backupLegCount,
    });

  return (
    <ConfirmDialog
      title={t('recovery.confirmTitle')}
      details={
        <>
          <CountList items={counts} />
          <AppText variant="subhead">{describeLoss(plan.lostLegCount)}</AppText>
          {plan.areNotesLost && (
            <AppText variant="subhead">{t('recovery.notesLost')}</AppText>
          )}
        </>
      }
      confirmLabel={t('recovery.confirm')}
      isDestructive={plan.lostLegCount !== 0}
      onConfirm={async () => reportResult(await replaceHistory(plan.history))}
      onDismiss={discardPlan}
    />
  );
}
