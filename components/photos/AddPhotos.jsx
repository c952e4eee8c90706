import { LIMITS } from '@transom/domain/limits';
import { Linking } from 'react-native';
import { usePhotoPicker } from '@/hooks/usePhotos';
import { Button, TextButton } from '../Button';
import { Card } from '../Card';
import { Line } from '../Flow';
import { Problem } from '../forms/Field';
import { Panel } from '../Panel';
import { Text } from '../Text';
import { Photos } from './Photos';

const WHY_NEEDED = {
  camera:
    'Transom needs the camera to take the photo you want to attach. You can allow it in Settings.',
  gallery:
    'Transom needs your photo library to attach the photos you choose. You can allow it in Settings.',
};

export function AddPhotos({ owner, count, onKept, onPicking }) {
  const { pick, busy, denied, problem } = usePhotoPicker({ owner, count, onKept });
  function pickFrom(source) {
    const picking = pick(source);
    onPicking?.(picking);
  }
  return (
    <>
      {count < LIMITS.photosPerRecord ? (
        <Line wraps>
          <Button
            grows
            kind="outline"
            icon="camera-outline"
            title="Camera"
            busy={busy === 'camera'}
            onPress={() => pickFrom('camera')}
          />
          <Button
            grows
            kind="outline"
            icon="images-outline"
            title="Gallery"
            busy={busy === 'gallery'}
            onPress={() => pickFrom('gallery')}
          />
        </Line>
      ) : (
        <Text kind="small">{LIMITS.photosPerRecord} photos is the most that can be attached.</Text>
      )}
      <Problem text={problem} />
      {denied && (
        <Panel tone="amber" role="alert">
          <Text>{WHY_NEEDED[denied]}</Text>
          <TextButton snug title="Open Settings" onPress={() => Linking.openSettings()} />
        </Panel>
      )}
    </>
  );
}

/** The photos of a form's draft. */
export function DraftPhotos({ draft: { name, values, problems, change, waitFor } }) {
  const add = (id) => change(({ attachmentIds }) => ({ attachmentIds: [...attachmentIds, id] }));
  const remove = (id) =>
    change(({ attachmentIds }) => ({
      attachmentIds: attachmentIds.filter((other) => other !== id),
    }));
  return (
    <Card title="Photos">
      <Photos ids={values.attachmentIds} onRemove={remove} />
      <AddPhotos
        owner={name}
        count={values.attachmentIds.length}
        onKept={add}
        onPicking={waitFor}
      />
      <Problem text={problems.attachmentIds} />
    </Card>
  );
}
