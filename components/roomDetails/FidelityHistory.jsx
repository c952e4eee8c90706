import { useNavigation } from '@react-navigation/native';
import { FOI_DOMAINS, foiLabel, foiLevelOf, showFoi, TOP_RATING } from '@transom/domain/fidelity';
import moment from 'moment';
import { ScrollView, StyleSheet, View } from 'react-native';
import { color, FOI_TONE, space, tone } from '@/constants/theme';
import { showDate } from '@/utils/dates';
import { Card } from '../Card';
import { Line, Stack } from '../Flow';
import { Tap } from '../Tap';
import { Text } from '../Text';

function Cell({ text, tint, ink, kind = 'strong', centered = true }) {
  return (
    <View style={[styles.cell, { backgroundColor: tint }]}>
      <Text kind={kind} color={ink} centered={centered} allowFontScaling={false}>
        {text}
      </Text>
    </View>
  );
}

function WalkthroughColumn({ id, date, partA, mean, level }) {
  const navigation = useNavigation();
  const inWords = partA.map(({ domain, rating }) => `${domain} ${rating}`).join(', ');
  return (
    <Tap
      label={`${showDate(date)}: ${inWords}. ${foiLabel(level)}`}
      onPress={() => navigation.navigate('Walkthrough', { id })}
      style={styles.column}
    >
      <Cell kind="tinyLabel" ink={color.link} text={moment.utc(date).format('MMM D')} />
      {partA.map(({ domain, rating }) => {
        const { tint, text } = tone[FOI_TONE[foiLevelOf(rating)]];
        return <Cell key={domain} text={rating} tint={tint} ink={text} />;
      })}
      <Cell text={showFoi(mean)} ink={tone[FOI_TONE[level]].text} />
    </Tap>
  );
}

export function FidelityHistory({ history }) {
  return (
    <Card title="FOI history" aside={`0 to ${TOP_RATING}, newest first`}>
      {history.length === 0 ? (
        <Text kind="quiet">No walkthrough yet. Each one adds a column of ratings here.</Text>
      ) : (
        <Line top gap="md">
          <Stack gap="xs" aria-hidden>
            {['', ...FOI_DOMAINS, 'Mean'].map((name) => (
              <Cell key={name} kind="body" centered={false} text={name} />
            ))}
          </Stack>
          <ScrollView horizontal contentContainerStyle={styles.columns}>
            {history.map((walkthrough) => (
              <WalkthroughColumn key={walkthrough.id} {...walkthrough} />
            ))}
          </ScrollView>
        </Line>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flexGrow: 1, gap: space.xs },
  column: { flexGrow: 1, gap: space.xs },
  cell: { justifyContent: 'center', height: 34, borderRadius: space.sm },
});
