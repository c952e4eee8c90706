import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Colors the status bar's text while its screen is the one in front. */
export function StatusInk({ style }) {
  return useIsFocused() ? <StatusBar style={style} /> : null;
}
