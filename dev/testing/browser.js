import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder) => NAMES.map((name) => join(folder, name)));
const executablePath = process.env.CHROMIUM_PATH || onPath.find(existsSync);

/** Playwright's options for the installed Chromium, or else an installed Chrome, kept off the network. */
export const CHROMIUM = {
  ...(executablePath ? { executablePath } : { channel: 'chrome' }),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
};

/** Makes a page's first load find `caller` signed in to their school, as after an earlier launch. */
export async function rememberSignIn(page, caller) {
  const signedIn = {
    token: caller.token,
    profile: await caller.get('/me'),
    environmentId: caller.headers['x-environment'],
  };
  await page.addInitScript((session) => {
    if (sessionStorage.getItem(session.token)) return;
    sessionStorage.setItem(session.token, 'used');
    localStorage.setItem('transom.session.current', JSON.stringify(session));
  }, signedIn);
}
