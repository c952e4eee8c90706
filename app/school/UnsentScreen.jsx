import { DraftCard, QueuedCard } from '@/components/outbox/UnsentCards';
import { Page } from '@/components/pages/Page';
import { Blank } from '@/components/states/Blank';
import { useSavedDrafts } from '@/hooks/useDraft';
import { useQueuedItems } from '@/hooks/useOutbox';

export function UnsentScreen() {
  const items = useQueuedItems();
  const drafts = useSavedDrafts();
  return (
    <Page title="Unsent work" subtitle="Kept on this phone until the server has it">
      {items.map((item) => (
        <QueuedCard key={item.key} item={item} />
      ))}
      {drafts.map((draft) => (
        <DraftCard key={draft.key} draft={draft} />
      ))}
      {items.length + drafts.length === 0 && (
        <Blank
          icon="cloud-done"
          title="Everything is sent"
          text="Drafts wait here, and so does what you write without a connection, until it is sent by itself."
        />
      )}
    </Page>
  );
}
