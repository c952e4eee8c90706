import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's back button run `onBack`, on a screen where it would otherwise leave the app. */
export function useBackButton(onBack) {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);
}
