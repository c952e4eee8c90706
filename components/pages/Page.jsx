import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, radius, shadow, space } from '@/constants/theme';
import { useFold } from '@/hooks/useFold';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useLayout } from '@/hooks/useLayout';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { Line, Stack } from '../Flow';
import { HeaderTabs } from './HeaderTabs';
import { StatusInk } from './StatusInk';
import { LIP, TitleBar } from './TitleBar';

/**
 * A screen opened from a tab. `actions` are its main buttons: at the foot, or in the header of a
 * `wide` page on a large screen. A page that isn't `wide` keeps to a width that reads well.
 */
export function Page({
  tint = 'plum',
  subtitle,
  tabs,
  corner,
  actions,
  wide,
  jumps,
  children,
  ...bar
}) {
  const { hasRail, gutter } = useLayout();
  const { bottom } = useSafeAreaInsets();
  // A phone scrolls the line being typed to the scroller's very edge, so nothing may cover that.
  const typing = useKeyboardHeight() > 0;
  const fold = useFold();
  const inset = { marginHorizontal: hasRail ? gutter : 0 };
  const actionsAbove = wide && hasRail;
  const actionsBelow = !actionsAbove && actions;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, hasRail && !wide && styles.readable]}
    >
      <StatusInk style="light" />
      <View style={[styles.above, inset]}>
        <TitleBar {...bar} tint={tint} {...(tabs ? { fold } : { subtitle })}>
          {actionsAbove && <Line>{actions}</Line>}
          {corner}
        </TitleBar>
      </View>
      <View
        style={[
          styles.underBar,
          tabs && styles.underLip,
          actionsBelow && !typing && styles.underActions,
        ]}
      >
        <ScrollView
          ref={jumps?.attach}
          tabIndex={0}
          onScroll={tabs && fold.onScroll}
          scrollEventThrottle={16}
          refreshControl={usePullToRefresh()}
          keyboardShouldPersistTaps="handled"
        >
          <View style={inset}>
            {tabs ? (
              <HeaderTabs tint={tint} subtitle={subtitle} tabs={tabs} fold={fold} />
            ) : (
              <View style={styles.barEdge} />
            )}
          </View>
          <Stack
            gap="md"
            style={{
              padding: gutter,
              paddingTop: space.md,
              marginBottom: actionsBelow ? radius.bar : bottom,
            }}
          >
            {children}
          </Stack>
        </ScrollView>
      </View>
      {actionsBelow && (
        <Line
          wraps
          style={[
            styles.actions,
            inset,
            { paddingBottom: typing ? space.md : Math.max(bottom, space.lg) },
          ]}
        >
          {actions}
        </Line>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, width: '100%', alignSelf: 'center' },
  readable: { maxWidth: 800 },
  above: { zIndex: 1, pointerEvents: 'box-none' },
  // Content shows beside the bars' rounded corners as it slides under them.
  underBar: { flex: 1, marginTop: -radius.bar },
  underLip: { marginTop: -radius.bar - LIP },
  underActions: { marginBottom: -radius.bar },
  barEdge: { height: radius.bar },
  actions: {
    ...shadow.bar,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
    backgroundColor: color.card,
  },
});
