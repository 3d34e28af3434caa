import { useClockValue } from '@/core/time/use-clock-value';
import type { Line } from '@/features/rail/domain/line';
import { useSettingsStore } from '@/features/stored-settings/presentation/settings-store';

import {
  type EntitlementStatus,
  getEntitlementStatus,
  isEntitled,
  isLineLocked,
} from '../domain/entitlement-cache';

export function useEntitlementStatus(): EntitlementStatus {
  const settings = useSettingsStore((state) => state.settings);
  return useClockValue((now) => getEntitlementStatus(settings, now), 0);
}

export function useIsPaymentPending(): boolean {
  return useSettingsStore(
    (state) => state.settings.paymentPendingSince !== null
  );
}

export function useIsEntitled(): boolean {
  const settings = useSettingsStore((state) => state.settings);
  return useClockValue((now) => isEntitled(settings, now), 0);
}

export function useIsLineLocked(line: Line): boolean {
  const settings = useSettingsStore((state) => state.settings);
  return useClockValue((now) => isLineLocked(line, settings, now), 0);
}
