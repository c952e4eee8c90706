import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';

export function Stack({ gap = 'sm', fills, style, ...props }) {
  return <View style={[{ gap: space[gap] }, fills && styles.fills, style]} {...props} />;
}

export function Line({ gap = 'sm', wraps, spread, top, style, ...props }) {
  const ways = [wraps && styles.wraps, spread && styles.spread, top && styles.top];
  return <View style={[styles.line, { gap: space[gap] }, ways, style]} {...props} />;
}

/** Its children side by side where there is room, and otherwise one under the other. */
export function Columns({ children }) {
  const { twoColumns } = useLayout();
  return (
    <Stack gap="md" style={twoColumns && [styles.line, styles.top]}>
      {Children.toArray(children).map((column) => (
        <Stack key={column.key} gap="md" fills={twoColumns}>
          {column}
        </Stack>
      ))}
    </Stack>
  );
}

/** Equal cells, `columns` to a row. */
export function Grid({ columns, gap = 'md', children }) {
  const padding = space[gap] / 2;
  return (
    <View style={[styles.grid, { margin: -padding }]}>
      {Children.toArray(children).map((cell) => (
        <View key={cell.key} style={{ width: `${100 / columns}%`, padding }}>
          {cell}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fills: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center' },
  wraps: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
