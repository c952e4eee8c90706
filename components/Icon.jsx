import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { color as palette } from '@/constants/theme';

/** The box holds the icon's place while its font loads. */
export function Icon({ name, size = 20, color = palette.ink }) {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={color} style={{ lineHeight: size }} />
    </View>
  );
}
