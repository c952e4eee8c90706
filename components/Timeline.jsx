import { StyleSheet, View } from 'react-native';
import { color, space } from '@/constants/theme';
import { IconCircle } from './Avatar';
import { Stack } from './Flow';
import { Text } from './Text';

/** Events down a line, each `{ key, icon, tone, title, when, text }`. */
export function Timeline({ events }) {
  return (
    <View role="list">
      {events.map(({ key, icon, tone, title, when, text }, index) => {
        const more = index < events.length - 1;
        return (
          <View key={key} role="listitem" style={styles.event}>
            <View style={styles.spine}>
              <IconCircle icon={icon} tone={tone} />
              {more && <View style={styles.thread} />}
            </View>
            <Stack gap="none" fills style={more && styles.spaced}>
              <Text kind="label">{title}</Text>
              <Text kind="small">{when}</Text>
              {text ? <Text>{text}</Text> : null}
            </Stack>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  event: { flexDirection: 'row', gap: space.md },
  spine: { alignItems: 'center' },
  thread: { flex: 1, width: 2, backgroundColor: color.page },
  spaced: { paddingBottom: space.lg },
});
