import { ROUTES } from '@/config/routes';
import { createPhotoBox } from './photoBox';

export function createPhotos(call) {
  const unsent = createPhotoBox('unsent-photos', { lasting: true });
  const seen = createPhotoBox('seen-photos', { lasting: false });

  return {
    unsent,
    forgetSeen: () => seen.keepOnly([]),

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
