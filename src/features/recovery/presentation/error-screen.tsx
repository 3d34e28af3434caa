import type { ErrorBoundaryProps } from 'expo-router';
import AlertIcon from 'lucide-static/icons/triangle-alert.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenBody } from '@/core/components/screen';
import { ScreenHeader } from '@/core/components/screen-header';
import { StatusMessage } from '@/core/components/status-message';

interface ErrorScreenProps extends ErrorBoundaryProps {
  readonly header?: ReactNode;
}

/** Replaces the app after a render error. */
export function ErrorScreen({ retry, header }: ErrorScreenProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      {header}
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

/** Replaces one route after a render error, and keeps navigation available. */
export function RouteErrorScreen(props: ErrorBoundaryProps): ReactNode {
  return <ErrorScreen {...props} header={<ScreenHeader />} />;
}
