/** Recovery replaces the app while its records are unreadable: Try again, then the other options. */
import AlertIcon from 'lucide-static/icons/triangle-alert.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenBody } from '@/core/components/screen';
import { StatusMessage } from '@/core/components/status-message';
import { useToastStore } from '@/core/toast/toast-store';
import type { UnreadableData } from '@/features/challenges/domain/challenge-repository';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';
import { useSettingsStore } from '@/features/stored-settings/presentation/settings-store';

import { RecoveryOptions } from './_recovery-options';

interface RecoveryScreenProps {
  readonly data: UnreadableData;
}

export function RecoveryScreen({ data }: RecoveryScreenProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToastStore((state) => state.showToast);
  const dismissToast = useToastStore((state) => state.dismissToast);
  const loadHistory = useChallengeStore((state) => state.loadHistory);
  const loadSettings = useSettingsStore((state) => state.loadSettings);
  const isTooNew = data.cause === 'tooNew';

  async function handleRetry(): Promise<void> {
    await loadSettings();
    const { status } = await loadHistory();
    if (status === 'ready') dismissToast();
    else
      showToast(
        'error',
        isTooNew ? 'errors.data_too_new' : 'errors.data_unreadable'
      );
  }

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
            onPress: handleRetry,
          }}
        />
        <RecoveryOptions data={data} />
      </ScreenBody>
    </Screen>
  );
}
