import { useNavigation } from '@react-navigation/native';
import { isGiven, NEEDS_IMPROVEMENT_BELOW, showScore } from '@transom/domain/figures';
import { counted } from '@transom/domain/text';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { color, FOI_TONE, space, tone } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { TextButton } from '../Button';
import { Card } from '../Card';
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
          value={foi.level ?? 'Not rated'}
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

/** FOI, brain scores and assessment progress for each program. On a phone it starts folded, so the rooms stay in sight. */
export function ProgramOverview({ programs, period }) {
  const navigation = useNavigation();
  const { twoColumns } = useLayout();
  const [open, setOpen] = useState(false);
  const running = programs.filter(({ roomCount }) => roomCount > 0);
  const alone = running.length === 1;
  const toggle = (
    <TextButton
      snug
      title={twoColumns ? 'FOI by domain' : open ? 'Hide' : alone ? 'Show' : 'Compare'}
      icon={open ? 'chevron-up' : 'chevron-down'}
      onPress={() => setOpen(!open)}
    />
  );
  return (
    <Card
      title={alone ? `${running[0].model} overview` : 'Program models'}
      aside={toggle}
      style={styles.card}
    >
      {(open || twoColumns) && (
        <>
          <Grid columns={twoColumns || alone ? running.length : 2} gap="sm">
            {running.map((program) => (
              <ProgramPanel
                key={program.model}
                program={program}
                byDomain={open}
                across={alone && twoColumns ? 3 : 1}
              />
            ))}
          </Grid>
          <Line wraps spread>
            <Text kind="small">
              {period ? `Assessed in ${period.name}` : 'No period has started'}
            </Text>
            <TextButton
              snug
              title="Assessment periods"
              icon="chevron-forward"
              onPress={() => navigation.navigate('Periods')}
            />
          </Line>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.md }, panel: { flexGrow: 1 } });
