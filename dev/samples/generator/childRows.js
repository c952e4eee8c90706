import { monthsBetween } from '@transom/domain/calendar';
import { isRegulated, scoreColumns } from './scores.js';

// The brain score at which a sample child's neurocognitive age equals their age.
const SCORE_AT_OWN_AGE = 60;
const MONTHS_PER_POINT = 0.35;

export const studentRows = (children, { eventDays }) =>
  children.map(({ id, name, firstRoomName, grade, birthDate, event }) => ({
    student_id: id,
    name,
    classroom: firstRoomName,
    grade,
    birth_date: birthDate,
    since: ['joined', 'arrived'].includes(event) ? eventDays[event] : '',
    left_on: event === 'left' ? eventDays.left : '',
  }));

export const moveRows = (children, { eventDays }) =>
  children
    .filter((child) => child.event === 'moved')
    .map(({ id, name, room }) => ({
      student_id: id,
      name,
      classroom: room.name,
      since: eventDays.moved,
    }));

const neuroAge = ({ birthDate }, { date, brainScore }) =>
  monthsBetween(birthDate, date) + Math.round((brainScore - SCORE_AT_OWN_AGE) * MONTHS_PER_POINT);

const groupingColumns = ({ room, persona }, { skills }) =>
  room.program === 'NM'
    ? { persona: '', regulated: isRegulated(skills) ? 'yes' : 'no' }
    : { persona, regulated: '' };

export const resultRows = (children, random) =>
  children.flatMap((child) =>
    child.results.map((result) => ({
      student_id: child.id,
      period: result.period,
      date: result.date,
      validation: result.validation,
      brain_score: result.brainScore,
      neuro_age: neuroAge(child, result),
      ...groupingColumns(child, result),
      ...scoreColumns(result, random),
    })),
  );
