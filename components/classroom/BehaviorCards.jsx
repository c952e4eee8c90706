import { RECENT_DAYS } from '@transom/domain/behavior';
import { counted, countedChildren } from '@transom/domain/text';
import { useSheet } from '@/hooks/useSheet';
import { showHour } from '@/utils/dates';
import { Card } from '../Card';
import { Stack } from '../Flow';
import { Row } from '../Row';
import { ChildrenSheet } from '../sheets/ChildrenSheet';
import { Text } from '../Text';
import { Tile, Tiles } from '../Tile';

const LATELY = `Last ${RECENT_DAYS} days`;
const BEFORE = `prior ${RECENT_DAYS} days`;

const tallySheet = (title, children, what = 'incident', subtitle = LATELY) => (
  <ChildrenSheet
    title={title}
    subtitle={subtitle}
    rows={children.map((child) => ({ child, note: counted(child.count, what) }))}
  />
);

export function IncidentsCard({ profile: { incidents } }) {
  const [sheet, open] = useSheet();
  const { count, countBefore, children, childrenBefore } = incidents;
  const openRecent = () => open(tallySheet('Incidents', children));
  return (
    <Card title="Incidents" aside={LATELY}>
      {count + countBefore === 0 ? (
        <Text kind="quiet">None recorded in the last {2 * RECENT_DAYS} days.</Text>
      ) : (
        <Tiles>
          <Tile
            tone={count > countBefore ? 'red' : 'purple'}
            figure={count}
            caption={count === 1 ? 'incident' : 'incidents'}
            onPress={openRecent}
          />
          <Tile
            figure={children.length}
            caption={children.length === 1 ? 'child' : 'children'}
            onPress={openRecent}
          />
          <Tile
            tone="plain"
            figure={countBefore}
            caption={`in the ${BEFORE}`}
            onPress={() =>
              open(tallySheet('Incidents', childrenBefore, 'incident', `The ${BEFORE}`))
            }
          />
        </Tiles>
      )}
      {sheet}
    </Card>
  );
}

export function BehaviorInsightsCard({ profile: { incidents, absences } }) {
  const [sheet, open] = useSheet();
  const { type, antecedent, hour } = incidents;
  const patterns = [
    type && { ...type, icon: 'flash-outline', about: 'Most common type' },
    antecedent && { ...antecedent, icon: 'return-down-forward', about: 'Most common antecedent' },
    hour && {
      ...hour,
      value: showHour(hour.value),
      icon: 'time-outline',
      about: 'Most common time',
    },
    // Something that happened once is no pattern.
  ].filter((pattern) => pattern?.count > 1);
  return (
    <Card title="Behavior insights" aside={LATELY}>
      <Stack>
        {patterns.map(({ about, icon, value, count, children }) => (
          <Row
            key={about}
            icon={icon}
            title={value}
            subtitle={`${about} · ${count} of ${incidents.count}`}
            onPress={() => open(tallySheet(value, children))}
          />
        ))}
        {patterns.length === 0 && (
          <Text kind="quiet">Patterns appear here once something repeats.</Text>
        )}
        {absences.count > 0 && (
          <Row
            icon="calendar-outline"
            title={counted(absences.count, 'absence')}
            subtitle={countedChildren(absences.children.length)}
            onPress={() => open(tallySheet('Absences', absences.children, 'absence'))}
          />
        )}
      </Stack>
      {sheet}
    </Card>
  );
}
