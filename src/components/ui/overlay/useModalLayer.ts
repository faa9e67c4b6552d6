import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

/** Dismisses the keyboard on mount, and takes over Android's back button while mounted. */
export function useModalLayer(onBackPress: () => void): void {
  const handleHardwareBackPress = useEffectEvent(() => {
    onBackPress();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleHardwareBackPress(),
    );
    return () => subscription.remove();
  }, []);
}
