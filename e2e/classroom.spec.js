import { readFile } from 'node:fs/promises';
import { LOGINS } from '../dev/workedExample.js';
import { itemsOf } from '../server/test/support/school.js';
import { expect, test } from './support/fixtures.js';

/** Each drawn bar's length on the 0 to 100 axis, from the canvas's own pixels. */
function measureBars(canvas) {
  const { width, height } = canvas;
  const { data } = canvas.getContext('2d').getImageData(0, 0, width, height);
  const isColored = ([red, green, blue]) =>
    Math.max(red, green, blue) - Math.min(red, green, blue) > 60;
  const lengths = [0];
  for (let y = 0; y < height; y += 1) {
    let end = width;
    while (end > 0 && !isColored(data.subarray((y * width + end - 1) * 4))) end -= 1;
    if (end > 0) lengths.push(Math.max(lengths.pop(), (100 * end) / width));
    else if (lengths.at(-1) > 0) lengths.push(0);
  }
  return lengths.filter(Boolean);
}

test('a principal signs in by mailed code and reads the four core sections', async ({
  phone,
  school,
}) => {
  await phone.open('/');
  await phone.signIn(LOGINS.principal);
  await phone.tap(/^Maple/);
  await expect(phone.text('Pre-K · Rosa Alvarez · 14 children · Stage 2')).toBeVisible();
  await expect(phone.card('Summary')).toContainText(
    'Brain scores rose since Fall. Memory is the lowest skill, and 4 children are below 50.',
  );

  await expect(phone.card('Growth')).toContainText(
    /\+11\.5%.*\+5\.8 points, same 10 children.*8 rose1 held1 fell/,
  );
  await expect(phone.card('Growth').getByRole('img')).toHaveAccessibleName(
    /Fall 50\.5, Winter 56\.3/,
  );

  const skills = phone.card('Skill development');
  await expect(skills.getByRole('button')).toContainText([
    'Memory+2.138.2',
    'Self-control+4.951.8',
    'Attention+7.154.6',
    'Language+7.667.2',
    'Motor+7.775.5',
  ]);
  const { skillScores } = await school.principal.get(`/classrooms/${school.rooms.Maple}`);
  await expect
    .poll(() => skills.locator('canvas').evaluate(measureBars))
    .toEqual(skillScores.map(({ value }) => expect.closeTo(value, 0)));

  await expect(phone.card('Recommended strategies')).toContainText(
    /Say it, show it, do it.*Memory averages 38\.2, and 7 of 12 are below 40.*What to look for/,
  );
  await phone.tap(/Small group/);
  await expect(phone.text('Mateo Ruiz, Theo Marsh, José Pérez and Zoë Lindqvist')).toBeVisible();

  await expect(phone.group('Below 50').getByRole('button')).toHaveText([
    /Mateo Ruiz.*31$/,
    /Theo Marsh.*Winter result invalid38Fall$/s,
    /José Pérez.*44$/,
    /Zoë Lindqvist.*49\.9$/,
  ]);
  await expect(phone.group('Fell 10 or more points').getByRole('button')).toHaveText([/−12/]);
  await expect(phone.group('No score yet').getByRole('button')).toHaveCount(1);
});

test('every figure opens what is behind it', async ({ phone, school }) => {
  await phone.open(`/classrooms/${school.rooms.Maple}`, school.principal);
  await expect(phone.card('Summary')).toContainText('Help firstMateo, Theo and 2 more');
  await phone.tap('Try Say it, show it, do it');
  await expect(phone.heading('Recommended strategies')).toBeInViewport();
  await phone.tap(/^4 of 13/);
  await expect(phone.heading('Needs improvement')).toBeInViewport();

  for (const [figure, title, content] of [
    ['1 fell', '1 child fell', '−12'],
    ['How it’s counted', 'How it’s counted', /Left out4.*Winter result invalid/],
    [/^Verbal:/, 'Verbal', 'Amara Okafor'],
    [/^Memory:/, 'Memory', /Three-finger retell.*Children, lowest first12/],
  ]) {
    await phone.tap(figure);
    await expect(phone.sheet(title)).toContainText(content);
    await phone.tap('Close');
  }

  await phone.tap(/^Mateo Ruiz/, phone.group('Below 50'));
  await expect(phone.card('Brain score').getByRole('img')).toHaveAccessibleName(
    /Fall 24, Winter 31/,
  );
  await expect(phone.card('Executive function')).toContainText('Inhibitory control+522');
  await expect(phone.card('This week’s activities').getByRole('button')).toHaveCount(3);
});

test('search and the grade filter narrow the children and leave the figures alone', async ({
  phone,
  school,
}) => {
  const listed = phone.card('Children').getByRole('group').getByRole('button');
  await phone.open(`/classrooms/${school.rooms.Maple}`, school.principal);
  await phone.type('Search by name', "o'connell");
  await expect(listed).toHaveText([/Liam O’Connell/]);
  await phone.type('Search by name', 'JOSE');
  await expect(listed).toHaveText([/José Pérez/]);
  await expect(phone.card('Growth')).toContainText('+11.5%');

  await phone.open(`/classrooms/${school.rooms.Cedar}`);
  await phone.tap('All grades');
  await phone.choose(/^K/);
  const inCedar = await itemsOf(school.principal, `/students?classroomId=${school.rooms.Cedar}`);
  await expect(listed).toHaveCount(inCedar.filter(({ grade }) => grade === 'K').length);
  await expect(phone.card('Growth')).toContainText('−1.9%');
});

test('rooms with one period, no results and no children each say so', async ({ phone, school }) => {
  await phone.open(`/classrooms/${school.rooms.Willow}`, school.principal);
  await expect(phone.card('Growth')).toContainText('Baseline recorded');
  await phone.tap('Compare periods');
  await phone.choose(/^Fall to Winter/);
  await expect(phone.card('Growth')).toContainText('Only 2 children');

  await phone.open(`/classrooms/${school.rooms.Aspen}`);
  await expect(phone.card('Needs improvement')).toContainText('Nobody assessed yet');
  await phone.open(`/classrooms/${school.rooms.Birch}`);
  await expect(phone.heading('No children yet')).toBeVisible();
});

test('a focus is set, looked for on a walkthrough, and shown before and after', async ({
  page,
  phone,
  school,
}) => {
  await phone.open(`/classrooms/${school.rooms.Maple}`, school.principal);
  await phone.tap('Make this the focus');
  await phone.tap('Set the focus');
  await expect(phone.card('Focus')).toContainText(
    /Say it, show it, do it.*The Memory mean started at 38\.2/,
  );

  await phone.tap('Start walkthrough');
  await phone.rate({ Time: 3, Environment: 3, Materials: 3, Instruction: 2, Interactions: 3 });
  await phone.answerRequired();
  await expect(phone.card(/^Focus:/)).toContainText('two directions with a picture for each');
  await phone.choose('Partly', phone.card(/^Focus:/));
  await phone.tap('Continue to review');
  await phone.tap('Submit walkthrough');
  await expect
    .poll(() => itemsOf(school.principal, '/walkthroughs'))
    .toMatchObject([{ level: 'High', focusSeen: 'partly' }]);

  const roster = await itemsOf(school.principal, `/students?classroomId=${school.rooms.Maple}`);
  await school.import(
    'results',
    'student_id,period,date,brain_score,skill: Memory',
    ...roster.map(({ studentNumber }) => `${studentNumber},Spring,2027-04-20,60,47`),
  );
  await phone.tap('Back');
  await expect(phone.card('Focus')).toContainText(
    /38\.2Before · Winter47After · Spring.*partly on 1/,
  );

  await phone.tap('End focus');
  await phone.tap('End focus', phone.sheet('End this focus?'));
  await expect(phone.card('Focus')).toHaveCount(0);
  await phone.tap(/^Detailed profile/);
  await expect(phone.card('Classroom journey')).toContainText('Focus: Say it, show it, do it');
  await expect(page).toHaveURL(/details$/);
});

test('the brief downloads, with names only on request, and needs a connection', async ({
  context,
  page,
  phone,
  school,
}) => {
  async function downloadBrief() {
    const [request, download] = await Promise.all([
      page.waitForRequest(/brief\.pdf/),
      page.waitForEvent('download'),
      phone.tap('Download the brief'),
    ]);
    expect(download.suggestedFilename()).toBe('maple-brief.pdf');
    expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-.*%%EOF\s*$/s);
    return new URL(request.url()).search;
  }
  await phone.open(`/classrooms/${school.rooms.Maple}`, school.principal);
  await phone.tap('Share a one-page brief');
  expect(await downloadBrief()).toBe('');

  await phone.tap('Share a one-page brief');
  await phone.tick(/^Include children’s names/);
  expect(await downloadBrief()).toBe('?names=true');

  await expect(page.locator('canvas')).toBeVisible();
  await context.setOffline(true);
  await expect(phone.text(/^Offline/)).toBeVisible();
  await phone.tap('Share a one-page brief');
  await expect(phone.text('This needs a connection.')).toBeVisible();
});
