import { test as base, expect } from '@playwright/test';
import { createMailer } from '@transom/server/account/mail';
import { loadSampleActivity } from '../../dev/samples/activity/index.js';
import { loadSamples } from '../../dev/samples/loadSamples.js';
import { startMailListener } from '../../dev/standIns/mailListener.js';
import { buildFolder } from '../../dev/testing/builds.js';
import { startTestServer } from '../../dev/testing/testServer.js';
import { addSchool } from '../../server/test/support/school.js';
import { PROJECTS } from './builds.js';
import { phoneFor } from './phone.js';

export { expect };

export const test = base.extend({
  entry: ['production', { option: true }],

  /** The real server on a throw-away database. It sends real mail, and `codes` holds what arrived. */
  async server({ entry }, provide) {
    const codes = [];
    const mail = await startMailListener({ onCode: ({ code }) => codes.push(code) });
    const mailer = createMailer({ SMTP_URL: mail.url, MAIL_FROM: 'transom@example.org' });
    const server = await startTestServer({ mailer, webRoot: buildFolder(PROJECTS[entry]) });
    await provide({
      ...server,
      codes,
      url: await server.app.listen({ host: '127.0.0.1', port: 0 }),
    });
    server.app.server.closeAllConnections();
    await Promise.all([server.stop(), mail.close()]);
  },

  /** The worked example. */
  school: async ({ server }, provide) => provide(await addSchool(server, 'riverbend')),

  /** Loads the sample schools, and gives a caller in one of them. */
  async sample({ server }, provide) {
    await loadSamples(server.db);
    await loadSampleActivity(server.app);
    await provide((login = 'principal', name = 'riverbend') =>
      server.as(`${login}@example.org`, `sample-${name}`),
    );
  },

  /** The app in a page whose console must stay clean. */
  async phone({ page, server }, provide) {
    const complaints = [];
    page.on('pageerror', (error) => complaints.push(error.stack));
    page.on('console', (line) => {
      // The browser itself reports every refused request, and its software graphics driver's hiccups.
      const fromBrowser = /^Failed to load resource|GL Driver Message|software WebGL/.test(
        line.text(),
      );
      if (['error', 'warning'].includes(line.type()) && !fromBrowser) complaints.push(line.text());
    });
    await provide(phoneFor(page, server));
    expect(complaints).toEqual([]);
  },
});
