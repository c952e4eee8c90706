import { StyleSheet, Text as NativeText } from 'react-native';
import { font } from '@/constants/fonts';
import { color as palette, fontSize } from '@/constants/theme';

/** `heading` is the level that a screen reader announces. `fills` takes the rest of a line. */
export function Text({ kind = 'body', color, heading, centered, fills, style, ...props }) {
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[
        styles[kind],
        color && { color },
        centered && styles.centered,
        fills && styles.fills,
        style,
      ]}
      {...props}
    />
  );
}

const set = (size, fontFamily, color = palette.ink) => ({
  fontSize: size,
  lineHeight: Math.round(size * (size > fontSize.large ? 1.2 : 1.35)),
  fontFamily,
  color,
  flexShrink: 1,
  // Lets a browser break a word that is longer than its line.
  minWidth: 0,
});

const styles = StyleSheet.create({
  title: set(fontSize.title, font.bold, palette.gold),
  heading: set(fontSize.heading, font.bold),
  cardTitle: set(fontSize.large, font.bold, palette.plum),
  lead: set(fontSize.lead, font.medium),
  strong: set(fontSize.body, font.bold),
  label: set(fontSize.body, font.medium),
  body: set(fontSize.body, font.regular),
  quiet: set(fontSize.body, font.regular, palette.muted),
  smallLabel: set(fontSize.small, font.medium),
  small: set(fontSize.small, font.regular, palette.muted),
  tinyLabel: set(fontSize.tiny, font.medium),
  tiny: set(fontSize.tiny, font.regular, palette.muted),
  centered: { textAlign: 'center' },
  fills: { flex: 1 },
});
