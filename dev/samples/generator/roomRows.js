import { addDays, daysBetween } from '@transom/domain/calendar';

export const teacherEmail = (room, mailDomain = 'example.org') =>
  `${room.name.toLowerCase().replaceAll(' ', '-')}.teacher@${mailDomain}`;

export const teacherRows = (rooms, mailDomain) =>
  rooms
    .filter((room) => room.teacher)
    .map((room) => ({
      email: teacherEmail(room, mailDomain),
      name: room.teacher,
      role: 'teacher',
    }));

function classroomRow(room, step, { timeline: { startsOn, today }, mailDomain }) {
  const daysPerStage = Math.floor(daysBetween(startsOn, today) / room.stages.length);
  return {
    classroom: room.name,
    grade: room.grades[0],
    program_model: room.program,
    teacher: room.teacher && teacherEmail(room, mailDomain),
    journey_stage: room.stages[step],
    stage_since: addDays(startsOn, step * daysPerStage),
    foi_level: room.fidelity,
    strategies: room.strategies.join('|'),
  };
}

/** A file holds one stage per room, so each further stage takes a further file. */
export function classroomRowsByFile(rooms, school) {
  const fileCount = Math.max(0, ...rooms.map((room) => room.stages.length));
  return Array.from({ length: fileCount }, (_, step) =>
    rooms
      .filter((room) => step < room.stages.length)
      .map((room) => classroomRow(room, step, school)),
  );
}
