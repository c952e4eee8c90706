import { createStore, delMany, get, keys, set } from 'idb-keyval';

export const dropTemporaryFile = (uri) => URL.revokeObjectURL(uri);

/** Photos kept in the browser by id. They are too large for its local storage. */
export function createPhotoBox(name) {
  const store = createStore(`transom-${name}`, 'photos');
  const keep = (id, content) => set(id, new Blob([content], { type: 'image/jpeg' }), store);

  return {
    async takeFile(id, uri) {
      await keep(id, await (await fetch(uri)).blob());
      dropTemporaryFile(uri);
    },
    keepBytes: keep,
    async uri(id) {
      const blob = await get(id, store);
      return blob ? URL.createObjectURL(blob) : null;
    },
    formPart: (id) => get(id, store),
    async keepOnly(ids) {
      const unwanted = (await keys(store)).filter((id) => !ids.includes(id));
      await delMany(unwanted, store);
    },
  };
}
