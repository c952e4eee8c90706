import { readFileSync } from 'node:fs';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

export const PICTURE = readFileSync(require.resolve('@/assets/favicon.png'));

/** Lets the camera and the gallery give one picture. Returns the native image that shrinks it. */
export function offerPicture(details) {
  const assets = [{ uri: 'file:///picked.heic', width: 4032, height: 3024, ...details }];
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({ assets });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets });

  const saved = new File(Paths.cache, 'shrunk.jpg');
  saved.write(PICTURE);
  const image = {
    saved,
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: async () => image,
    saveAsync: jest.fn(async () => saved),
  };
  ImageManipulator.manipulate.mockReturnValue(image);
  return image;
}
