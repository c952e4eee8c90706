import { expect } from '@playwright/test';
import { rememberSignIn } from '../../dev/testing/browser.js';

const isApi = ({ pathname, protocol }) => protocol === 'http:' && !pathname.startsWith('/app');

/** What a user can do and see, by role and name. */
export function phoneFor(page, server) {
  const named =
    (role) =>
    (name, within = page) =>
      within.getByRole(role, { name, exact: true });
  const pressing = (role) => (name, within) => named(role)(name, within).click();
  const phone = {
    button: named('button'),
    card: named('region'),
    group: named('group'),
    sheet: named('dialog'),
    heading: named('heading'),
    text: (text) => page.getByText(text).filter({ visible: true }),
    field: (label) =>
      page
        .getByLabel(label, { exact: true })
        .and(page.locator('input, textarea'))
        .filter({ visible: true }),
    tap: pressing('button'),
    tab: pressing('tab'),
    choose: pressing('radio'),
    tick: pressing('checkbox'),
    type: (label, text) => phone.field(label).fill(text),

    async open(path, caller) {
      if (caller) await rememberSignIn(page, caller);
      await page.goto(`${server.url}/app${path}`);
    },

    async askForCode(email) {
      await phone.type('School email', email);
      await phone.tap('Email me a code');
      return phone.nextCode();
    },

    async nextCode() {
      await expect.poll(() => server.codes).toHaveLength(1);
      return server.codes.pop();
    },

    signIn: async (email) => phone.type('Six-digit code', await phone.askForCode(email)),

    async signOut() {
      await phone.tap('Settings');
      await phone.tap('Sign out');
      await phone.tap('Sign out', phone.sheet('Sign out?'));
    },

    /** The server is out of reach, while the app itself can still start, as an installed one does. */
    loseSignal: () => page.route(isApi, (route) => route.abort('internetdisconnected')),
    regainSignal: () => page.unroute(isApi),

    async attach(buffer, mimeType = 'image/jpeg') {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), phone.tap('Gallery')]);
      await chooser.setFiles({ name: 'picture.jpg', mimeType, buffer });
    },

    async rate(ratings) {
      for (const [domain, rating] of Object.entries(ratings)) {
        await phone.choose(new RegExp(`^${rating}`), named('radiogroup')(domain));
      }
    },

    async answerRequired() {
      await phone.tab('Part B · Questions');
      const questions = page
        .getByRole('group')
        .filter({ has: page.getByText('Required', { exact: true }) });
      await expect(questions).not.toHaveCount(0);
      for (const question of await questions.all()) {
        const choices = question.getByRole('radio');
        if (await choices.count()) await choices.first().click();
        else await question.getByRole('textbox').fill('Circle time');
      }
    },
  };
  return phone;
}
