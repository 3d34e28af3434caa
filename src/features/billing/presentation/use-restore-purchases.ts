import { useToastStore } from '@/core/toast/toast-store';
import { useReportResult } from '@/core/toast/use-report-result';

import { useBillingStore } from './billing-store';

/** The returned function restores purchases and shows the outcome. */
export function useRestorePurchases(): () => Promise<void> {
  const restorePurchases = useBillingStore((state) => state.restorePurchases);
  const showToast = useToastStore((state) => state.showToast);
  const reportResult = useReportResult();

  return async () => {
    const status = reportResult(await restorePurchases()).unwrapOr(null);
    if (status === 'restored') showToast('success', 'unlock.restored');
    if (status === 'nothingToRestore')
      showToast('info', 'unlock.nothingToRestore');
  };
}
