import { StyleSheet } from 'react-native';
import { color, radius, shadow, space, tone } from '@/constants/theme';
import { Line } from './Flow';
import { Tap } from './Tap';
import { Text } from './Text';

/** `aside` stands opposite the title: a few words, or a control. A titled card is a named region. */
export function Card({ title, aside, wrong, tight, children, style, ...props }) {
  return (
    <Tap
      {...(title && { role: 'region', 'aria-label': title })}
      style={[styles.card, tight && styles.tight, wrong && styles.wrong, style]}
      {...props}
    >
      {title && (
        <Line spread wraps>
          <Text kind="cardTitle" heading={2}>
            {title}
          </Text>
          {typeof aside === 'string' ? (
            <Text kind="smallLabel" color={color.muted}>
              {aside}
            </Text>
          ) : (
            aside
          )}
        </Line>
      )}
      {children}
    </Tap>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadow.card,
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: color.card,
  },
  tight: { gap: space.sm },
  wrong: { boxShadow: `0 0 0 2px ${tone.red.fill}` },
});
