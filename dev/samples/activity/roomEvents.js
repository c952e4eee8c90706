// An event is { when, act }. `act` is handed the cast, the event's room and its time, `at`.
import { randomUUID } from 'node:crypto';
import { partAOf } from '@transom/domain/fidelity';
import { paint } from './paint.js';

export const inRoom = (room, events) => events.flat().map((event) => ({ ...event, room }));

const commentsOn = (parentType, parentId, comments = []) =>
  comments.map(([when, by, text]) => ({
    when,
    act: ({ staff }) => staff[by].post('/comments', { parentType, parentId, text }),
  }));

/** `answers` follow the order of the stage's questions. */
export function walkthrough(when, { by = 'Dana', stage, ratings, answers, focusSeen, comments }) {
  const id = randomUUID();
  async function act({ staff, classroomId }) {
    const { items: questions } = await staff[by].get(`/questions?stage=${stage}`);
    const profile = focusSeen && (await staff[by].get(`/classrooms/${classroomId}/profile`));
    await staff[by].post('/walkthroughs', {
      id,
      classroomId,
      partA: partAOf(ratings),
      partB: answers.map((answer, index) => ({ questionId: questions[index].id, answer })),
      focusId: profile?.focus.id,
      focusSeen,
    });
  }
  return [{ when, act }, ...commentsOn('walkthrough', id, comments)];
}

export function observation(when, { by = 'Dana', request, responses = [], comments }) {
  const id = randomUUID();
  const act = ({ staff, classroomId }) =>
    staff[by].post('/observations', { id, classroomId, request });
  const answers = responses.map(([later, responder, text]) => ({
    when: later,
    act: ({ staff }) => staff[responder].post(`/observations/${id}/responses`, { text }),
  }));
  return [{ when, act }, ...answers, ...commentsOn('observation', id, comments)];
}

async function upload(author, picture) {
  const form = new FormData();
  form.append('file', new Blob([await paint(picture)]), 'picture.png');
  return (await author.post('/attachments', form)).id;
}

export const note = (when, { by = 'Dana', about, sharedWith = [], picture, ...fields }) => ({
  when,
  act: async ({ staff, classroomId, idOf }) =>
    staff[by].post('/notes', {
      ...fields,
      classroomId,
      studentId: about && idOf(about),
      sharedWith: sharedWith.map((name) => staff[name].uid),
      attachmentIds: picture ? [await upload(staff[by], picture)] : [],
    }),
});

/** Pins the strategy that the room's profile offers for `topic`. */
export function focus(when, { topic, review, ended }) {
  const id = randomUUID();
  async function act({ staff, classroomId, dateAt }) {
    const { strategies, today } = await staff.Dana.get(`/classrooms/${classroomId}/profile`);
    const { title } = strategies.find((strategy) => strategy.topic === topic);
    const reviewOn = review ? dateAt(review) : today;
    await staff.Dana.post('/focuses', { id, classroomId, title, topic, reviewOn });
  }
  const end = { when: ended, act: ({ staff }) => staff.Dana.post(`/focuses/${id}/end`) };
  return ended ? [{ when, act }, end] : [{ when, act }];
}
