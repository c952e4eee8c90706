import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

// A sheet shows toasts itself, so one that is just closing would take the message with it.
const AFTER_SHEET_MS = 100;

const showing = (type, visibilityTime, position) => (text1, onPress) => {
  AccessibilityInfo.announceForAccessibility(text1);
  setTimeout(() => Toast.show({ type, text1, onPress, visibilityTime, position }), AFTER_SHEET_MS);
};

export const toast = {
  done: showing('success', 3000),
  problem: showing('error', 5000),
  // It can be tapped, so it keeps away from the buttons at the bottom.
  news: showing('info', 8000, 'top'),
};
