import { foiLabel } from '@transom/domain/fidelity';
import { counted } from '@transom/domain/text';
import { StyleSheet, View } from 'react-native';
import { color, FOI_TONE, PROGRAM_COLORS, radius, space, tone as tones } from '@/constants/theme';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

export function Tag({ text, tone = 'purple', icon, onPress, label }) {
  const { tint, text: ink } = tones[tone];
  const tag = (
    <View style={[styles.tag, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={13} color={ink} />}
      <Text kind="smallLabel" color={ink}>
        {text}
      </Text>
    </View>
  );
  return onPress ? (
    <Tap onPress={onPress} label={label} style={styles.target}>
      {tag}
    </Tap>
  ) : (
    tag
  );
}

export function Tags({ children }) {
  return <View style={styles.tags}>{children}</View>;
}

/** "2 photos", or nothing where there are none. */
export function CountTag({ count, of, icon }) {
  return count ? <Tag tone="plain" icon={icon} text={counted(count, of)} /> : null;
}

export function FidelityTag({ level }) {
  return <Tag tone={FOI_TONE[level] ?? 'plain'} text={foiLabel(level)} />;
}

export function ProgramBadge({ program }) {
  const { fill, text } = PROGRAM_COLORS[program];
  return (
    <View style={[styles.tag, styles.badge, { backgroundColor: fill }]}>
      <Text kind="smallLabel" color={text}>
        {program}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: 9,
    paddingVertical: 2,
    borderRadius: radius.row,
  },
  badge: { borderWidth: 1, borderColor: color.white },
  target: { justifyContent: 'center' },
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
