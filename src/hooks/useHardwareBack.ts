import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles the Android back button for a step that is outside the navigator. */
export function useHardwareBack(onBack: () => void, isEnabled = true): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack, isEnabled]);
}
