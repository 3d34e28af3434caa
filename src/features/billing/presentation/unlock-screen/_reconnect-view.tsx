import ConnectIcon from 'lucide-static/icons/wifi.svg';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/core/components/button';
import { ScreenBody, ScreenFooter } from '@/core/components/screen';
import { StatusMessage } from '@/core/components/status-message';
import { useReportResult } from '@/core/toast/use-report-result';

import { useBillingStore } from '../billing-store';
import { RestoreButton } from './_restore-button';

interface ReconnectViewProps {
  readonly status: 'expiring' | 'expired';
}

/** Replaces the offers for an owner whose cached entitlement needs a refresh. */
export function ReconnectView({ status }: ReconnectViewProps): ReactNode {
  const { t } = useTranslation();
  const refreshEntitlement = useBillingStore(
    (state) => state.refreshEntitlement
  );
  const reportResult = useReportResult();
  const [isRefreshing, setIsRefreshing] = useState(false);

  useEffect(() => void refreshEntitlement(), [refreshEntitlement]);

  async function retryRefresh(): Promise<void> {
    setIsRefreshing(true);
    reportResult(await refreshEntitlement());
    setIsRefreshing(false);
  }

  return (
    <>
      <ScreenBody hasFooter>
        <StatusMessage
          icon={ConnectIcon}
          title={t(`entitlement.${status}.title`)}
          message={t(`entitlement.${status}.message`)}
        />
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={t('entitlement.checkNow')}
          isBusy={isRefreshing}
          onPress={retryRefresh}
        />
        <RestoreButton />
      </ScreenFooter>
    </>
  );
}
