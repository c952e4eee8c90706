import { bomRows } from './bomRows.js';
import { moveRows, resultRows, studentRows } from './childRows.js';
import { childrenOf } from './children.js';
import { nameDealer } from './names.js';
import { randomFor } from './random.js';
import { classroomRowsByFile, teacherRows } from './roomRows.js';
import { timelineIn } from './timeline.js';

const FIRST_STUDENT_NUMBER = 10001;

function generateChildren({ seed, rooms, featuredChildren = [] }, timeline) {
  const nextName = nameDealer(randomFor(seed, 'names'));
  return rooms
    .flatMap((room) => {
      const featured = featuredChildren.filter((child) => child.room === room.name);
      return childrenOf(room, featured, { timeline, nextName, random: randomFor(seed, room.name) });
    })
    .map((child, index) => ({ ...child, id: String(FIRST_STUDENT_NUMBER + index) }));
}

/** A school's environment and its rows in import order. Only dates and ages depend on today. */
export function generateSchool(school) {
  const { id, name, schoolName, timeZone, seed, staff, rooms, mailDomain } = school;
  const timeline = timelineIn(timeZone);
  const children = generateChildren(school, timeline);
  const leaderRows = staff.map(({ email, name, role }) => ({ email, name, role }));
  const periodRows = timeline.periods.map(({ name, start, end }) => ({ period: name, start, end }));
  const classroomFiles = classroomRowsByFile(rooms, { timeline, mailDomain });
  const sheets = [
    { kind: 'staff', rows: [...leaderRows, ...teacherRows(rooms, mailDomain)] },
    ...classroomFiles.map((rows) => ({ kind: 'classrooms', rows })),
    { kind: 'periods', rows: rooms.length > 0 ? periodRows : [] },
    { kind: 'students', rows: studentRows(children, timeline) },
    { kind: 'students', rows: moveRows(children, timeline) },
    { kind: 'results', rows: resultRows(children, randomFor(seed, 'results')) },
    { kind: 'bom', rows: bomRows(children, randomFor(seed, 'bom')) },
  ];
  const { year, startsOn } = timeline;
  return {
    environment: { id, name, schoolName, timeZone, year, startsOn },
    sheets: sheets.filter((sheet) => sheet.rows.length > 0),
  };
}
