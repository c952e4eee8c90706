import { randomUUID } from 'node:crypto';
import { JOURNEY_STAGES, PROGRAM_MODELS } from '@transom/domain/classrooms';
import { fold } from '@transom/domain/text';
import { sql } from '../../db/sql.js';
import { DATE_COLUMN } from '../cells/dates.js';
import { grade } from '../cells/grades.js';
import { journeyStage, keyword } from '../cells/keywords.js';
import { list, personName, writeList } from '../cells/text.js';
import { updated } from '../changes.js';
import { quoted, Unreadable } from '../refusal.js';
import { loadRooms, ROOM_SYNONYMS } from './directories.js';
import { byEmail, loadMembers } from './staff.js';

/** By e-mail address, or by a name that only one member of staff has. */
function teacherId(text, { members }) {
  const name = personName(text);
  if (name instanceof Unreadable) return name;
  const namesakes = () => [...members.values()].filter((one) => fold(one.name) === fold(name));
  const [member, rival] = text.includes('@') ? [members.get(text.toLowerCase())] : namesakes();
  if (member && !rival) return member.id;
  return new Unreadable(
    rival
      ? `more than one member of staff is called ${quoted(text)}. Give the e-mail address.`
      : `${quoted(text)} is not on this school’s staff. Give the e-mail address that the staff file has.`,
  );
}

const columns = {
  classroom: {
    required: true,
    identifies: true,
    read: (text, { rooms }) => rooms.admit(text),
    synonyms: [...ROOM_SYNONYMS, 'name'],
  },
  grade: { required: true, read: grade, synonyms: ['grade level', 'gr'] },
  program_model: {
    required: true,
    read: keyword(PROGRAM_MODELS),
    synonyms: ['program', 'programme', 'model'],
  },
  teacher: { clearable: true, read: teacherId, synonyms: ['teacher email', 'lead teacher'] },
  journey_stage: { read: journeyStage, synonyms: ['stage', 'journey'] },
  stage_since: { ...DATE_COLUMN, datesHistory: true, synonyms: ['since', 'stage date'] },
  foi_level: {
    clearable: true,
    read: keyword(['High', 'Moderate', 'Low', 'None'], {
      High: ['high fidelity'],
      Moderate: ['moderate fidelity', 'medium'],
      Low: ['low fidelity'],
      None: ['no fidelity'],
    }),
    synonyms: ['foi', 'fidelity', 'fidelity level'],
  },
  strategies: { clearable: true, read: list, synonyms: ['strategy'] },
};

async function load(tx, environment) {
  const journeys = await tx.rows(sql`
    SELECT classroom_id, json_object_agg(since, stage ORDER BY since) AS journey
    FROM journey_stages WHERE environment_id = ${environment.id} GROUP BY classroom_id`);
  const members = await loadMembers(tx, environment);
  return {
    rooms: await loadRooms(tx, environment),
    members: byEmail(members),
    addresses: new Map(members.map(({ id, email }) => [id, email])),
    // A journey maps each day on which the room's stage changed to the new stage.
    journeys: new Map(journeys.map(({ classroomId, journey }) => [classroomId, journey])),
  };
}

function stageOn(journey, day) {
  const days = Object.keys(journey).sort();
  return journey[days.findLast((since) => since <= day)] ?? JOURNEY_STAGES[0];
}

function journeyAfter(run, rows, stored) {
  const { yearStartsOn, rosterDay } = run.environment;
  const journey = { ...stored };
  for (const row of run.merge(rows, (values) => values.stage_since, ['journey_stage'])) {
    const { journey_stage: stage, stage_since: since } = row.values;
    if (since) run.requireForNew(row, 'stage_since', journey[since] ? [] : ['journey_stage']);
    if (!stage) continue;
    if (since) journey[since] = stage;
    else if (!stored) journey[yearStartsOn] ??= stage;
    else if (stageOn(stored, rosterDay) !== stage) journey[rosterDay] = stage;
  }
  return journey;
}

const asReported = ({ teacherId, ...room }, journey, addresses) => ({
  ...room,
  teacher: addresses.get(teacherId),
  stage: Object.keys(journey)
    .sort()
    .map((since) => `${journey[since]} from ${since}`),
});

async function plan(run, rows, { rooms, journeys, addresses }) {
  const { id: environmentId, year } = run.environment;
  const undated = ['grade', 'program_model', 'teacher', 'foi_level', 'strategies'];
  const changes = run
    .merge(rows, (values) => fold(values.classroom), undated)
    .flatMap((row) => {
      const { values } = row;
      const stored = rooms.find(values.classroom);
      if (!stored) run.requireForNew(row, 'classroom', ['grade', 'program_model']);
      const blank = { id: randomUUID(), environmentId, year, name: values.classroom };
      const room = updated(
        stored ?? { ...blank, teacherId: null, foiLevel: null, strategies: [] },
        {
          grade: values.grade,
          programModel: values.program_model,
          teacherId: values.teacher,
          foiLevel: values.foi_level,
          strategies: values.strategies === null ? [] : values.strategies,
        },
      );
      const storedJourney = stored && (journeys.get(stored.id) ?? {});
      const journey = journeyAfter(run, row.rows, storedJourney);
      const before = stored && asReported(stored, storedJourney, addresses);
      const isChanged = run.count(room.name, before, asReported(room, journey, addresses));
      return isChanged ? [{ room, journey }] : [];
    });

  return async () => {
    const stages = changes.flatMap(({ room, journey }) =>
      Object.entries(journey).map(([since, stage]) => ({
        environmentId,
        classroomId: room.id,
        since,
        stage,
      })),
    );
    const changedRooms = changes.map(({ room }) => room);
    await run.store('classrooms', 'id', changedRooms);
    await run.store('journey_stages', 'classroom_id, since', stages);
  };
}

/** One row for each stage a room has been at. */
async function exportRows(tx, environment) {
  const { rooms, addresses, journeys } = await load(tx, environment);
  return rooms.all.flatMap((room) => {
    const firstStage = { [environment.yearStartsOn]: JOURNEY_STAGES[0] };
    const stages = Object.entries(journeys.get(room.id) ?? firstStage);
    return stages.map(([since, stage]) => ({
      classroom: room.name,
      grade: room.grade,
      program_model: room.programModel,
      teacher: addresses.get(room.teacherId),
      journey_stage: stage,
      // Left blank, a stage edited in the export counts from that day and rewrites no history.
      stage_since: stages.length === 1 && since === environment.yearStartsOn ? null : since,
      foi_level: room.foiLevel,
      strategies: writeList(room.strategies),
    }));
  });
}

export const classrooms = { columns, load, plan, exportRows };
