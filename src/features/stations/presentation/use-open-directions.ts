import { Platform } from 'react-native';

import { openUrl } from '@/core/device/open-url';
import { useReportResult } from '@/core/toast/use-report-result';
import type { Station } from '@/features/rail/domain/station';

import { buildDirectionsUrl } from '../domain/maps-urls';

export function useOpenDirections(): (station: Station) => Promise<void> {
  const reportResult = useReportResult();

  return async (station) => {
    const url = buildDirectionsUrl(station, Platform);
    reportResult(await openUrl(url, 'maps_unavailable'));
  };
}
