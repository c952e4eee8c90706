// Events in one child's story. `aboutChild` adds `studentId` to what each `act` is handed.
import { randomUUID } from 'node:crypto';

export const aboutChild = (name, events) =>
  events.flat().map(({ when, act }) => ({
    when,
    act: (scene) => act({ ...scene, studentId: scene.idOf(name) }),
  }));

export const incident = (when, [type, antecedent, consequence], behavior, by = 'Dana') => ({
  when,
  act: ({ staff, studentId, at }) =>
    staff[by].post('/incidents', { studentId, at, type, antecedent, behavior, consequence }),
});

export const absence = (when, note) => ({
  when,
  act: ({ teacher, studentId, dateAt }) =>
    teacher.post('/absences', { studentId, date: dateAt(when), note }),
});

/** The teacher's request, with whichever of its later steps have a time. */
export function request(when, { reason, reminded, approved, declined, declineReason }) {
  const id = randomUUID();
  const path = `/requests/${id}`;
  return [
    { when, act: ({ teacher, studentId }) => teacher.post('/requests', { id, studentId, reason }) },
    { when: reminded, act: ({ teacher }) => teacher.post(`${path}/remind`) },
    { when: approved, act: ({ staff }) => staff.Dana.post(`${path}/approve`) },
    {
      when: declined,
      act: ({ staff }) => staff.Dana.post(`${path}/decline`, { reason: declineReason }),
    },
  ].filter((step) => step.when);
}

export const enrollment = (when, by) => ({
  when,
  act: ({ staff, studentId }) => staff[by].post(`/students/${studentId}/enroll`),
});

/** A visit that is over takes its `status`. */
export function visit(when, { booked, by = 'Priya', status = 'done' }) {
  const id = randomUUID();
  const booking = {
    when: booked,
    act: ({ staff, studentId, instantAt }) =>
      staff[by].post('/visits', { id, studentId, scheduledAt: instantAt(when) }),
  };
  const outcome = { when, act: ({ staff }) => staff[by].patch(`/visits/${id}`, { status }) };
  return when.schoolDays < 0 ? [booking, outcome] : [booking];
}

/** A draft, with whichever of its later steps have a time. */
export function recommendation(when, { revised, revision, shared, ...fields }) {
  const id = randomUUID();
  const path = `/recommendations/${id}`;
  return [
    {
      when,
      act: ({ staff, studentId }) =>
        staff.Priya.post('/recommendations', { id, studentId, ...fields }),
    },
    { when: revised, act: ({ staff }) => staff.Priya.patch(path, revision) },
    { when: shared, act: ({ staff }) => staff.Priya.post(`${path}/share`) },
  ].filter((step) => step.when);
}
