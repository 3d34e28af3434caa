import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { useEffect, useId } from 'react';

import { logError } from '@/core/errors/log-error';
import { useSettingsStore } from '@/features/stored-settings/presentation/settings-store';

/** Keeps the screen on while it is visible and `isWalking`, if Settings allows. */
export function useWalkKeepAwake(isWalking: boolean): void {
  const tag = useId();
  const isAllowed = useSettingsStore((state) => state.settings.keepAwake);
  const isEnabled = useIsFocused() && isAllowed && isWalking;

  useEffect(() => {
    if (!isEnabled) return;
    activateKeepAwakeAsync(tag).catch(logError);
    return () => void deactivateKeepAwake(tag).catch(logError);
  }, [isEnabled, tag]);
}
