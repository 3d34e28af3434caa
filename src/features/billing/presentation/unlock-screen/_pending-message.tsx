import DeadlineIcon from 'lucide-static/icons/calendar-clock.svg';
import PendingIcon from 'lucide-static/icons/hourglass.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Notice } from '@/core/components/notice';
import { StatusMessage } from '@/core/components/status-message';

/** Play refunds a payment that the app does not acknowledge within three days. */
export function PendingMessage(): ReactNode {
  const { t } = useTranslation();

  return (
    <View>
      <StatusMessage
        icon={PendingIcon}
        title={t('entitlement.pending.title')}
        message={t('entitlement.pending.hint')}
      />
      {Platform.OS === 'android' && (
        <Notice
          icon={DeadlineIcon}
          message={t('entitlement.pending.playDeadline')}
        />
      )}
    </View>
  );
}
