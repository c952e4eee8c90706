import { StyleSheet } from 'react-native';
import { color, space } from '@/constants/theme';
import { Card } from './Card';
import { Line, Stack } from './Flow';
import { Icon } from './Icon';
import { Text } from './Text';

/** One record in a list, which opens when pressed. */
export function ListCard({ leading, title, beside, subtitle, dense, onPress, children }) {
  return (
    <Card onPress={onPress} style={[styles.card, dense && styles.dense]}>
      <Line gap="md">
        {leading}
        <Stack gap="none" fills>
          <Line wraps style={styles.titleLine}>
            <Text kind="cardTitle">{title}</Text>
            {beside}
          </Line>
          {subtitle ? <Text kind="small">{subtitle}</Text> : null}
        </Stack>
        <Icon name="chevron-forward" color={color.outline} />
      </Line>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 10 },
  dense: { gap: space.xs, paddingTop: 10, paddingBottom: space.md },
  titleLine: { rowGap: space.xs },
});
