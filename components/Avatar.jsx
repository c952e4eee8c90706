import { StyleSheet, View } from 'react-native';
import { color, radius, tone as tones } from '@/constants/theme';
import { initials } from '@/utils/words';
import { Icon } from './Icon';
import { Text } from './Text';

export function Avatar({ name, large }) {
  return (
    <View aria-hidden style={[styles.circle, large && styles.large]}>
      <Text kind={large ? 'cardTitle' : 'strong'} color={color.link} allowFontScaling={false}>
        {initials(name)}
      </Text>
    </View>
  );
}

export function IconCircle({ icon, tone = 'purple' }) {
  return (
    <View style={[styles.circle, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 38,
    height: 38,
    borderRadius: radius.round,
    backgroundColor: color.avatar,
  },
  large: { width: 48, height: 48 },
});
