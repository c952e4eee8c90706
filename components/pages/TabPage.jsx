import { useNavigation } from '@react-navigation/native';
import {
  ActivityIndicator,
  FlatList,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, shadow, space } from '@/constants/theme';
import { useViewer } from '@/contexts/ViewerContext';
import { useLayout } from '@/hooks/useLayout';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { PageBlob } from '../art/Blob';
import { IconButton } from '../Button';
import { Line, Stack } from '../Flow';
import { UnsentBanner } from '../outbox/UnsentBanner';
import { Freshness, NotLoaded } from '../states/Loaded';
import { Text } from '../Text';
import { StatusInk } from './StatusInk';

function TabHeader({ title, corner, read, children }) {
  const navigation = useNavigation();
  const { gutter } = useLayout();
  return (
    <Stack gap="md" style={styles.header}>
      <PageBlob style={{ left: -gutter, right: -gutter }} />
      <Line>
        <Stack gap="none" fills>
          <Text kind="label">{useViewer().school.schoolName}</Text>
          <Text kind="title" heading={1} maxFontSizeMultiplier={1.2}>
            {title}
          </Text>
        </Stack>
        {corner}
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
          style={styles.settings}
        />
      </Line>
      <Freshness read={read} />
      <UnsentBanner />
      {children}
    </Stack>
  );
}

/**
 * A tab: its title and `children` above a virtualized list of cards. `action` is its main button,
 * which a phone keeps within reach of the thumb. `corner` takes its place on a large screen only.
 * `aboveList` is the height that tall `children` are known to take.
 */
export function TabPage({
  title,
  read,
  items,
  renderItem,
  empty,
  footer,
  columns,
  action,
  corner = action,
  aboveList = 0,
  children,
}) {
  const { top } = useSafeAreaInsets();
  const { gutter, cardColumns, twoColumns } = useLayout();
  const { height } = useWindowDimensions();
  const across = columns ?? cardColumns;
  return (
    // A list adjusts its own keyboard insets on iOS only.
    <KeyboardAvoidingView
      enabled={Platform.OS === 'android'}
      behavior="padding"
      style={styles.page}
    >
      <StatusInk style="dark" />
      <View style={{ height: top, backgroundColor: color.blob }} />
      <FlatList
        key={across}
        data={items ?? read.data}
        numColumns={across}
        // A browser may put off later batches until the next scroll, so the first must fill the screen.
        initialNumToRender={Math.max(1, Math.ceil((height - aboveList) / LEAST_CARD_HEIGHT))}
        maxToRenderPerBatch={4}
        windowSize={5}
        renderItem={({ item }) => (
          <View style={[styles.cell, { width: `${100 / across}%` }]}>{renderItem(item)}</View>
        )}
        ListHeaderComponent={
          <TabHeader title={title} read={read} corner={twoColumns && corner}>
            {children}
          </TabHeader>
        }
        ListEmptyComponent={
          <View style={styles.cell}>{read.data ? empty : <NotLoaded read={read} />}</View>
        }
        ListFooterComponent={
          read.readingMore ? (
            <ActivityIndicator aria-label="Loading more" color={color.plum} />
          ) : (
            footer
          )
        }
        onEndReached={read.readMore}
        refreshControl={usePullToRefresh()}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: gutter - CELL_PADDING,
          paddingBottom: action ? 84 : space.lg,
        }}
      />
      {!twoColumns && action && <View style={styles.floating}>{action}</View>}
    </KeyboardAvoidingView>
  );
}

const CELL_PADDING = space.md / 2;
const LEAST_CARD_HEIGHT = 80;

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: color.page },
  header: { padding: CELL_PADDING, paddingTop: space.lg },
  settings: { backgroundColor: color.card },
  cell: { padding: CELL_PADDING },
  floating: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    borderRadius: space.md,
    ...shadow.floating,
  },
});
