import { MS_PER_SECOND } from '@/core/time/timestamp';
import { useClockValue } from '@/core/time/use-clock-value';

/** Returns the current time, rounded up to a second, for validating a form as it changes. */
export function useNow(): number {
  return useClockValue(
    (now) => Math.ceil(now / MS_PER_SECOND) * MS_PER_SECOND,
    Infinity
  );
}
