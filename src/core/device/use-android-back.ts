import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** @param onBack - returns whether it consumed the press. */
export function useAndroidBack(onBack: () => boolean): void {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBack()
    );
    return () => subscription.remove();
  }, []);
}
