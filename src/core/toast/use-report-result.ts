import type { AppResult } from '../errors/app-error';
import { useRequiredContext } from '../state/use-required-context';
import { ToastStoreContext } from './toast-store';

/** The returned function shows an error, and hides an earlier one on success. */
export function useReportResult(): <T>(result: AppResult<T>) => AppResult<T> {
  const toastStore = useRequiredContext(ToastStoreContext);

  return (result) => {
    const { toast, showError, dismissToast } = toastStore.getState();
    if (result.isErr()) showError(result.error);
    else if (toast?.tone === 'error') dismissToast();
    return result;
  };
}
