import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** For the only screen of a stack, where back would leave the app without a navigation event. */
export function useAndroidBackButton(onPress: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}
