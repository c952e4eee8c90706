import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { color, radius, shadow, space } from '@/constants/theme';
import { useViewer } from '@/contexts/ViewerContext';
import { useLayout } from '@/hooks/useLayout';
import { useSheet } from '@/hooks/useSheet';
import { Line } from '../Flow';
import { Icon } from '../Icon';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { overviewTitle, ProgramSheet } from './ProgramOverview';

function Shortcut({ icon, title, onPress }) {
  const { narrow, twoColumns } = useLayout();
  return (
    <Tap onPress={onPress} style={[styles.shortcut, !twoColumns && styles.grows]}>
      {!narrow && <Icon name={icon} size={18} color={color.link} />}
      <Text kind="label" color={color.link}>
        {title}
      </Text>
    </Tap>
  );
}

export function WalkthroughsShortcut() {
  const navigation = useNavigation();
  if (!useViewer().isPrincipal) return null;
  return (
    <Shortcut
      icon="walk"
      title="My walkthroughs"
      onPress={() => navigation.navigate('MyWalkthroughs')}
    />
  );
}

/** On a phone the programs open in a sheet, so the rooms stay on the first screen. */
export function Shortcuts(overview) {
  const [sheet, open] = useSheet();
  return (
    <Line wraps>
      <Shortcut
        icon="stats-chart"
        title={overviewTitle(overview)}
        onPress={() => open(<ProgramSheet {...overview} />)}
      />
      <WalkthroughsShortcut />
      {sheet}
    </Line>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    ...shadow.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.bar,
    backgroundColor: color.card,
  },
  grows: { flexGrow: 1 },
});
