import { z } from 'zod';
import { ANYONE, OWN_ACCOUNT } from '../access/permissions.js';
import { ORDER, pageOfList, readPage } from '../db/paging.js';
import { filledTextUpTo, listQuery, route, textUpTo } from '../http/schemas.js';
import { codeMessage } from './mail.js';
import { readUserProfile, selectColleagues } from './queries.js';
import { endSession, savePushToken, startSession } from './sessions.js';
import { issueCode, redeemCode } from './signInCodes.js';

const email = textUpTo(254).toLowerCase().regex(z.regexes.email, 'must be an email address');
const codeRequest = z.object({ email });
const codeAnswer = z.object({ email, code: textUpTo(20) });
const pushToken = z.object({ token: filledTextUpTo(600), platform: z.enum(['ios', 'android']) });

export async function accountRoutes(app) {
  const { db, mailer } = app;

  app.post(
    '/auth/code',
    route(ANYONE, 'Email a one-time code', { body: codeRequest }),
    async ({ body, log }) => {
      const code = await issueCode(db, body.email);
      // Not awaited: neither the wait nor a failure may show that the address has an account.
      if (code) {
        mailer
          .send(codeMessage(body.email, code))
          .catch((err) =>
            log.error({ err }, 'A sign-in code could not be mailed. Check SMTP_URL.'),
          );
      }
      return { message: 'If this address has an account, a code is on its way.' };
    },
  );

  app.post(
    '/auth/verify',
    route(ANYONE, 'Trade a code for a session', { body: codeAnswer }),
    async ({ body }) => {
      const uid = await redeemCode(db, body.email, body.code);
      return { token: await startSession(db, uid), profile: await readUserProfile(db, { uid }) };
    },
  );

  app.post('/auth/sign-out', route(OWN_ACCOUNT, 'End this session'), async ({ viewer }) => {
    await endSession(db, viewer);
    return { message: 'Signed out.' };
  });

  app.get('/me', route(OWN_ACCOUNT, 'The signed-in user'), ({ viewer }) =>
    readUserProfile(db, viewer),
  );

  app.put(
    '/me/push-token',
    route(OWN_ACCOUNT, 'Register this phone for push', { body: pushToken }),
    async ({ viewer, body }) => {
      await savePushToken(db, viewer, body);
      return readUserProfile(db, viewer);
    },
  );

  app.get(
    '/environments',
    route(OWN_ACCOUNT, 'The user’s environments', { querystring: listQuery() }),
    async ({ viewer, query }) =>
      pageOfList((await readUserProfile(db, viewer)).environments, query),
  );

  app.get(
    '/colleagues',
    route('readSchool', 'The other principals and coaches', { querystring: listQuery() }),
    ({ viewer, query }) => readPage(db, selectColleagues(viewer), ORDER.byName, query),
  );
}
