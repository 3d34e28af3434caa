import type { BillingPeriod } from '../domain/billing';

const UNITS_BY_DESIGNATOR: Readonly<Record<string, BillingPeriod['unit']>> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

/** Returns `null` unless `isoDuration` has exactly one date unit, as in `P3M`. */
export function parseBillingPeriod(isoDuration: string): BillingPeriod | null {
  const [, count, designator = ''] =
    /^P([1-9]\d*)([A-Z])$/.exec(isoDuration) ?? [];
  const unit = UNITS_BY_DESIGNATOR[designator];
  return unit ? { unit, count: Number(count) } : null;
}
