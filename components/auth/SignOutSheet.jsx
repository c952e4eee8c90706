import { counted } from '@transom/domain/text';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/contexts/ServicesContext';
import { useViewer } from '@/contexts/ViewerContext';
import { ChoiceRow } from '../Row';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

export function SignOutSheet({ onClose }) {
  const { session, drafts, outbox } = useServices();
  const { uid } = useViewer();
  const [discards, setDiscards] = useState(false);
  const [ownDrafts, ownItems] = [useStore(drafts.store), useStore(outbox.store)].map((saved) =>
    Object.values(saved).filter((record) => record.uid === uid),
  );
  const unsent = ownDrafts.length + ownItems.length;

  async function signOut() {
    if (discards)
      await Promise.all([
        outbox.discardAllOf(uid),
        ...ownDrafts.map(({ key }) => drafts.remove(key)),
      ]);
    await session.signOut();
  }
  return (
    <ConfirmSheet
      title="Sign out?"
      text="The school’s records will be removed from this phone."
      confirm="Sign out"
      onConfirm={signOut}
      onClose={onClose}
    >
      {unsent > 0 && (
        <ChoiceRow
          role="checkbox"
          title={`Discard ${counted(unsent, 'draft or unsent item', 'drafts and unsent items')}`}
          subtitle="Otherwise unsent work waits here for your next sign-in."
          chosen={discards}
          onPress={() => setDiscards(!discards)}
        />
      )}
    </ConfirmSheet>
  );
}
