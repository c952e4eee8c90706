import { Platform } from 'react-native';

const DOUBLE_TAP_MS = 350;
const SAME_SPOT = 20;

let last = {};

function isSecondTap({ detail, timestamp, pageX, pageY }) {
  // A browser counts clicks by itself.
  if (Platform.OS === 'web') return detail === 2;
  const isNear = Math.hypot(pageX - last.pageX, pageY - last.pageY) < SAME_SPOT;
  if (isNear && timestamp - last.timestamp < DOUBLE_TAP_MS) return true;
  last = { timestamp, pageX, pageY };
  return false;
}

/** Drops the second half of a double tap, which would land on whatever the first half brought up. */
export const singleTap = (onPress) => (event) => isSecondTap(event?.nativeEvent ?? {}) || onPress();
