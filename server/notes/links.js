import { sql } from '../db/sql.js';
import { invalid } from '../http/refusals.js';

/** Any stay counts, because a note may reach the server after its child has moved or left. */
async function requireChildOfRoom(tx, { studentId, classroomId }) {
  const apart = await tx.row(sql`
    SELECT s.name AS child, c.name AS room FROM students s, classrooms c
    WHERE s.id = ${studentId} AND c.id = ${classroomId}
      AND NOT EXISTS (SELECT FROM enrollments WHERE student_id = s.id AND classroom_id = c.id)`);
  if (!apart) return;
  throw invalid({
    studentId: `${apart.child} has never been in ${apart.room}. Choose the child’s own classroom, or link only one of the two.`,
  });
}

async function requireObservationOfRoom(tx, { observationId, classroomId }) {
  const observed = await tx.row(sql`
    SELECT c.name FROM observations o JOIN classrooms c ON c.id = o.classroom_id
    WHERE o.id = ${observationId} AND c.id <> ${classroomId}`);
  if (!observed) return;
  throw invalid({
    classroomId: `This note belongs to an observation of ${observed.name}. Choose that classroom, or none.`,
  });
}

/** Checks only the pairs that this write makes, so a stored note stays editable whatever it links. */
export async function requireLinksAgree(tx, note, before) {
  const pairsRoomWith = (link) =>
    note.classroomId &&
    note[link] &&
    (note.classroomId !== before.classroomId || note[link] !== before[link]);
  if (pairsRoomWith('observationId')) await requireObservationOfRoom(tx, note);
  if (pairsRoomWith('studentId')) await requireChildOfRoom(tx, note);
}
