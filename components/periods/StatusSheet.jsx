import { dotted } from '@transom/domain/text';
import { ROUTES } from '@/config/routes';
import { ASSESSMENT_STATUS } from '@/constants/labels';
import { useRead } from '@/hooks/useRead';
import { Stack } from '../Flow';
import { ChildRows } from '../sheets/ChildrenSheet';
import { Sheet } from '../sheets/Sheet';
import { SheetList } from '../sheets/SheetList';
import { Loaded } from '../states/Loaded';
import { Subheading } from '../Subheading';

/** The children with one status in a period, by room. */
export function StatusSheet({ period, program, status, onClose }) {
  const read = useRead(ROUTES.periods.one(period.id));
  const rooms = read.data?.rooms
    .filter(({ programModel }) => !program || programModel === program)
    .map(({ id, name, children }) => ({
      id,
      name,
      rows: children.filter((child) => child.status === status).map((child) => ({ child })),
    }))
    .filter(({ rows }) => rows.length > 0);
  const list = (
    <SheetList
      data={rooms}
      initialNumToRender={3}
      gap="md"
      ListEmptyComponent={<Loaded read={read}>{() => <ChildRows rows={[]} />}</Loaded>}
      renderItem={({ item: { name, rows } }) => (
        <Stack role="group" aria-label={name}>
          <Subheading title={name} count={rows.length} />
          <ChildRows rows={rows} />
        </Stack>
      )}
    />
  );
  return (
    <Sheet
      title={ASSESSMENT_STATUS[status].label}
      subtitle={dotted(period.name, program)}
      list={list}
      onClose={onClose}
    />
  );
}
