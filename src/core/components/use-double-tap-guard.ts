import { useEffect, useState } from 'react';

const DOUBLE_TAP_WINDOW_MS = 400;

/**
 * Returns true just after a control appears or its `label` changes, so that the
 * second tap of a double tap cannot trigger the control that replaced the first.
 */
export function useDoubleTapGuard(label: string): boolean {
  const [enabledLabel, setEnabledLabel] = useState<string | null>(null);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setEnabledLabel(label),
      DOUBLE_TAP_WINDOW_MS
    );
    return () => clearTimeout(timeoutId);
  }, [label]);

  return enabledLabel !== label;
}
