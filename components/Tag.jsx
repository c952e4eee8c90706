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

/** "3 rose", which opens those children. With none, it is plain and opens nothing. */
export function Headcount({ count, words, tone, onPress }) {
  return <Tag text={`${count} ${words}`} {...(count ? { tone, onPress } : { tone: 'plain' })} />;
}

export function FidelityTag({ level }) {
  return <Tag tone={FOI_TONE[level] ?? 'plain'} text={foiLabel(level)} />;
}

/** `on` a ground of its own color, a badge trades its two colors. */
export function ProgramBadge({ program, on }) {
  const own = PROGRAM_COLORS[program];
  const { fill, text } = own.fill === on ? { fill: own.text, text: own.fill } : own;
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
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.row,
  },
  badge: { borderWidth: 1, borderColor: color.white },
  target: { justifyContent: 'center' },
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 5 },
});
