import { ChildRow } from '../ChildRow';
import { Stack } from '../Flow';
import { Text } from '../Text';
import { Sheet } from './Sheet';

/** `rows` are ChildRow's props. */
export function ChildRows({ rows }) {
  return (
    <Stack>
      {rows.map((row) => (
        <ChildRow key={row.child.id} {...row} />
      ))}
      {rows.length === 0 && <Text kind="quiet">No children.</Text>}
    </Stack>
  );
}

/** The children behind a count. */
export function ChildrenSheet({ rows, ...sheet }) {
  return (
    <Sheet {...sheet}>
      <ChildRows rows={rows} />
    </Sheet>
  );
}
