import { ROUTES } from '@/config/routes';
import { RequestFailure } from './api';

const usualCalls = (routes) => ({
  create: () => ['POST', routes.list()],
  edit: ({ recordId }) => ['PATCH', routes.one(recordId)],
  remove: ({ recordId }) => ['DELETE', routes.one(recordId)],
});

/** The request for each kind of queued item and each action on it. */
const CALLS = {
  note: usualCalls(ROUTES.notes),
  walkthrough: usualCalls(ROUTES.walkthroughs),
  observation: usualCalls(ROUTES.observations),
  comment: usualCalls(ROUTES.comments),
  incident: {
    ...usualCalls(ROUTES.incidents),
    remove: ({ recordId }) => ['POST', ROUTES.incidents.one(recordId, 'withdraw')],
  },
  response: { create: ({ parentId }) => ['POST', ROUTES.observations.one(parentId, 'responses')] },
  photo: { create: ({ parentId }) => ['PATCH', ROUTES.observations.one(parentId)] },
};

const SIGNED_OUT = { code: 'unauthorized', message: 'Sign in to send this.' };

/** Makes the outbox's `send`: an item's photos and then the item, as its author, to its school. */
export const createSender =
  ({ request, currentSession, unsentPhotos }) =>
  async (item) => {
    const signedIn = currentSession();
    if (signedIn?.profile.uid !== item.uid) throw new RequestFailure(401, SIGNED_OUT);
    const sender = { token: signedIn.token, environmentId: item.environmentId };

    for (const id of item.photoIds) {
      // A photo that isn't on this phone came from the server in the first place.
      const file = await unsentPhotos.formPart(id);
      if (!file) continue;
      const form = new FormData();
      form.append('id', id);
      form.append('file', file);
      await request(ROUTES.attachments.list(), { ...sender, method: 'POST', form });
    }

    const [method, path] = CALLS[item.kind][item.action](item);
    await request(path, { ...sender, method, body: item.body }).catch((failure) => {
      if (!(item.action === 'remove' && failure.status === 404)) throw failure;
    });
  };
