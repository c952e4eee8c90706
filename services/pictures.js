import { NOT_A_PHOTO, PHOTO_TOO_LARGE } from '@transom/domain/forms';
import { LIMITS } from '@transom/domain/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

const LONGEST_SIDE = 2048;

export class PermissionDenied extends Error {}

function notAPhoto() {
  throw new Error(NOT_A_PHOTO);
}

/** The pictures chosen from a `source`, the "camera" or the "gallery". */
export async function choosePictures(source, most) {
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

/** The pictures of a choice during which Android closed the app. */
export const interruptedPictures = async () => (await getPendingResultAsync())?.assets ?? [];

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
  return jpeg.uri;
}

/** iPhones give HEIC, and a full-size picture is slow to send from a classroom. */
export async function shrink(picture, source) {
  // Nobody can make their camera's picture smaller.
  if (source !== 'camera' && picture.fileSize > LIMITS.photoBytes) throw new Error(PHOTO_TOO_LARGE);
  return asJpeg(picture).catch(notAPhoto);
}
