import { Directory, File, Paths } from 'expo-file-system';

/** The picker leaves its copy of a picture in the app's cache, where it would outlive a sign-out. */
export function dropTemporaryFile(uri) {
  const file = new File(uri);
  if (uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}

/** Photos kept on the phone by id. The system may empty a box that isn't `lasting`. */
export function createPhotoBox(name, { lasting }) {
  function folder() {
    const directory = new Directory(lasting ? Paths.document : Paths.cache, name);
    directory.create({ idempotent: true });
    return directory;
  }
  const fileOf = (id) => new File(folder(), `${id}.jpg`);
  const existing = (id) => (fileOf(id).exists ? fileOf(id) : null);

  return {
    takeFile: (id, uri) => new File(uri).move(fileOf(id)),
    keepBytes: async (id, bytes) => fileOf(id).write(bytes),
    uri: async (id) => existing(id)?.uri ?? null,
    formPart: async (id) => existing(id),
    async keepOnly(ids) {
      const wanted = ids.map((id) => `${id}.jpg`);
      for (const file of folder().list()) if (!wanted.includes(file.name)) file.delete();
    },
  };
}
