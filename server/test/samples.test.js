import assert from 'node:assert/strict';
import { after, before, describe, mock, test } from 'node:test';
import { JOURNEY_STAGES, PROGRAM_MODELS } from '@transom/domain/classrooms';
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
    let server, profiles, rooms;

    const roomsOf = async (environmentId) =>
      (await (await server.as('principal@example.org', environmentId)).get('/classrooms')).items;

    before(async () => {
      mock.timers.enable({ apis: ['Date'], now: Date.parse(now) });
      server = await startTestServer();
      await loadSamples(server.db);
      const principal = await server.as('principal@example.org', RIVERBEND);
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
