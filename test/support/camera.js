import { readFileSync } from 'node:fs';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

export const PICTURE = readFileSync(require.resolve('@/assets/favicon.png'));

/** Lets the camera and the gallery give one picture. Returns the native image that shrinks it. */
export function offerPicture(details) {
  const [picked, saved] = ['picked.heic', 'shrunk.jpg'].map(
    (name) => new File(Paths.cache, name).uri,
  );
  new File(picked).write(PICTURE);
  const assets = [{ uri: picked, width: 4032, height: 3024, ...details }];
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({ assets });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets });

  const image = {
    assets,
    picked,
    saved,
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: async () => image,
    saveAsync: jest.fn(async () => {
      new File(saved).write(PICTURE);
      return { uri: saved };
    }),
  };
  ImageManipulator.manipulate.mockReturnValue(image);
  return image;
}
