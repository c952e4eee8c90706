import { useSchoolClock } from '@/hooks/useSchoolClock';
import { useSheet } from '@/hooks/useSheet';
import { Card } from '../Card';
import { Stack } from '../Flow';
import { Fact, Panel } from '../Panel';
import { Row } from '../Row';
import { Sheet } from '../sheets/Sheet';
import { Text } from '../Text';

export function BomReportsCard({ reports }) {
  const { date } = useSchoolClock();
  const [sheet, open] = useSheet();
  const inFull = (report) => (
    <Sheet title={report.title} subtitle={`BOM report · ${date(report.date)}`}>
      {report.summary ? <Text selectable>{report.summary}</Text> : null}
      {report.entries.length > 0 && (
        <Panel>
          {report.entries.map(({ label, value }) => (
            <Fact key={label} label={label} text={value} />
          ))}
        </Panel>
      )}
    </Sheet>
  );
  return (
    <Card title="BOM reports">
      <Stack>
        {reports.map((report) => (
          <Row
            key={report.id}
            icon="reader-outline"
            title={report.title}
            subtitle={date(report.date)}
            onPress={() => open(inFull(report))}
          />
        ))}
        {reports.length === 0 && <Text kind="quiet">No BOM report yet.</Text>}
      </Stack>
      {sheet}
    </Card>
  );
}
