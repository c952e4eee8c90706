import { FlatList } from 'react-native';
import { ROUTES } from '@/config/routes';
import { ASSESSMENT_STATUS } from '@/constants/labels';
import { useRead } from '@/hooks/useRead';
import { Stack } from '../Flow';
import { ChildRows } from '../sheets/ChildrenSheet';
import { Sheet, sheetBody } from '../sheets/Sheet';
import { Loaded } from '../states/Loaded';
import { Subheading } from '../Subheading';

/** The children with one status in a period, by room. */
export function StatusSheet({ period, status, onClose }) {
  const read = useRead(ROUTES.periods.one(period.id));
  const rooms = read.data?.rooms
    .map(({ id, name, children }) => ({
      id,
      name,
      rows: children.filter((child) => child.status === status).map((child) => ({ child })),
    }))
    .filter(({ rows }) => rows.length > 0);
  const list = (
    <FlatList
      data={rooms}
      initialNumToRender={3}
      contentContainerStyle={sheetBody}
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
      subtitle={period.name}
      list={list}
      onClose={onClose}
    />
  );
}
