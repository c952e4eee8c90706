import { Tag } from '../Tag';

export function UnsentTag({ item }) {
  if (!item || item.stored) return null;
  return item.refusal ? (
    <Tag tone="red" icon="alert-circle" text="Not sent" />
  ) : (
    <Tag tone="amber" icon="cloud-upload" text="Queued" />
  );
}
