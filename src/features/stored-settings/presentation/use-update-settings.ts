import { useReportResult } from '@/core/toast/use-report-result';

import type { Settings } from '../domain/settings';
import { useSettingsStore } from './settings-store';

/** The returned function shows a failed save and resolves to whether it saved. */
export function useUpdateSettings(): (
  changes: Partial<Settings>
) => Promise<boolean> {
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const reportResult = useReportResult();

  return async (changes) => reportResult(await updateSettings(changes)).isOk();
}
