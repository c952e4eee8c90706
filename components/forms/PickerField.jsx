import { Keyboard, StyleSheet } from 'react-native';
import { color, space } from '@/constants/theme';
import { Icon } from '../Icon';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { fieldBox, Labelled } from './Field';

/** Looks like a field, and opens a picker. */
export function PickerField({
  label,
  shown,
  placeholder,
  icon = 'chevron-down',
  problem,
  onPress,
}) {
  function open() {
    // It would cover the picker.
    Keyboard.dismiss();
    onPress();
  }
  return (
    <Labelled label={label} problem={problem}>
      <Tap
        label={`${label}: ${shown || placeholder}`}
        onPress={open}
        style={[fieldBox, styles.picker]}
      >
        <Text kind={shown ? 'body' : 'quiet'} fills>
          {shown || placeholder}
        </Text>
        <Icon name={icon} color={color.link} />
      </Tap>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
