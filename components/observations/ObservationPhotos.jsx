import { useViewer } from '@/contexts/ViewerContext';
import { useQueue, useUnsent } from '@/hooks/useOutbox';
import { Card } from '../Card';
import { Refused } from '../outbox/Refused';
import { UnsentTag } from '../outbox/UnsentTag';
import { AddPhotos } from '../photos/AddPhotos';
import { Photos } from '../photos/Photos';
import { Text } from '../Text';

export function ObservationPhotos({ observation: { id: parentId, attachmentIds, classroomName } }) {
  const { isPrincipal } = useViewer();
  const queue = useQueue('photo');
  const queued = useUnsent('photo').filter(({ unsent }) => unsent.parentId === parentId);
  const ids = [...new Set([...attachmentIds, ...queued.map(({ id }) => id)])];
  const add = (id) =>
    queue({
      recordId: id,
      parentId,
      photoIds: [id],
      body: { addAttachmentIds: [id] },
      shown: { classroomName },
    });
  return (
    <Card title="Photos" aside={<UnsentTag item={queued[0]?.unsent} />}>
      <Photos ids={ids} />
      {queued.map(({ id, unsent }) => (
        <Refused key={id} item={unsent} />
      ))}
      {isPrincipal ? (
        <AddPhotos owner={parentId} count={ids.length} onKept={add} />
      ) : (
        ids.length === 0 && <Text kind="quiet">No photos.</Text>
      )}
    </Card>
  );
}
