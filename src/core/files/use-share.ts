import { toAppResult } from '../errors/to-app-result';
import { useRequiredContext } from '../state/use-required-context';
import { useReportResult } from '../toast/use-report-result';
import { type FileService, FileServiceContext } from './file-service';

type ShareAction = (files: FileService) => Promise<void>;

/** The returned function shows a failed share and resolves to whether it ran. */
export function useShare(): (action: ShareAction) => Promise<boolean> {
  const files = useRequiredContext(FileServiceContext);
  const reportResult = useReportResult();

  return async (action) => {
    const result = await toAppResult(
      action(files),
      'share_failed',
      'share action'
    );
    return reportResult(result).isOk();
  };
}
