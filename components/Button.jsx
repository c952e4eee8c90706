import { ActivityIndicator, StyleSheet } from 'react-native';
import { color, radius, space, tone, TOUCH_SIZE } from '@/constants/theme';
import { useOnline } from '@/hooks/useOnline';
import { toast } from '@/utils/toast';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const INK = {
  primary: color.ink,
  outline: color.link,
  danger: tone.red.text,
  offline: color.muted,
};
const NEEDS_CONNECTION = 'You’re offline. This needs a connection.';

/** Offline, a button that `needsConnection` looks disabled and a tap says why. */
function usePress({ onPress, needsConnection, busy }) {
  const offline = !useOnline() && Boolean(needsConnection);
  return {
    offline,
    press: {
      onPress: () => (offline ? toast.problem(NEEDS_CONNECTION) : busy || onPress()),
      accessibilityHint: offline ? NEEDS_CONNECTION : undefined,
      'aria-busy': busy,
    },
  };
}

/** `grows` takes up spare width, by that share if it is a number. */
export function Button({ title, icon, kind = 'primary', grows, label, ...action }) {
  const { offline, press } = usePress(action);
  const look = offline ? 'offline' : kind;
  return (
    <Tap
      {...press}
      label={label}
      style={[styles.button, styles[look], grows && { flexGrow: Number(grows) }]}
    >
      {action.busy ? (
        <ActivityIndicator aria-hidden color={INK[look]} />
      ) : (
        icon && <Icon name={icon} color={INK[look]} />
      )}
      <Text kind="strong" color={INK[look]} centered>
        {title}
      </Text>
    </Tap>
  );
}

/** `snug` keeps the full target but takes only its text's height, for a card's title line. */
export function TextButton({ title, icon, kind = 'outline', snug, ...action }) {
  const { offline, press } = usePress(action);
  const ink = INK[offline ? 'offline' : kind];
  return (
    <Tap {...press} style={[styles.textButton, snug && styles.snug]}>
      <Text kind="label" color={ink}>
        {title}
      </Text>
      {icon && <Icon name={icon} size={16} color={ink} />}
    </Tap>
  );
}

export function IconButton({ icon, label, color: ink = color.link, style, ...action }) {
  const { offline, press } = usePress(action);
  return (
    <Tap {...press} label={label} style={[styles.iconButton, offline && styles.dimmed, style]}>
      <Icon name={icon} size={24} color={ink} />
    </Tap>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  button: {
    ...centered,
    flexDirection: 'row',
    flexShrink: 1,
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.row,
    borderWidth: 1,
  },
  primary: { backgroundColor: color.button, borderColor: color.button },
  outline: { backgroundColor: color.card, borderColor: color.purple },
  danger: { backgroundColor: color.card, borderColor: tone.red.fill },
  offline: { backgroundColor: color.row, borderColor: color.outline, borderStyle: 'dashed' },
  textButton: { ...centered, flexDirection: 'row', flexShrink: 1, gap: space.xs },
  snug: { marginVertical: -10 },
  iconButton: { ...centered, width: TOUCH_SIZE, borderRadius: radius.round },
  dimmed: { opacity: 0.5 },
});
