import { NOT_A_PHOTO, PHOTO_TOO_LARGE } from '@transom/domain/forms';
import { LIMITS } from '@transom/domain/limits';

import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { ROUTES } from '@/config/routes';
import { newId } from '@/utils/newId';
import { createPhotoBox } from './photoBox';

const LONGEST_SIDE = 2048;

export class PermissionDenied extends Error {}

function notAPhoto() {
  throw new Error(NOT_A_PHOTO);
}

async function choose(source, most) {
  const fromCamera = source === 'camera';
  const ask = fromCamera ? requestCameraPermissionsAsync : requestMediaLibraryPermissionsAsync;
  if (!(await ask()).granted) throw new PermissionDenied();
  const { assets } = await (fromCamera
    ? launchCameraAsync()
    : launchImageLibraryAsync({ allowsMultipleSelection: true, selectionLimit: most }).catch(
        notAPhoto,
      ));
  return assets ?? [];
}

/** iPhones give HEIC, and a full-size picture is slow to send from a classroom. */
async function asJpeg({ uri, width, height }) {
  const editing = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) {
    editing.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const image = await editing.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  // Ten decoded pictures left to the garbage collector can exhaust a phone's memory.
  editing.release();
  image.release();
  return jpeg;
}

export function createPhotos(call) {
  const unsent = createPhotoBox('unsent-photos', { lasting: true });
  const seen = createPhotoBox('seen-photos', { lasting: false });

  return {
    unsent,
    forgetSeen: () => seen.keepOnly([]),

    /** Opens the camera or gallery, and calls `onKept` with the id of each photo once it is safe. */
    async pick(source, most, onKept) {
      for (const asset of (await choose(source, most)).slice(0, most)) {
        // Nobody can make their camera's picture smaller, and it is about to be shrunk.
        const tooLarge = source !== 'camera' && asset.fileSize > LIMITS.photoBytes;
        if (tooLarge) throw new Error(PHOTO_TOO_LARGE);
        const { uri } = await asJpeg(asset).catch(notAPhoto);
        const id = newId();
        await unsent.keepFile(id, uri);
        await onKept(id);
      }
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
