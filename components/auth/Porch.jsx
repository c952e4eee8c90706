import { StatusBar } from 'expo-status-bar';
import { useRef } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { color, space } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { Doorway } from '../art/Doorway';
import { Card } from '../Card';
import { Stack } from '../Flow';
import { Text } from '../Text';

const Wave = () => (
  <Svg
    aria-hidden
    width="100%"
    height={56}
    viewBox="0 0 390 56"
    preserveAspectRatio="none"
    style={styles.wave}
  >
    <Path d="M0 0H390C330 84 278 16 204 30 124 46 56 78 0 22Z" fill={color.purple} />
  </Svg>
);

/** The page for everything that comes before a school: the doorway, with one card under or beside it. */
export function Porch({ title, wordmark, text, children }) {
  const { hasRail: split } = useLayout();
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const scroller = useRef(null);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <StatusBar style="light" />
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        // The keyboard has just made the page shorter, and the button must stay in sight.
        onLayout={() => Keyboard.isVisible() && scroller.current.scrollToEnd()}
        contentContainerStyle={[styles.grows, split && styles.split]}
      >
        <View style={[styles.art, split ? styles.half : { paddingTop: top + height * 0.05 }]}>
          <Doorway height={height * (split ? 0.52 : 0.36)} />
        </View>
        {!split && <Wave />}
        <View role="main" style={[styles.side, split && styles.half, { marginBottom: bottom }]}>
          <Card style={styles.card}>
            <Stack gap="xs">
              <Text
                kind="title"
                color={color.plum}
                heading={1}
                centered
                maxFontSizeMultiplier={1.2}
                style={wordmark && styles.wordmark}
              >
                {title}
              </Text>
              <Text kind="quiet" centered>
                {text}
              </Text>
            </Stack>
            {children}
          </Card>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: color.page },
  grows: { flexGrow: 1 },
  split: { flexDirection: 'row' },
  half: { flex: 1, justifyContent: 'center' },
  art: { backgroundColor: color.purple },
  wordmark: { fontSize: 40, lineHeight: 48 },
  wave: { marginTop: -1 },
  side: { alignItems: 'center', padding: space.lg },
  card: { width: '100%', maxWidth: 440, gap: space.lg, padding: 20, paddingVertical: space.xl },
});
