import { ROLE_LABELS } from '@transom/domain/roles';
import { useState } from 'react';
import { ROUTES } from '@/config/routes';
import { useAction } from '@/hooks/useAction';
import { useRead } from '@/hooks/useRead';
import { toast } from '@/utils/toast';
import { Button } from '../Button';
import { Stack } from '../Flow';
import { Problem } from '../forms/Field';
import { Notice } from '../Panel';
import { ChoiceRow, Row } from '../Row';
import { Sheet } from '../sheets/Sheet';
import { Loaded } from '../states/Loaded';
import { Tag } from '../Tag';
import { Text } from '../Text';

const EFFECT = {
  private:
    'This note is private. If you share it, the colleagues you choose can read it, with its photos and history.',
  shared: 'The colleagues you choose can read it too.',
  public: 'This note is public already. The colleagues you choose are notified of it.',
};

export function ShareNoteSheet({ note, onClose }) {
  const colleagues = useRead(ROUTES.colleagues);
  const [uids, setUids] = useState([]);
  const share = useAction({
    path: ROUTES.notes.one(note.id, 'share'),
    done: 'Note shared.',
    onDone: onClose,
    inline: true,
  });
  const toggle = (uid) =>
    setUids(uids.includes(uid) ? uids.filter((other) => other !== uid) : [...uids, uid]);
  const isPrivate = note.visibility === 'private';
  const confirm = (
    <Button
      grows
      needsConnection
      title="Share note"
      busy={share.busy}
      onPress={() =>
        uids.length ? share.run({ uids }) : toast.problem('Choose at least one colleague.')
      }
    />
  );
  return (
    <Sheet title="Share this note?" footer={confirm} onClose={onClose}>
      <Notice tone={isPrivate ? 'amber' : 'purple'} text={EFFECT[note.visibility]} />
      <Loaded read={colleagues}>
        {({ items }) => (
          <Stack>
            {items.map(({ uid, name, role }) =>
              note.sharedWith.includes(uid) ? (
                <Row
                  key={uid}
                  title={name}
                  subtitle={ROLE_LABELS[role]}
                  trailing={<Tag tone="green" text="Shared" />}
                />
              ) : (
                <ChoiceRow
                  key={uid}
                  role="checkbox"
                  title={name}
                  subtitle={ROLE_LABELS[role]}
                  chosen={uids.includes(uid)}
                  onPress={() => toggle(uid)}
                />
              ),
            )}
            {items.length === 0 && (
              <Text kind="quiet">This school has no other principals or coaches yet.</Text>
            )}
          </Stack>
        )}
      </Loaded>
      <Problem text={share.problem} />
    </Sheet>
  );
}
