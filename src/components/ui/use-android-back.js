import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled`, Android's Back calls `onBack` and does not leave the screen. */
export function useAndroidBack(onBack, isEnabled = true) {
  const isActive = useIsFocused() && isEnabled && Platform.OS === 'android';
  // The newest listener has priority, so subscribing on each render would preempt an open overlay.
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
