import { color } from '@/constants/theme';
import { useSheet } from '@/hooks/useSheet';
import { Card } from '../Card';
import { Meter } from '../charts/Meter';
import { describeGroup } from '../classroom/RosterCard';
import { Line } from '../Flow';
import { Panel } from '../Panel';
import { ChildrenSheet } from '../sheets/ChildrenSheet';
import { Text } from '../Text';

export function GroupBreakdown({ details: { classroom, groups, children } }) {
  const [sheet, open] = useSheet();
  return (
    <Card title={classroom.programModel === 'NM' ? 'Regulation' : 'Personas'}>
      {children.length === 0 && <Text kind="quiet">No children yet.</Text>}
      {children.length > 0 &&
        groups.map((group) => {
          const about = describeGroup(group);
          const rows = children
            .filter(({ id }) => group.studentIds.includes(id))
            .map((child) => ({ child, score: child.brainScore }));
          return (
            <Panel
              key={group.name}
              onPress={() =>
                open(<ChildrenSheet title={group.name} subtitle={about} rows={rows} />)
              }
            >
              <Line spread>
                <Text kind="label">{group.name}</Text>
                <Text kind="strong">
                  {rows.length} of {children.length}
                </Text>
              </Line>
              <Meter
                total={children.length}
                track={color.page}
                parts={[{ value: rows.length, tone: 'purple' }]}
              />
              {about ? <Text kind="small">{about}</Text> : null}
            </Panel>
          );
        })}
      {sheet}
    </Card>
  );
}
