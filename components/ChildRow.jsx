import { useNavigation } from '@react-navigation/native';
import { isGiven, showScore } from '@transom/domain/figures';
import { StyleSheet, View } from 'react-native';
import { radius, space, tone as tones } from '@/constants/theme';
import { brainScoreTone } from '@/utils/tones';
import { Avatar } from './Avatar';
import { Row } from './Row';
import { Text } from './Text';

/** A child, who opens their profile. `score` is colored as a brain score unless given a `tone`. */
export function ChildRow({ child, note, score, tone, children }) {
  const navigation = useNavigation();
  const { tint, text } = tones[tone ?? brainScoreTone(score)];
  return (
    <Row
      leading={<Avatar name={child.displayName} />}
      title={child.displayName}
      subtitle={note}
      onPress={() => navigation.push('Child', { id: child.id })}
      trailing={
        isGiven(score) ? (
          <View style={[styles.score, { backgroundColor: tint }]}>
            <Text kind="cardTitle" color={text}>
              {showScore(score)}
            </Text>
          </View>
        ) : undefined
      }
    >
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  score: {
    alignItems: 'center',
    minWidth: 50,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.row,
  },
});
