import { ASSESSMENT_STATUSES } from '@transom/domain/periods';
import { ASSESSMENT_STATUS } from '@/constants/labels';
import { useSheet } from '@/hooks/useSheet';
import { Card } from '../Card';
import { ChildrenSheet } from '../sheets/ChildrenSheet';
import { StatusCounts } from '../StatusCounts';
import { Text } from '../Text';

export function AssessmentsCard({ profile: { assessments, children } }) {
  const [sheet, open] = useSheet();
  if (!assessments) {
    return (
      <Card title="Assessments">
        <Text kind="quiet">No assessment period has started yet.</Text>
      </Card>
    );
  }
  const { period, statuses } = assessments;
  const rowsOf = (status) =>
    children.filter((child, index) => statuses[index] === status).map((child) => ({ child }));
  return (
    <Card title="Assessments" aside={period.name}>
      <StatusCounts
        counts={Object.fromEntries(
          ASSESSMENT_STATUSES.map((status) => [status, rowsOf(status).length]),
        )}
        onOpen={(status) =>
          open(
            <ChildrenSheet
              title={ASSESSMENT_STATUS[status].label}
              subtitle={period.name}
              rows={rowsOf(status)}
            />,
          )
        }
      />
      {sheet}
    </Card>
  );
}
