import SignpostIcon from 'lucide-static/icons/signpost.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateHome } from '../navigation/navigate';
import { Screen, ScreenBody } from './screen';
import { ScreenHeader } from './screen-header';
import { StatusMessage } from './status-message';

/** Shown for an unknown route, line or challenge, with the way back to Home. */
export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody>
        <StatusMessage
          icon={SignpostIcon}
          title={t('common.notFoundTitle')}
          message={t('common.notFoundMessage')}
          action={{ label: t('common.goHome'), onPress: navigateHome }}
        />
      </ScreenBody>
    </Screen>
  );
}
