import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, tone as tones } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { Grid } from './Flow';
import { Panel } from './Panel';
import { Text } from './Text';

/** A headline figure with its caption. */
export function Tile({ figure, caption, tone = 'purple', onPress }) {
  const { narrow } = useLayout();
  const ink = tones[tone].text;
  return (
    <Panel tone={tone} onPress={onPress} style={[styles.tile, narrow && styles.narrow]}>
      <Text kind={narrow ? 'cardTitle' : 'heading'} color={ink}>
        {figure}
      </Text>
      <Text kind={narrow ? 'tiny' : 'small'} color={ink}>
        {caption}
      </Text>
    </Panel>
  );
}

/** Up to three tiles share a line, each as wide as its words need. More stand in pairs. */
export function Tiles({ children }) {
  if (Children.count(children) > 3)
    return (
      <Grid columns={2} gap="sm">
        {children}
      </Grid>
    );
  return <View style={styles.tiles}>{children}</View>;
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0, paddingHorizontal: 10, paddingVertical: space.sm, maxWidth: '100%' },
  narrow: { paddingHorizontal: space.xs, alignItems: 'center' },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
