import assert from 'node:assert/strict';
import { after, before, describe, mock, test } from 'node:test';
import { JOURNEY_STAGES, PROGRAM_MODELS } from '@transom/domain/classrooms';
import { loadSampleActivity } from '../../dev/samples/activity/index.js';
import { loadGeneratedSchool } from '../../dev/samples/generatedSchool.js';
import { loadSamples, SAMPLE_ENVIRONMENT_IDS } from '../../dev/samples/loadSamples.js';
import { SAMPLE_LOGINS } from '../../dev/samples/logins.js';
import { startTestServer } from '../../dev/testing/testServer.js';
import { sql } from '../db/sql.js';

const [RIVERBEND, HILLCREST, LAKESIDE] = SAMPLE_ENVIRONMENT_IDS;

const TODAYS = {
  'an October morning': '2026-10-14T15:00:00Z',
  'a New Year that has reached only one of the schools': '2027-01-01T05:30:00Z',
  'a Sunday in July': '2027-07-04T18:00:00Z',
  'a leap day': '2028-02-29T18:00:00Z',
};

const namesOf = (children) => children.map((child) => child.displayName);

for (const [occasion, now] of Object.entries(TODAYS)) {
  describe(`the sample schools, loaded on ${occasion}`, () => {
    let server, principal, profiles, rooms;

    const list = async (path, reader = principal) => (await reader.get(path)).items;

    const roomsOf = async (environmentId) =>
      (await (await server.as('principal@example.org', environmentId)).get('/classrooms')).items;

    before(async () => {
      mock.timers.enable({ apis: ['Date'], now: Date.parse(now) });
      server = await startTestServer();
      await loadSamples(server.db);
      await loadSampleActivity(server.app);
      principal = await server.as('principal@example.org', RIVERBEND);
      profiles = await Promise.all(
        (await roomsOf(RIVERBEND)).map(({ id }) => principal.get(`/classrooms/${id}/profile`)),
      );
      rooms = Object.fromEntries(profiles.map((profile) => [profile.classroom.name, profile]));
    });

    after(async () => {
      mock.timers.reset();
      await server.stop();
    });

    test('one school is full, one small and one empty', async () => {
      assert.equal(profiles.length, 12);
      assert.equal(profiles.flatMap((profile) => profile.children).length, 220);
      assert.equal((await roomsOf(HILLCREST)).length, 3);
      assert.equal((await roomsOf(LAKESIDE)).length, 0);
    });

    test('every sample login exists, and only the first has a choice of schools', async () => {
      for (const [index, { email, name, role }] of SAMPLE_LOGINS.entries()) {
        const stored = await server.db.row(sql`
          SELECT name, role, (SELECT count(*) FROM memberships WHERE user_id = id) AS schools
          FROM users WHERE email = ${email}`);
        assert.deepEqual(stored, { name, role, schools: index === 0 ? 3 : 1 });
      }
    });

    test('two periods are closed, one is open and one is still to come', async () => {
      const { today } = rooms.Maple;
      const periods = await server.db.rows(sql`
        SELECT CASE WHEN ends_on < ${today} THEN 'closed'
          WHEN starts_on > ${today} THEN 'to come' ELSE 'open' END AS state
        FROM periods WHERE environment_id = ${RIVERBEND} ORDER BY starts_on`);
      const states = periods.map((period) => period.state);
      assert.deepEqual(states, ['closed', 'closed', 'open', 'to come']);
    });

    test('results were taken on past weekdays, at believable ages', async () => {
      const unbelievable = await server.db.rows(sql`
        SELECT name, date FROM assessments JOIN students ON students.id = student_id
        WHERE date >= ${rooms.Maple.today} OR extract(isodow FROM date) > 5
          OR extract(year FROM age(date, birth_date)) NOT BETWEEN 4 AND 8
          OR abs(neuro_age - (date - birth_date) / 30.4) > 20`);
      assert.deepEqual(unbelievable, []);
    });

    test('the open period is mostly in, with every kind of gap', () => {
      const statuses = profiles.flatMap((profile) => profile.assessments.statuses);
      assert.ok(statuses.filter((status) => status === 'validated').length > statuses.length / 2);
      assert.equal(new Set(statuses).size, 4);
      assert.deepEqual(new Set(rooms.Laurel.assessments.statuses), new Set(['notAssessed']));
    });

    test('Maple grows, with Memory red and four children below 50', () => {
      const { growth, skillScores, needsImprovement, fellSharply } = rooms.Maple;
      assert.ok(growth.rate > 10 && growth.matched >= 10);
      assert.equal(skillScores[0].skill, 'Memory');
      assert.ok(skillScores[0].value < 40);
      assert.equal(needsImprovement.length, 4);
      assert.deepEqual(namesOf(fellSharply), ['Harper Quinn']);
    });

    test('in Maple one child moved in, one joined late and one left', () => {
      const { growth, children } = rooms.Maple;
      const reasonFor = (name) => growth.leftOut.find((child) => child.displayName === name).reason;
      assert.match(reasonFor('Finn Sorensen'), /another room/);
      assert.match(reasonFor('Ruby Castellanos'), /Not assessed in Round 1/);
      assert.ok(!namesOf(children).includes('Caleb Stone'));
    });

    test('the other rooms each hold their story', () => {
      assert.ok(rooms.Cedar.growth.rate < -5);
      assert.equal(rooms.Cedar.classroom.foiLevel, 'Low');
      assert.equal(new Set(rooms.Cedar.children.map((child) => child.grade)).size, 2);
      assert.ok(rooms.Juniper.growth.rate > rooms.Maple.growth.rate);
      assert.ok(rooms.Redwood.growth.rate > 2 && rooms.Redwood.growth.rate < 8);
      assert.ok(Math.abs(rooms.Sycamore.growth.points) < 1);
      assert.ok(rooms.Oak.skillScores[0].value >= 70);
      assert.ok(rooms.Hazel.growth.matched < 10);
      assert.equal(rooms.Willow.growthState, 'baseline');
      assert.equal(rooms.Aspen.growthState, 'unassessed');
      assert.equal(rooms.Birch.growthState, 'noChildren');
    });

    test('the rooms cover every program, stage and weakest skill', () => {
      const distinct = (valueOf) => new Set(profiles.map(valueOf).filter(Boolean)).size;
      const programs = distinct(({ classroom }) => classroom.programModel);
      const stages = distinct(({ classroom }) => classroom.journeyStage);
      const weakestSkills = distinct(({ skillScores }) => skillScores[0]?.skill);
      assert.equal(programs, PROGRAM_MODELS.length);
      assert.equal(stages, JOURNEY_STAGES.length);
      assert.equal(weakestSkills, 6);
    });

    test('exactly two children share a name, and one name has 40 letters', () => {
      const names = profiles.flatMap((profile) => namesOf(profile.children));
      const repeated = names.filter((name, index) => names.indexOf(name) !== index);
      assert.deepEqual(repeated, ['Sofia Martinez']);
      assert.ok(names.some((name) => name.match(/\p{L}/gu).length === 40));
    });

    test('about a quarter of the children have a BOM report', async () => {
      const { count } = await server.db.row(sql`
        SELECT count(DISTINCT student_id) FROM bom_reports WHERE environment_id = ${RIVERBEND}`);
      assert.ok(count >= 45 && count <= 65, `${count} of 220`);
    });

    test('walkthroughs give every level, one overdue room and one never walked', async () => {
      const levels = ['Cedar', 'Maple', 'Juniper'].map((name) => rooms[name].foi.level);
      assert.deepEqual(levels, ['Low', 'Moderate', 'High']);
      const { classrooms } = await principal.get('/dashboard');
      const due = classrooms.filter(
        ({ enrolled, reasons }) => enrolled && reasons.some(({ kind }) => kind === 'walkthrough'),
      );
      const walked = Object.fromEntries(due.map((room) => [room.name, Boolean(room.walkedOn)]));
      assert.deepEqual(walked, { Aspen: false, Magnolia: true });
    });

    test('a question with choices is answered with one of them', async () => {
      const asked = (await list('/walkthroughs')).flatMap(({ partB }) => partB);
      const chosen = asked.filter(({ choices, answer }) => choices.length > 0 && answer);
      assert.ok(chosen.length > 40);
      for (const { choices, answer } of chosen) assert.ok(choices.includes(answer), answer);
    });

    test('Cedar’s focus has a before and after, and Juniper’s has ended', async () => {
      const { baseline, after, sightings } = rooms.Cedar.focus;
      assert.deepEqual([baseline.value, after.value], [0, 1]);
      assert.deepEqual(sightings, ['notYet', 'partly', 'seen']);
      const { focuses } = await principal.get(`/classrooms/${rooms.Juniper.classroom.id}/details`);
      assert.ok(focuses[0].startedOn < focuses[0].endedOn);
    });

    test('consultations stand at every step', async () => {
      const [mateo, ben, ...others] = await list('/requests?state=pending');
      assert.deepEqual([mateo.studentName, ben.classroomName, others], ['Mateo Ruiz', 'Cedar', []]);
      assert.ok(mateo.reminderAt > mateo.at);
      assert.equal(rooms.Maple.incidents.children[0].displayName, 'Mateo Ruiz');
      assert.equal((await list('/requests?state=declined')).length, 1);
      const enrolled = await list('/consultations');
      assert.equal(enrolled.filter(({ nextVisitAt }) => nextVisitAt).length, 4);
      const coach = await server.as('coach@example.org', RIVERBEND);
      assert.equal((await list('/recommendations')).length, 1);
      assert.equal((await list('/recommendations?state=draft', coach)).length, 1);
    });

    test('the principal has notes of every kind and a handful of unread notifications', async () => {
      const notes = await list('/notes');
      assert.equal(new Set(notes.map(({ visibility }) => visibility)).size, 3);
      assert.equal(notes.flatMap(({ attachmentIds }) => attachmentIds).length, 2);
      assert.equal((await principal.get('/notifications')).unread, 5);
    });

    test('staff wrote everything on past weekdays, in working hours', async () => {
      const unbelievable = await server.db.rows(sql`
        SELECT clock FROM (
          SELECT environment_id, at FROM incidents
          UNION SELECT environment_id, at FROM changes
          UNION SELECT environment_id, at FROM notifications WHERE kind <> 'validation') written
        JOIN environments e ON e.id = environment_id, timezone(time_zone, at) AS clock
        WHERE clock >= ${rooms.Maple.today} OR extract(isodow FROM clock) > 5
          OR extract(hour FROM clock) NOT BETWEEN 7 AND 16`);
      assert.deepEqual(unbelievable, []);
    });
  });
}

test('generated schools share a database, each with its own staff and full results', async (t) => {
  const server = await startTestServer();
  t.after(() => server.stop());
  for (const id of ['generated-1', 'generated-2']) {
    const options = { id, rooms: 8, childrenPerRoom: 20, seed: 7 };
    const { environmentId, ...logins } = await loadGeneratedSchool(server.db, options);
    for (const email of [logins.principalEmail, logins.coachEmail]) {
      const caller = await server.as(email, environmentId);
      assert.equal((await caller.get('/environments')).items.length, 1);
      assert.equal((await caller.get('/classrooms')).items.length, 8);
    }
    const { children, results } = await server.db.row(sql`
      SELECT count(DISTINCT student_id) AS children, count(*) AS results
      FROM assessments WHERE environment_id = ${id}`);
    assert.equal(children, 160);
    assert.ok(results > 0.95 * 3 * children);
  }
});
