import AlertIcon from 'lucide-static/icons/triangle-alert.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenBody } from '@/core/components/screen';
import { StatusMessage } from '@/core/components/status-message';
import type { AppError } from '@/core/errors/app-error';
import { useReportResult } from '@/core/toast/use-report-result';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';

import { RecoveryOptions } from './_recovery-options';
import { RecoveryPlanDialog } from './_recovery-plan-dialog';

interface RecoveryScreenProps {
  readonly error: AppError;
}

export function RecoveryScreen({ error }: RecoveryScreenProps): ReactNode {
  const { t } = useTranslation();
  const reportResult = useReportResult();
  const loadHistory = useChallengeStore((state) => state.loadHistory);
  const isTooNew = error.code === 'data_too_new';

  return (
    <Screen>
      <ScreenBody>
        <StatusMessage
          icon={AlertIcon}
          isError
          title={t(isTooNew ? 'recovery.tooNewTitle' : 'recovery.title')}
          message={t(isTooNew ? 'recovery.tooNewMessage' : 'recovery.message')}
          action={{
            label: t('common.retry'),
            onPress: async () => reportResult(await loadHistory()),
          }}
        />
        <RecoveryOptions isRepairable={!isTooNew} />
      </ScreenBody>
      <RecoveryPlanDialog />
    </Screen>
  );
}
