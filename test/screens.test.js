import { fireEvent, screen, within } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { ScrollView } from 'react-native';
import { tone } from '@/constants/theme';
import { holdPhone } from './support/phone';
import { openServer, PRINCIPAL, RIVERBEND } from './support/server';
import { openModals, see, seeNo, tap, type } from './support/user';

const server = openServer();
const phone = holdPhone(server);

/** Opens a sheet, finds its content and closes it. */
async function peek(opener, ...content) {
  await tap(opener);
  await see(...content);
  await tap('Close');
}

/** Opens a screen, finds its content and comes back. */
async function visit(opener, ...content) {
  await tap(opener);
  await see(...content);
  await tap('Back');
}

/** Jest lays nothing out, so a chart is told its size. */
function layOutCharts() {
  const nativeEvent = { layout: { x: 0, y: 0, width: 300, height: 50 } };
  const isCard = ({ type, props }) => type === 'View' && props['aria-label'];
  for (const card of screen.root.findAll(isCard, { deep: false })) {
    for (const view of card.findAll(({ type, props }) => type === 'View' && props.onLayout)) {
      fireEvent(view, 'layout', { nativeEvent });
    }
  }
  return screen.root.findAllByType('skRRect').map(({ props }) => props);
}

test('the dashboard filters, sorts and searches its rooms', async () => {
  await phone.openAs(PRINCIPAL);
  await see('Riverbend Early Learning', 'Neurocognitive age', 'Cedar');
  await peek('Program models', 'Assessed in Round 3');
  await tap('Needs attention first', 'By name');
  expect(screen.getAllByText(/^(Aspen|Cedar)$/)[0]).toHaveTextContent('Aspen');
  await tap('Search rooms');
  await type('Search rooms', 'ines');
  await see('Hazel');
  await seeNo('Aspen');
  await tap('RSG');
  await see('No matching classrooms');
  await seeNo('Neurocognitive age');
  await tap('Close search');
  await visit('My walkthroughs', 'Every room, newest first', 'Maple');
});

test('a room shows its figures, and the children behind each', async () => {
  await phone.openAs(PRINCIPAL);
  await tap('Maple');
  await see(/Memory is the lowest skill/, 'Recommended strategies', 'Needs improvement');

  const room = (await server.list('/classrooms')).find(({ name }) => name === 'Maple');
  const { skillScores } = await server.get(`/classrooms/${room.id}/profile`);
  const fills = [tone.red.fill, tone.amber.fill, tone.green.fill];
  const bars = layOutCharts().filter(({ color }) => fills.includes(color));
  expect(bars.map(({ width }) => width / 3)).toEqual(
    skillScores.map(({ value }) => expect.closeTo(value)),
  );

  await peek(/^\d+ fell$/, 'Harper Quinn', /68 to 60/);
  await peek('How it’s counted', 'Left out', 'Ruby Castellanos');
  await peek(/^Memory: /, 'Children, lowest first', 'Say it, show it, do it');
  await peek('Pending', 'Isaiah Brooks');
  await peek(/^\d+ below 40$/, 'Mateo Ruiz');
  await peek(/^Verbal: /, 'Zoë Lindqvist');
  await peek('with a report', 'With a BOM report', /Round 3 BOM report/);
  await peek('Left the group', 'Mateo Ruiz', /\d incidents/);
  await tap('Round 1 to Round 3', 'Round 2 to Round 3');
  await see(/with the change since Round 2/);
});

test('a room’s details, walkthroughs, observations and notes', async () => {
  await phone.openAs(PRINCIPAL);
  await tap('Maple', 'Detailed profile');
  await see('Moved to stage 3', 'FOI history');
  await peek('Not Regulated', 'Mateo Ruiz');
  await tap('Back', 'Walkthroughs', 'Dana Whitfield');
  await see('Maple walkthrough', /A girl fetched her scissors/, /This fits the Memory scores/);
  await visit('Version history', 'Dana Whitfield created it');
  await tap('Back', 'Observations');
  await visit(/two-step direction/, 'Maple observation', /That is a big gain/);
  await tap('Notes', 'Rosa’s clean-up cards', 'Photo 1 of 1');
  const photo = await within(openModals()[0].findByType(ScrollView)).findByLabelText(
    'Photo 1 of 1',
  );
  expect(new File(photo.props.source.uri).size).toBeGreaterThan(1000);
});

test('rooms with a baseline only, no results or no children say so', async () => {
  await phone.openAs(PRINCIPAL);
  await visit('Willow', 'Baseline recorded');
  await visit('Aspen', 'Nobody assessed yet');
  await visit('Birch', 'No children yet');
});

test('an enrolled child’s visits, profile, recommendation and incidents', async () => {
  await phone.openAs(PRINCIPAL);
  await tap('Behavior', /^Enrolled/, 'Theo Marsh');
  await see('Visits', 'Scheduled');
  await tap(/Open the child’s profile/);
  await see('This week’s activities', /Five minutes with the ramp set/, 'Home with a fever.');
  expect(layOutCharts()).toHaveLength(8);
  await tap('See all', /reached for the dump truck/);
  await see('Recorded by Dana Whitfield', 'Peer conflict', 'Talked it through');
});

test('a child’s BOM report and earlier year', async () => {
  await server.query(`
    WITH past AS (
      INSERT INTO periods (id, environment_id, year, name, starts_on, ends_on)
      VALUES (gen_random_uuid(), '${RIVERBEND}', '2019-20', 'Fall', '2019-09-02', '2019-09-27')
      RETURNING id, environment_id, starts_on)
    INSERT INTO assessments (id, environment_id, student_id, period_id, date, validation, brain_score)
    SELECT gen_random_uuid(), environment_id, students.id, past.id, starts_on, 'validated', 17.5
    FROM past JOIN students USING (environment_id)`);
  await phone.openAs(PRINCIPAL);
  await tap('Maple', /^Latest: /);
  await peek('Round 3 BOM report', /^BOM report · /);
  await peek('2019-20', 'Fall', '17.5');
});

test('the feed opens what it tells of, and is marked read', async () => {
  await phone.openAs(PRINCIPAL);
  await tap('Notifications');
  await see('5 unread notifications');
  await visit(/shared a recommendation for Theo/, 'Recommendation', 'Peer attention');
  await see('4 unread notifications');
  await tap('Mark all read');
  await seeNo('New');
});

test('periods list their children, reopen and close', async () => {
  await phone.openAs(PRINCIPAL);
  await tap('Settings', 'Assessment periods');
  await peek('Not assessed', 'Aspen');
  await tap('Reopen', 'Reopen period');
  await see('Reopened');
  await tap('Close');
  await seeNo('Reopened');
});

test('a coach on a tablet reads, and is offered nothing of a principal’s', async () => {
  await phone.openAs('coach@example.org', { width: 1280 });
  await tap('Cedar');
  await see('Transom', 'Focus', 'Ben Adeyemi');
  await seeNo(/^(Start walkthrough|End focus|Make this the focus)$/);
  await tap('Behavior', 'Mateo Ruiz');
  await see(/run into the hall twice/, 'Recent incidents');
  await seeNo('Approve');
});
