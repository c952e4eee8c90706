import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, radius, space, TOUCH_SIZE } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { CornerBlob } from '../art/Blob';
import { IconButton } from '../Button';
import { Line, Stack } from '../Flow';
import { Tap } from '../Tap';
import { Text } from '../Text';

const SHADES = { plum: color.deepPlum, purple: color.link };

function titleKind({ length }) {
  if (length > 45) return 'strong';
  return length > 22 ? 'cardTitle' : 'heading';
}

/** The part of a header that stays in place. */
export function TitleBar({ tint, closes, leading, title, badge, subtitle, children }) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <Line
      style={[
        styles.rounded,
        styles.bar,
        { backgroundColor: color[tint], paddingTop: Math.max(top + space.xs, space.lg) },
      ]}
    >
      <CornerBlob fill={SHADES[tint]} />
      <IconButton
        icon={closes ? 'close' : 'arrow-back'}
        label="Back"
        color={color.white}
        onPress={navigation.goBack}
        style={styles.back}
      />
      {leading}
      <Stack gap="none" fills>
        <Line>
          <Text
            kind={titleKind(title)}
            numberOfLines={3}
            color={color.white}
            heading={1}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
          {badge}
        </Line>
        {subtitle ? (
          <Text kind="small" numberOfLines={2} color={color.white} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Line>
  );
}

/** The rest of a header, which scrolls away under the title bar. */
export function HeaderTabs({ tint, subtitle, tabs: { names, chosen, onChoose } }) {
  const { twoColumns, narrow } = useLayout();
  return (
    <View style={[styles.rounded, styles.skirt, { backgroundColor: color[tint] }]}>
      {subtitle ? (
        <Text color={color.white} style={[styles.subtitle, !twoColumns && styles.flush]}>
          {subtitle}
        </Text>
      ) : null}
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
  rounded: {
    borderBottomLeftRadius: radius.bar,
    borderBottomRightRadius: radius.bar,
    overflow: 'hidden',
  },
  bar: { zIndex: 1, paddingLeft: space.sm, paddingRight: space.md, paddingBottom: space.md },
  back: { marginRight: -space.sm },
  skirt: { paddingTop: radius.bar },
  subtitle: { paddingLeft: TOUCH_SIZE + space.sm, paddingRight: space.lg },
  flush: { paddingLeft: space.lg + space.xs },
  grows: { flexGrow: 1 },
  tabs: { paddingHorizontal: space.lg },
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    paddingTop: space.xs,
    borderBottomWidth: 4,
    borderBottomColor: 'transparent',
  },
  chosen: { borderBottomColor: color.button },
});
