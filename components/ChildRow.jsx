import { useNavigation } from '@react-navigation/native';
import { isGiven, showScore } from '@transom/domain/figures';
import { StyleSheet, View } from 'react-native';
import { radius, space, tone as tones } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { brainScoreTone } from '@/utils/tones';
import { Avatar } from './Avatar';
import { Row } from './Row';
import { Text } from './Text';

/** A child, who opens their profile. `score` is colored as a brain score unless given a `tone`. */
export function ChildRow({ child, note, score, scoreNote, tone, children }) {
  const navigation = useNavigation();
  const { narrow } = useLayout();
  const { tint, text } = tones[tone ?? brainScoreTone(score)];
  return (
    <Row
      leading={!narrow && <Avatar name={child.displayName} />}
      title={child.displayName}
      subtitle={note}
      onPress={() => navigation.push('Child', { id: child.id })}
      trailing={
        isGiven(score) ? (
          <View style={[styles.score, { backgroundColor: tint }]}>
            <Text kind="cardTitle" color={text}>
              {showScore(score)}
            </Text>
            {scoreNote ? (
              <Text kind="tiny" color={text} centered>
                {scoreNote}
              </Text>
            ) : null}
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
    maxWidth: '35%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.row,
  },
});
