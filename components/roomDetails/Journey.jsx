import { JOURNEY_STAGES } from '@transom/domain/classrooms';
import { describeBeforeAndAfter, describeSightings } from '@transom/domain/focus';
import { compareText } from '@transom/domain/text';
import { StyleSheet, View } from 'react-native';
import { color, radius, space } from '@/constants/theme';
import { useSchoolClock } from '@/hooks/useSchoolClock';
import { Card } from '../Card';
import { Line } from '../Flow';
import { Text } from '../Text';
import { Timeline } from '../Timeline';

export function Journey({ details: { classroom, stages, focuses } }) {
  const { date } = useSchoolClock();
  const events = [
    ...focuses.map(({ id, strategy, baseline, after, startedOn, endedOn, sightings }) => ({
      key: id,
      day: startedOn,
      icon: 'locate',
      tone: 'amber',
      title: `Focus: ${strategy.title}`,
      when: endedOn ? `${date(startedOn)} to ${date(endedOn)}` : `Since ${date(startedOn)}`,
      text: `${baseline ? `${describeBeforeAndAfter({ strategy, baseline, after }, date)} ` : ''}${describeSightings(sightings)}`,
    })),
    ...stages.map(({ stage, since }, index) => ({
      key: since,
      day: since,
      icon: 'footsteps',
      title: `${index === stages.length - 1 ? 'Started at' : 'Moved to'} stage ${stage}`,
      when: date(since),
    })),
  ].sort((a, b) => compareText(b.day, a.day));

  return (
    <Card
      title="Classroom journey"
      aside={`Stage ${classroom.journeyStage} of ${JOURNEY_STAGES.length}`}
    >
      <Line gap="xs" aria-hidden>
        {JOURNEY_STAGES.map((stage) => {
          const reached = stage <= classroom.journeyStage;
          return (
            <View key={stage} style={[styles.stage, reached && styles.reached]}>
              <Text kind="strong" centered color={reached ? color.white : color.muted}>
                {stage}
              </Text>
            </View>
          );
        })}
      </Line>
      {events.length ? (
        <Timeline events={events} />
      ) : (
        <Text kind="quiet">Stage changes and focuses will be listed here.</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, padding: space.sm, borderRadius: radius.row, backgroundColor: color.row },
  reached: { backgroundColor: color.purple },
});
