import { useSchoolClock } from '@/hooks/useSchoolClock';
import { useSheet } from '@/hooks/useSheet';
import { Card } from '../Card';
import { ChildRow } from '../ChildRow';
import { ChildrenSheet } from '../sheets/ChildrenSheet';
import { Text } from '../Text';
import { Tile, Tiles } from '../Tile';

export function BomCard({ profile: { bomReports, children } }) {
  const { date } = useSchoolClock();
  const [sheet, open] = useSheet();
  const reported = bomReports.map((report) => ({
    child: children.find(({ id }) => id === report.studentId),
    note: `${report.title} · ${date(report.date)}`,
  }));
  const waiting = children
    .filter((child) => !reported.some((row) => row.child === child))
    .map((child) => ({ child }));
  return (
    <Card title="BOM">
      {reported.length === 0 ? (
        <Text kind="quiet">No child in this room has a BOM report yet.</Text>
      ) : (
        <>
          <Tiles>
            <Tile
              figure={`${reported.length} of ${children.length}`}
              caption="with a report"
              onPress={() => open(<ChildrenSheet title="With a BOM report" rows={reported} />)}
            />
            <Tile
              tone="plain"
              figure={waiting.length}
              caption="without one"
              onPress={() => open(<ChildrenSheet title="No BOM report yet" rows={waiting} />)}
            />
          </Tiles>
          <ChildRow child={reported[0].child} note={`Latest: ${reported[0].note}`} />
        </>
      )}
      {sheet}
    </Card>
  );
}
