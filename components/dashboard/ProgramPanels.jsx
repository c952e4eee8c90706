import { useNavigation } from '@react-navigation/native';
import { NOT_RATED } from '@transom/domain/fidelity';
import { isGiven, NEEDS_IMPROVEMENT_BELOW, showScore } from '@transom/domain/figures';
import { counted } from '@transom/domain/text';
import { StyleSheet } from 'react-native';
import { color, FOI_TONE, tone } from '@/constants/theme';
import { TextButton } from '../Button';
import { DomainRatings } from '../charts/DomainRatings';
import { Meter } from '../charts/Meter';
import { Grid, Line, Stack } from '../Flow';
import { Panel } from '../Panel';
import { ProgramBadge } from '../Tag';
import { Text } from '../Text';

function Figure({ label, value, ink, children }) {
  return (
    <Stack gap="xs">
      <Line wraps spread gap="none">
        <Text kind="smallLabel">{label} </Text>
        <Text kind="strong" color={ink}>
          {value}
        </Text>
      </Line>
      {children}
    </Stack>
  );
}

function ProgramPanel({ program, across, byDomain }) {
  const { model, roomCount, foi, brainScore, belowCount, scored, assessed, enrolled } = program;
  return (
    <Panel role="group" aria-label={model} style={styles.panel}>
      <Line wraps spread gap="xs">
        <ProgramBadge program={model} />
        <Text kind="small">{counted(roomCount, 'room')}</Text>
      </Line>
      <Grid columns={across} gap={across > 1 ? 'xl' : 'sm'}>
        <Figure
          label="FOI"
          value={foi.level ?? NOT_RATED}
          ink={tone[FOI_TONE[foi.level] ?? 'plain'].text}
        >
          {byDomain && foi.walkedRooms > 0 && (
            <DomainRatings averaged partA={foi.partA} track={color.page} />
          )}
        </Figure>
        <Figure
          label="Brain score"
          value={isGiven(brainScore) ? showScore(brainScore) : 'None yet'}
        >
          {scored > 0 && (
            <Text kind="small">
              {belowCount} of {scored} below {NEEDS_IMPROVEMENT_BELOW}
            </Text>
          )}
        </Figure>
        <Figure label="Assessed" value={`${assessed} of ${enrolled}`}>
          <Meter
            total={enrolled}
            track={color.page}
            parts={[{ value: assessed, tone: 'purple' }]}
          />
        </Figure>
      </Grid>
    </Panel>
  );
}

/** FOI, brain scores and assessment progress for each program, `columns` of them to a row. */
export function ProgramPanels({ programs, program, period, columns, across = 1, byDomain }) {
  const navigation = useNavigation();
  return (
    <>
      <Grid columns={Math.min(columns, programs.length)} gap="sm">
        {programs.map((one) => (
          <ProgramPanel key={one.model} program={one} byDomain={byDomain} across={across} />
        ))}
      </Grid>
      <Line wraps spread>
        <Text kind="small">{period ? `Assessed in ${period.name}` : 'No period has started'}</Text>
        <TextButton
          snug
          title="Assessment periods"
          icon="chevron-forward"
          onPress={() => navigation.navigate('Periods', program && { program })}
        />
      </Line>
    </>
  );
}

const styles = StyleSheet.create({ panel: { flexGrow: 1 } });
