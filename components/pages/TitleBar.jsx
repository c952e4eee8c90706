import { useNavigation } from '@react-navigation/native';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, radius, space } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { CornerBlob } from '../art/Blob';
import { IconButton } from '../Button';
import { Line, Stack } from '../Flow';
import { Text } from '../Text';

/** The bar's margin under its title. An open header tucks it away, so the subtitle can sit close. */
export const LIP = space.md;

export const headerShape = {
  borderBottomLeftRadius: radius.bar,
  borderBottomRightRadius: radius.bar,
  overflow: 'hidden',
};

function titleKind({ length }, mostInLargeType) {
  if (length <= mostInLargeType) return 'title';
  if (length > 45) return 'strong';
  return length > 22 ? 'cardTitle' : 'heading';
}

function Title({ title, badge, fold }) {
  const { narrow, twoColumns } = useLayout();
  const kind = titleKind(title, fold ? (twoColumns && 20) || (narrow ? 7 : 10) : 0);
  const shrinks = kind === 'title' && { transform: [{ scale: fold.between(1, 0.8) }] };
  return (
    <Animated.View style={[styles.title, shrinks]}>
      <Text
        kind={kind}
        numberOfLines={3}
        color={color.white}
        heading={1}
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </Text>
      {badge}
    </Animated.View>
  );
}

/** The part of a header that stays in place. It has a `fold` where the rest scrolls away under it. */
export function TitleBar({ tint, closes, leading, subtitle, children, ...heading }) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const tucked = heading.fold && { transform: [{ translateY: heading.fold.between(-LIP, 0) }] };
  return (
    <Line style={[styles.bar, { paddingTop: Math.max(top + space.xs, space.lg) }]}>
      <Animated.View style={[styles.backdrop, { backgroundColor: color[tint] }, tucked]}>
        <CornerBlob tint={tint} half="upper" fold={heading.fold} />
      </Animated.View>
      <IconButton
        icon={closes ? 'close' : 'arrow-back'}
        label="Back"
        color={color.white}
        onPress={navigation.goBack}
        style={styles.back}
      />
      {leading}
      <Stack gap="none" fills>
        <Title {...heading} />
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

const styles = StyleSheet.create({
  bar: {
    paddingLeft: space.sm,
    paddingRight: space.md,
    paddingBottom: LIP,
    pointerEvents: 'box-none',
  },
  backdrop: { ...headerShape, position: 'absolute', inset: 0 },
  back: { marginRight: -space.sm },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.sm, transformOrigin: 'left' },
});
