import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { color, radius, shadow, space } from '@/constants/theme';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

function Message({ icon, accent, opens, toast: { text1, isVisible, hide, onPress } }) {
  function press() {
    hide();
    onPress();
  }
  return (
    <View role="alert" style={[styles.place, !opens && styles.inert]}>
      {isVisible && (
        <Tap onPress={opens && press} style={styles.toast}>
          <Icon name={icon} size={22} color={accent} />
          <Text kind="label" color={color.white}>
            {text1}
          </Text>
          {opens && <Icon name="chevron-forward" color={color.white} />}
        </Tap>
      )}
    </View>
  );
}

const KINDS = {
  success: (toast) => <Message icon="checkmark-circle" accent={color.leaf} toast={toast} />,
  error: (toast) => <Message icon="alert-circle" accent={color.button} toast={toast} />,
  info: (toast) => <Message opens icon="notifications" accent={color.sky} toast={toast} />,
};

// Clear of the tab bar and of a page's buttons.
const ABOVE_BARS = 84;

export function Toasts() {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={KINDS}
      position="bottom"
      // The library avoids the keyboard on iOS only.
      avoidKeyboard={false}
      topOffset={top + space.sm}
      bottomOffset={useKeyboardHeight() + bottom + ABOVE_BARS}
    />
  );
}

const styles = StyleSheet.create({
  place: { maxWidth: 480, marginHorizontal: space.lg },
  inert: { pointerEvents: 'none' },
  toast: {
    ...shadow.floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: color.ink,
  },
});
