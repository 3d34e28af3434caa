import type { ErrorBoundaryProps } from 'expo-router';
import AlertIcon from 'lucide-static/icons/triangle-alert.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenBody } from '@/core/components/screen';
import { StatusMessage } from '@/core/components/status-message';

/** Replaces the app after a render error. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenBody>
        <StatusMessage
          icon={AlertIcon}
          isError
          title={t('recovery.crashTitle')}
          message={t('recovery.crashMessage')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      </ScreenBody>
    </Screen>
  );
}
