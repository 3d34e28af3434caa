import { router } from 'expo-router';
import AbandonIcon from 'lucide-static/icons/flag-off.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenBody } from '@/core/components/screen';
import { ScreenHeader } from '@/core/components/screen-header';
import { StatusMessage } from '@/core/components/status-message';

interface AbandonedViewProps {
  readonly challengeId: string;
}

export function AbandonedView({ challengeId }: AbandonedViewProps): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <ScreenHeader />
      <ScreenBody>
        <StatusMessage
          icon={AbandonIcon}
          title={t('activeWalk.abandonedTitle')}
          message={t('activeWalk.abandonedMessage')}
          action={{
            label: t('activeWalk.viewLegs'),
            onPress: () => router.replace(`/challenges/${challengeId}`),
          }}
        />
      </ScreenBody>
    </>
  );
}
