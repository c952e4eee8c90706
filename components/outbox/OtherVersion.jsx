import { Card } from '../Card';
import { Text } from '../Text';

/** When an edit met a newer one, shows the server's version through `children(stored)`, beside the author's own. */
export function OtherVersion({ record, children }) {
  if (!record.conflicted) return null;
  return (
    <Card title="The other version">
      <Text kind="small">
        This was saved elsewhere while you were editing. Both are kept until you choose.
      </Text>
      {children(record.stored)}
    </Card>
  );
}
