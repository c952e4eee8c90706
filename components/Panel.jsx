import { StyleSheet } from 'react-native';
import { radius, space, tone as tones } from '@/constants/theme';
import { Line, Stack } from './Flow';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

/** A tinted block inside a card. */
export function Panel({ tone = 'plain', edged, style, ...props }) {
  const { tint, fill } = tones[tone];
  const edge = edged && { borderLeftWidth: 4, borderLeftColor: fill };
  return <Tap style={[styles.panel, { backgroundColor: tint }, edge, style]} {...props} />;
}

export function Notice({ tone = 'purple', icon = 'information-circle', text, children, ...props }) {
  const ink = tones[tone].text;
  return (
    <Panel tone={tone} {...props}>
      <Line>
        <Icon name={icon} color={ink} />
        <Text kind="smallLabel" color={ink} fills>
          {text}
        </Text>
        {children}
      </Line>
    </Panel>
  );
}

/** A labelled piece of someone's writing. Left out when there is none. */
export function Fact({ label, text }) {
  if (!text) return null;
  return (
    <Stack gap="none">
      <Text kind="smallLabel" color={tones.plain.text}>
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm, padding: space.md, borderRadius: radius.row },
});
