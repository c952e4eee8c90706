import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's back button run `onBack`, while there is one, and leave the screen open. */
export function useBackButton(onBack) {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack) return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);
}
