import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TABS } from '@/constants/tabs';
import { color, radius, RAIL_WIDTH, space } from '@/constants/theme';
import { useUnreadCount } from '@/hooks/useNotifications';
import { Logo } from '../art/Fan';
import { Line, Stack } from '../Flow';
import { Icon } from '../Icon';
import { Tap } from '../Tap';
import { Text } from '../Text';

function useTabs({ chosen, onChoose }) {
  const unreadCount = useUnreadCount();
  return TABS.map(({ name, icon, showsUnread }) => {
    const isChosen = name === chosen;
    const unread = showsUnread ? unreadCount : 0;
    return {
      name,
      isChosen,
      unread,
      icon: (
        <Icon
          name={isChosen ? icon : `${icon}-outline`}
          size={22}
          color={isChosen ? color.link : color.white}
        />
      ),
      tap: {
        role: 'tab',
        'aria-selected': isChosen,
        label: unread ? `${name}, ${unread} unread` : name,
        onPress: () => onChoose(name),
      },
    };
  });
}

function UnreadBadge({ count, style }) {
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text kind="tinyLabel" allowFontScaling={false}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

export function TabBar(props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Line
      role="tablist"
      gap="none"
      style={[styles.bar, { paddingBottom: Math.max(bottom, space.md) }]}
    >
      {useTabs(props).map(({ name, isChosen, unread, icon, tap }) => (
        <Tap key={name} {...tap} style={styles.barTab}>
          <View style={[styles.pill, isChosen && styles.chosen]}>
            {icon}
            <UnreadBadge count={unread} style={styles.onIcon} />
          </View>
          <Text kind="tinyLabel" color={color.white} allowFontScaling={false}>
            {name}
          </Text>
        </Tap>
      ))}
    </Line>
  );
}

/** The tab bar of a large screen. */
export function SideRail(props) {
  const { top } = useSafeAreaInsets();
  return (
    <Stack gap="xl" style={[styles.rail, { paddingTop: top + space.xl }]}>
      <Line gap="md" style={styles.brand}>
        <Logo width={46} />
        <Text kind="heading" color={color.white}>
          Transom
        </Text>
      </Line>
      <Stack role="tablist" aria-orientation="vertical">
        {useTabs(props).map(({ name, isChosen, unread, icon, tap }) => (
          <Tap key={name} {...tap} style={[styles.railTab, isChosen && styles.chosen]}>
            {icon}
            <Text kind="label" color={isChosen ? color.link : color.white} fills>
              {name}
            </Text>
            <UnreadBadge count={unread} />
          </Tap>
        ))}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: space.sm,
    paddingHorizontal: space.xs,
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
    backgroundColor: color.purple,
  },
  barTab: { flex: 1, alignItems: 'center', gap: 2 },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 58,
    height: 32,
    borderRadius: space.lg,
  },
  chosen: { backgroundColor: color.white },
  badge: {
    alignItems: 'center',
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radius.round,
    backgroundColor: color.button,
  },
  onIcon: { position: 'absolute', top: -4, left: 34 },
  rail: { width: RAIL_WIDTH, paddingHorizontal: space.md, backgroundColor: color.purple },
  brand: { paddingHorizontal: space.sm },
  railTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.md,
    borderRadius: radius.row,
  },
});
