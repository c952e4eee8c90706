import { StyleSheet, View } from 'react-native';
import { color, radius } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { Card } from '../Card';
import { Grid, Line } from '../Flow';

const Bone = ({ width, height = 16 }) => <View style={[styles.bone, { width, height }]} />;

const SHAPES = {
  list: (
    <Line>
      <Bone width="30%" height={20} />
      <Bone width="24%" height={20} />
    </Line>
  ),
  figures: (
    <Line spread>
      {[1, 2, 3].map((tile) => (
        <Bone key={tile} width="31%" height={64} />
      ))}
    </Line>
  ),
  chart: ['45%', '60%', '70%', '85%'].map((width) => (
    <Bone key={width} width={width} height={24} />
  )),
};

const LAYOUTS = {
  list: ['list', 'list', 'list', 'list'],
  profile: ['figures', 'chart', 'chart', 'list'],
};

/** Cards shaped like those that are on their way. */
export function Skeleton({ of = 'list' }) {
  const { twoColumns } = useLayout();
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <Grid columns={twoColumns ? 2 : 1}>
        {LAYOUTS[of].map((shape, index) => (
          <Card key={index}>
            <Bone width="50%" height={20} />
            {SHAPES[shape]}
          </Card>
        ))}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  bone: { borderRadius: radius.row, backgroundColor: color.row },
});
