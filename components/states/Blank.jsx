import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { color, space, tone } from '@/constants/theme';
import { Blocks, Sprout } from '../art/Doorway';
import { Fan } from '../art/Fan';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** Stands where there is nothing to show: a drawing, what is missing, and the next step. */
export function Blank({ icon, title, text, children }) {
  return (
    <Card style={styles.blank}>
      <View aria-hidden>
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
      <Text kind="heading" color={color.plum} heading={2} centered>
        {title}
      </Text>
      <Text kind="quiet" centered style={styles.text}>
        {text}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  blank: { alignItems: 'center', paddingVertical: space.xl },
  inDoorway: { position: 'absolute', left: 80, top: 68 },
  text: { maxWidth: 380 },
});
