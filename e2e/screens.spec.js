import { AxeBuilder } from '@axe-core/playwright';
import { itemsOf } from '../server/test/support/school.js';
import { expect, test } from './support/fixtures.js';

const WCAG_A_AND_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Each stop is an address, then the controls that lead on to its other states and its sheets. */
async function tourFor(caller) {
  const { classrooms } = await caller.get('/directory');
  const roomId = (name) => classrooms.find((room) => room.name === name).id;
  const children = classrooms.flatMap((room) => room.children);
  const [longestName] = children.toSorted((a, b) => b.displayName.length - a.displayName.length);
  const first = async (list, fits = () => true) =>
    `${list.split('?')[0]}/${(await itemsOf(caller, list)).find(fits).id}`;
  const maple = `/classrooms/${roomId('Maple')}`;
  const note = await first('/notes?scope=mine', ({ attachmentIds }) => attachmentIds.length);
  const [{ studentId }] = await itemsOf(caller, '/recommendations');
  return [
    ['/', ['tap', /^Program models|^FOI by domain/]],
    ['/', ['choose', 'NM'], ['tap', 'Needs attention first']],
    [maple, ['tab', 'Walkthroughs'], ['tab', 'Observations'], ['tap', 'Share a one-page brief']],
    [
      maple,
      ['tap', /^Memory:/],
      ['tap', 'Close'],
      ['tap', 'How it’s counted'],
      ['tap', 'Close'],
      ['tap', 'Make this the focus'],
    ],
    ...['Cedar', 'Willow', 'Sycamore', 'Aspen', 'Birch'].map((name) => [
      `/classrooms/${roomId(name)}`,
    ]),
    [`/classrooms/${roomId('Cedar')}/details`],
    [`/students/${longestName.id}`],
    [`/students/${studentId}`, ['tap', 'See all']],
    ['/behavior', ['choose', 'Incidents'], ['choose', /^Enrolled/], ['tap', /^Theo Marsh/]],
    [await first('/requests?state=pending'), ['tap', 'Decline']],
    [await first('/recommendations'), ['tap', 'Version history']],
    [await first('/incidents')],
    [await first('/walkthroughs', ({ commentCount }) => commentCount)],
    [await first('/observations')],
    [
      note,
      ['tap', /^Photo 1/],
      ['tap', 'Close'],
      ['tap', 'Share'],
      ['tap', 'Close'],
      ['tap', 'Edit'],
    ],
    [
      `/write/walkthrough?classroomId=${roomId('Cedar')}`,
      ['tab', 'Review'],
      ['tap', 'Submit walkthrough'],
      ['tab', /^Part B/],
    ],
    [`/write/observation?classroomId=${roomId('Maple')}`],
    ['/write/incident', ['tap', 'Save incident'], ['tap', /^Child:/]],
    ['/periods', ['tap', /^[1-9]\d* Pending/]],
    ['/settings', ['tap', /^Switch school/], ['tap', 'Close'], ['tap', 'Sign out']],
    ...['/notes', '/notifications', '/walkthroughs', '/requests', '/write/request', '/unsent'].map(
      (path) => [path],
    ),
  ];
}

/** The text and controls that stick out of the window sideways, and controls too small for a thumb. */
function findMisfits() {
  const scrolls = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || scrolls(element.parentElement));
  return [
    ...document.querySelectorAll('[dir=auto], button, input, [role=tab], [role=radio]'),
  ].flatMap((element) => {
    const { left, right, width, height } = element.getBoundingClientRect();
    const sticksOut = (left < 0 || right > innerWidth) && !scrolls(element);
    const tooSmall =
      !element.matches('div[dir=auto], h1, h2, h3') && Math.min(width, height) < 43.5;
    return width > 0 && (sticksOut || tooSmall) ? [element.textContent || element.ariaLabel] : [];
  });
}

async function inspect(page, name) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.mouse.move(0, 0);
  await page.evaluate(() =>
    Promise.all([
      document.fonts.ready,
      ...document.getAnimations().map(({ finished }) => finished),
    ]),
  );
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_A_AND_AA)
    .setLegacyMode()
    .analyze();
  expect
    .soft(
      violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
      ),
      name,
    )
    .toEqual([]);
  expect.soft(await page.evaluate(findMisfits), name).toEqual([]);
}

for (const width of [320, 1280]) {
  test(`every screen is accessible and fits at ${width} px`, async ({ page, phone, sample }) => {
    test.setTimeout(600_000);
    await page.setViewportSize({ width, height: 800 });
    await phone.open('/');
    await inspect(page, 'sign-in');
    const code = await phone.askForCode('principal@example.org');
    await inspect(page, 'code');
    await phone.type('Six-digit code', code);
    await expect(phone.heading('Choose a school')).toBeVisible();
    await inspect(page, 'school picker');
    await phone.tap(/^Riverbend/);
    await expect(phone.heading('Dashboard')).toBeVisible();

    for (const [path, ...steps] of await tourFor(await sample())) {
      await phone.open(path);
      await inspect(page, path);
      for (const [action, name] of steps) {
        await phone[action](name);
        if (name !== 'Close') await inspect(page, `${path} ${name}`);
      }
    }
  });
}

test('long names, unbroken words and a year of many periods fit a small phone', async ({
  page,
  phone,
  school,
}) => {
  const room = 'Supercalifragilisticexpialidocious Dual-Language Kindergarten';
  const checks = ['10', '11', '12', '13', '14', '15'].map((day) => [
    `October progress check ${day}`,
    `2026-10-${day}`,
  ]);
  await school.import('classrooms', 'classroom,grade,program_model', `${room},K,Startup`);
  await school.import(
    'students',
    'student_id,name,classroom',
    `9,Ada ${'Wolfeschlegel'.repeat(3)},${room}`,
  );
  await school.import(
    'periods',
    'period,start,end',
    ...checks.map(([name, day]) => `${name},${day},${day}`),
  );
  await school.import(
    'results',
    'student_id,period,date,brain_score',
    ...checks.map((check, index) => `9,${check},${30 + 2 * index}`),
  );
  await school.principal.post('/notes', { title: 'W'.repeat(100) });
  const rooms = await school.idsBy('name', '/classrooms');
  const children = await school.idsBy('studentNumber', '/students');

  await page.setViewportSize({ width: 320, height: 800 });
  for (const path of ['/', '/notes', `/classrooms/${rooms[room]}`, `/students/${children[9]}`]) {
    await phone.open(path, school.principal);
    await inspect(page, path);
  }
});

test('a new school shows an empty state on every screen', async ({ page, phone, sample }) => {
  const principal = await sample('principal', 'lakeside');
  for (const [path, title, segment] of [
    ['/', 'No classrooms yet'],
    ['/behavior', 'No requests waiting'],
    ['/behavior', 'Nobody is enrolled', 'Enrolled'],
    ['/behavior', 'No incidents', 'Incidents'],
    ['/notes', 'No notes'],
    ['/notifications', 'No notifications'],
    ['/periods', 'No periods yet'],
    ['/walkthroughs', 'No walkthroughs yet'],
  ]) {
    await phone.open(path, principal);
    if (segment) await phone.choose(segment);
    await expect(phone.heading(title)).toBeVisible();
    await inspect(page, title);
  }
});

test('a screen loads with one request, and a failed load offers Retry', async ({
  page,
  phone,
  school,
}) => {
  const unavailable = { status: 503, json: { code: 'unavailable', message: 'Try again soon.' } };
  // With no dashboard nothing is fetched ahead, so every request counted is the screen's own.
  await page.route('**/dashboard', (route) => route.fulfill(unavailable));
  const asked = [];
  page.on(
    'request',
    (request) => request.resourceType() === 'fetch' && asked.push(new URL(request.url()).pathname),
  );
  // The others are made once at launch.
  const isForScreen = (path) => !/^\/(app\/|config|me|notifications|dashboard)/.test(path);
  const room = `/classrooms/${school.rooms.Maple}`;
  const child = `/students/${school.children['0106']}`;
  for (const [path, card, route = path] of [
    [room, 'Behavior insights', `${room}/profile`],
    [`${room}/details`, 'FOI history'],
    [child, 'BOM reports', `${child}/profile`],
    ['/periods', 'Spring'],
  ]) {
    await phone.open(path, school.principal);
    await expect(phone.card(card)).toBeVisible();
    expect(asked.splice(0).filter(isForScreen)).toEqual([route]);
  }

  await page.route('**/walkthroughs?mine=true', (route) => route.fulfill(unavailable), {
    times: 1,
  });
  await phone.open('/walkthroughs');
  await expect(phone.heading('This couldn’t be loaded')).toBeVisible();
  await phone.tap('Retry');
  await expect(phone.heading('No walkthroughs yet')).toBeVisible();
});
