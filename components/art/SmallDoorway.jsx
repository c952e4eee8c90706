import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { color, tone } from '@/constants/theme';
import { Icon } from '../Icon';
import { Blocks, Sprout } from './Doorway';
import { Fan } from './Fan';

/** An open doorway, with an icon standing in it for whatever is yet to come. */
export function SmallDoorway({ icon }) {
  return (
    <View aria-hidden style={styles.drawing}>
      <Svg width={200} height={132} viewBox="0 0 200 132">
        <Rect x={0} y={126} width={200} height={6} rx={3} fill={color.row} />
        <Fan transform="translate(58.5 0) scale(0.83)" />
        <Rect x={60} y={41} width={80} height={87} rx={4} fill={color.deepPurple} />
        <Rect x={65} y={48} width={70} height={80} fill={tone.amber.tint} />
        <Blocks transform="translate(14 92) scale(0.6)" />
        <Sprout transform="translate(152 77) scale(0.6)" />
      </Svg>
      <View style={styles.inDoorway}>
        <Icon name={icon} size={40} color={color.plum} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { alignSelf: 'center' },
  inDoorway: { position: 'absolute', left: 80, top: 68 },
});
