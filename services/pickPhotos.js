// A `target` says who photos are for: its `owner`, the `most` it takes, and `onKept(id)` for each.
import { newId } from '@/utils/newId';
import { dropTemporaryFile } from './photoBox';
import { choosePictures, interruptedPictures, shrink } from './pictures';

const CAMERA_OWNER = 'transom.cameraOwner';

async function keep(photos, pictures, source, { most, onKept }) {
  try {
    for (const picture of pictures.slice(0, most)) {
      const id = newId();
      await photos.unsent.takeFile(id, await shrink(picture, source));
      await onKept(id);
    }
  } finally {
    pictures.forEach(({ uri }) => dropTemporaryFile(uri));
  }
}

export async function pickPhotos({ photos, storage }, source, target) {
  if (source === 'camera') await storage.setItem(CAMERA_OWNER, target.owner);
  const pictures = await choosePictures(source, target.most).finally(() =>
    storage.removeItem(CAMERA_OWNER),
  );
  await keep(photos, pictures, source, target);
}

/** Android may close the app while the camera is open. The photo then waits for its owner. */
export async function resumePicking({ photos, storage }, target) {
  if ((await storage.getItem(CAMERA_OWNER)) !== target.owner) return;
  await storage.removeItem(CAMERA_OWNER);
  await keep(photos, await interruptedPictures(), 'camera', target);
}
