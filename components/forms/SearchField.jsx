import { LIMITS } from '@transom/domain/limits';
import { StyleSheet, TextInput, View } from 'react-native';
import { color, space, TOUCH_SIZE } from '@/constants/theme';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { fieldLook } from './Field';

export function SearchField({ label, value, onChange, autoFocus }) {
  return (
    <View style={styles.box}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={color.muted}
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="search"
        maxLength={LIMITS.phrase}
        value={value}
        onChangeText={onChange}
        style={[styles.input, value === '' && styles.empty]}
      />
      <View style={styles.lens}>
        <Icon name="search" color={color.muted} />
      </View>
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color={color.muted}
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: {
    ...fieldLook,
    minHeight: TOUCH_SIZE,
    paddingVertical: space.sm,
    paddingHorizontal: TOUCH_SIZE - 2,
  },
  empty: { paddingRight: 0 },
  lens: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
