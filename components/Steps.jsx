import { StyleSheet, View } from 'react-native';
import { color, radius } from '@/constants/theme';
import { Line } from './Flow';
import { Text } from './Text';

export function Steps({ steps }) {
  return steps.map((step, index) => (
    <Line key={step} top>
      <View style={styles.number}>
        <Text kind="smallLabel">{index + 1}</Text>
      </View>
      <Text fills>{step}</Text>
    </Line>
  ));
}

const styles = StyleSheet.create({
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 22,
    minHeight: 22,
    borderRadius: radius.round,
    backgroundColor: color.card,
  },
});
