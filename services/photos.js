import { ROUTES } from '@/config/routes';
import { newId } from '@/utils/newId';
import { createPhotoBox, dropTemporaryFile } from './photoBox';
import { choosePictures, interruptedPictures, shrink } from './photoPicker';

const CAMERA_OWNER = 'transom.cameraOwner';

/** A `target` says who photos are for: its `owner`, the `most` it takes, and `onKept(id)` for each. */
export function createPhotos({ call, storage }) {
  const unsent = createPhotoBox('unsent-photos', { lasting: true });
  const seen = createPhotoBox('seen-photos', { lasting: false });

  async function keep(pictures, source, { most, onKept }) {
    try {
      for (const picture of pictures.slice(0, most)) {
        const id = newId();
        await unsent.takeFile(id, await shrink(picture, source));
        await onKept(id);
      }
    } finally {
      pictures.forEach(({ uri }) => dropTemporaryFile(uri));
    }
  }

  return {
    unsent,
    forgetSeen: () => seen.keepOnly([]),

    async pick(source, target) {
      if (source === 'camera') await storage.setItem(CAMERA_OWNER, target.owner);
      const pictures = await choosePictures(source, target.most).finally(() =>
        storage.removeItem(CAMERA_OWNER),
      );
      await keep(pictures, source, target);
    },

    /** Android may close the app while the camera is open. The photo then waits for its owner. */
    async resume(target) {
      if ((await storage.getItem(CAMERA_OWNER)) !== target.owner) return;
      await storage.removeItem(CAMERA_OWNER);
      await keep(await interruptedPictures(), 'camera', target);
    },

    /** A local address for a photo, fetching it first if this phone has never shown it. */
    async locate(id, size) {
      const name = `${id}-${size}`;
      const local = (await unsent.uri(id)) ?? (await seen.uri(name));
      if (local) return local;
      await seen.keepBytes(
        name,
        await call(`${ROUTES.attachments.one(id)}?size=${size}`, { bytes: true }),
      );
      return seen.uri(name);
    },
  };
}
