import { ScrollView, StyleSheet, View } from 'react-native';
import { color, radius, space, TOUCH_SIZE } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { CornerBlob } from '../art/Blob';
import { Line } from '../Flow';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { headerShape } from './TitleBar';

/** The rest of a header, which scrolls away under the title bar. */
export function HeaderTabs({ tint, subtitle, fold, tabs: { names, chosen, onChoose } }) {
  const { twoColumns, narrow } = useLayout();
  return (
    <View style={[styles.skirt, { backgroundColor: color[tint] }]}>
      <View>
        <CornerBlob tint={tint} half="lower" fold={fold} />
        {subtitle ? (
          <Text kind={narrow ? 'small' : 'body'} color={color.white} style={styles.subtitle}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.grows}
      >
        <Line
          role="tablist"
          gap={twoColumns ? 'xl' : 'none'}
          spread={!twoColumns}
          style={[styles.grows, styles.tabs]}
        >
          {names.map((name) => (
            <Tap
              key={name}
              role="tab"
              aria-selected={name === chosen}
              onPress={() => onChoose(name)}
              style={[styles.tab, name === chosen && styles.chosen]}
            >
              <Text kind={narrow ? 'tinyLabel' : 'label'} color={color.white}>
                {name}
              </Text>
            </Tap>
          ))}
        </Line>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  skirt: { ...headerShape, paddingTop: radius.bar },
  subtitle: { paddingLeft: TOUCH_SIZE + space.sm, paddingRight: space.sm },
  grows: { flexGrow: 1 },
  tabs: { paddingHorizontal: space.lg },
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    paddingTop: space.md,
    paddingBottom: space.sm,
    borderBottomWidth: 4,
    borderBottomColor: 'transparent',
  },
  chosen: { borderBottomColor: color.button },
});
