import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { Stack } from './Flow';
import { Icon } from './Icon';
import { Panel } from './Panel';
import { Tap } from './Tap';
import { Text } from './Text';

/** A panel that opens to show the rest. */
export function Foldout({ title, subtitle, tone, openTone = tone, startsOpen = false, children }) {
  const [open, setOpen] = useState(startsOpen);
  const shownTone = open ? openTone : tone;
  return (
    <Panel tone={shownTone} edged={Boolean(shownTone)}>
      <Tap aria-expanded={open} onPress={() => setOpen(!open)} style={styles.head}>
        <Stack gap="none" fills>
          <Text kind="strong">{title}</Text>
          {subtitle ? <Text kind="small">{subtitle}</Text> : null}
        </Stack>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
      </Tap>
      {open && children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginVertical: -space.xs },
});
