import { useNavigation } from '@react-navigation/native';
import { FOI_LEVELS, foiLabel, NOT_RATED, showFoi, TOP_RATING } from '@transom/domain/fidelity';
import { isGiven, showAge } from '@transom/domain/figures';
import { counted, listed } from '@transom/domain/text';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { color, gradient, radius, space } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { useSheet } from '@/hooks/useSheet';
import { Grid, Line } from '../Flow';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { RoomsSheet } from './RoomsSheet';

function SummaryCard({ shade, title, figure, caption, onPress, children }) {
  return (
    <Tap onPress={onPress} style={styles.grows}>
      <LinearGradient
        colors={gradient[shade]}
        start={[0, 0]}
        end={[1, 1]}
        style={[styles.grows, styles.card]}
      >
        <Text kind="small" color={color.white}>
          {title}
        </Text>
        {children ?? (
          <Text kind="heading" color={color.white} maxFontSizeMultiplier={1.2}>
            {figure}
          </Text>
        )}
        <Text kind="small" color={color.white}>
          {caption}
        </Text>
      </LinearGradient>
    </Tap>
  );
}

function StageBar({ stages }) {
  const inUse = stages.filter(({ count }) => count > 0);
  const inWords = inUse.map(({ stage, count }) => `${counted(count, 'room')} at stage ${stage}`);
  return (
    <Line accessible role="img" aria-label={listed(inWords)} style={styles.stages}>
      {inUse.map(({ stage, count }) => (
        <View key={stage} style={[styles.stage, { flex: count, opacity: 0.75 + stage * 0.05 }]}>
          <Text kind="smallLabel" allowFontScaling={false}>
            {stage}
          </Text>
        </View>
      ))}
    </Line>
  );
}

function commonestStages(stages) {
  const most = Math.max(...stages.map(({ count }) => count));
  const tied = stages.filter(({ count }) => count === most).map(({ stage }) => stage);
  if (tied.length === 1) return `Stage ${tied} is most common`;
  return stages.every(({ count }) => [0, most].includes(count))
    ? 'Spread evenly'
    : `Most at stages ${listed(tied)}`;
}

function fidelityCaption({ foi, roomCount }) {
  if (foi.walkedRooms === 0) return foi.level ? 'From school records' : 'No walkthrough yet';
  return `${showFoi(foi.mean)} of ${TOP_RATING} · ${foi.walkedRooms} of ${counted(roomCount, 'room')}`;
}

function ageCaption({ neuroAge, actualAge }) {
  if (!isGiven(neuroAge)) return 'Nobody measured yet';
  return isGiven(actualAge) ? `Actual age ${showAge(actualAge)}` : 'Average of those assessed';
}

const meanAge = ({ neuroAge: { sum, count } }) => (count ? sum / count : null);

const BY_ROOM = {
  'Fidelity (FOI)': {
    rank: ({ foiLevel }) => foiLevel && FOI_LEVELS.indexOf(foiLevel),
    describe: ({ foiLevel }) => foiLabel(foiLevel),
  },
  'Neurocognitive age': {
    rank: meanAge,
    describe: (room) => (room.neuroAge.count ? showAge(meanAge(room)) : 'Nobody measured yet'),
  },
  'Classroom journey': {
    rank: ({ journeyStage }) => journeyStage,
    describe: ({ journeyStage }) => `Stage ${journeyStage}`,
  },
};

export function SummaryCards({ summary, program, period, rooms }) {
  const [sheet, open] = useSheet();
  const byRoom = (title) => ({
    title,
    onPress: () => open(<RoomsSheet title={title} rooms={rooms} {...BY_ROOM[title]} />),
  });
  const navigation = useNavigation();
  const { twoColumns, largeText } = useLayout();
  const { foi, neuroAge, stages, assessed, enrolled } = summary;
  return (
    <View role="region" aria-label="Summary">
      <Grid columns={(twoColumns ? 4 : 2) / (largeText ? 2 : 1)} gap={twoColumns ? 'md' : 'sm'}>
        <SummaryCard
          shade="purple"
          {...byRoom('Fidelity (FOI)')}
          figure={foi.level ?? NOT_RATED}
          caption={fidelityCaption(summary)}
        />
        <SummaryCard
          shade="plum"
          {...byRoom('Neurocognitive age')}
          figure={isGiven(neuroAge) ? showAge(neuroAge) : 'None yet'}
          caption={ageCaption(summary)}
        />
        <SummaryCard
          shade="rust"
          {...byRoom('Classroom journey')}
          caption={commonestStages(stages)}
        >
          <StageBar stages={stages} />
        </SummaryCard>
        <SummaryCard
          shade="teal"
          title="Children assessed"
          figure={`${assessed} of ${enrolled}`}
          caption={`${period?.name ?? 'Not started'} · see periods`}
          onPress={() => navigation.navigate('Periods', program && { program })}
        />
      </Grid>
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  grows: { flexGrow: 1 },
  card: {
    gap: 2,
    padding: space.md,
    paddingLeft: 14,
    borderRadius: radius.card,
  },
  stages: { gap: 3 },
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 18,
    height: 26,
    borderRadius: 6,
    backgroundColor: color.white,
  },
});
