import type { AppResult } from '@/core/errors/app-error';
import { useToastStore } from '@/core/toast/toast-store';
import { useReportResult } from '@/core/toast/use-report-result';

/** Like `useReportResult`, but a cancellation is shown as information. */
export function useReportTaskResult(): <T>(
  result: AppResult<T>
) => AppResult<T> {
  const reportResult = useReportResult();
  const showToast = useToastStore((state) => state.showToast);

  return (result) => {
    if (result.isOk() || result.error.code !== 'backup_cancelled')
      return reportResult(result);
    showToast('info', 'errors.backup_cancelled');
    return result;
  };
}
