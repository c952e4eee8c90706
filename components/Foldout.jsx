import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { Line, Stack } from './Flow';
import { Icon } from './Icon';
import { Panel } from './Panel';
import { Tap } from './Tap';
import { Text } from './Text';

/** A panel that opens to show the rest. An `openTag` then takes the subtitle's place. */
export function Foldout({
  title,
  subtitle,
  openTag,
  tone,
  openTone = tone,
  startsOpen = false,
  children,
}) {
  const [open, setOpen] = useState(startsOpen);
  const tag = open && openTag;
  const shownTone = open ? openTone : tone;
  return (
    <Panel tone={shownTone} edged={Boolean(shownTone)}>
      <Tap aria-expanded={open} onPress={() => setOpen(!open)} style={styles.head}>
        <Stack gap="none" fills>
          <Line wraps spread style={styles.titleLine}>
            <Text kind="strong">{title}</Text>
            {tag}
          </Line>
          {subtitle && !tag ? <Text kind="small">{subtitle}</Text> : null}
        </Stack>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
      </Tap>
      {open && children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  titleLine: { rowGap: 2 },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginVertical: -space.xs },
});
