import { randomUUID } from 'node:crypto';
import { ROLES } from '@transom/domain/roles';
import { codeIn } from './mailbox.js';
import { photoForm } from './photos.js';
import { add, fieldsFor, NOTE_TEXT } from './records.js';
import { dayFromToday, itemsOf } from './school.js';

// These two are told apart by identity: one needs no session, the other no school.
export const OPEN = [...ROLES];
export const SIGNED_IN = [...ROLES];
const PRINCIPAL = ['principal'];
const COACHES = ['coach', 'coachManager'];
const TEACHER = ['teacher'];
const READERS = [...PRINCIPAL, ...COACHES];
const ALL_STAFF = [...READERS, ...TEACHER];

// Each of these prepares a valid request: the `id` in its path, its `query` and its `body`.
const just = (request) => () => request;
const maple =
  (query) =>
  ({ rooms }) => ({ id: rooms.Maple, query });
const mateo = ({ children }) => ({ id: children['0106'] });
const creating = (kind) => async (school) => ({ body: await fieldsFor(school, kind) });
const onNew = (kind, body) => async (school) => ({ id: (await add(school, kind)).id, body });
const onFirst =
  (list) =>
  async ({ principal }) => ({ id: (await itemsOf(principal, list))[0].id });
const publicNote = (school, given) => add(school, 'notes', { visibility: 'public', ...given });

async function enrolledChild(school) {
  return { id: (await school.coach.post(`/students/${await school.addChild()}/enroll`)).id };
}

async function openCase(school) {
  await enrolledChild(school);
  return onFirst('/consultations')(school);
}

async function sharedAdvice(school) {
  const { id, path } = await add(school, 'recommendations');
  await school.coach.post(`${path}/share`);
  return { id };
}

async function publicPhoto(school) {
  const { id } = await add(school, 'attachments');
  await publicNote(school, { attachmentIds: [id] });
  return { id };
}

async function noteToShare(school) {
  return onNew('notes', { uids: [school.coach.uid] })(school);
}

async function noteHistory(school) {
  return { query: { recordPath: (await publicNote(school)).path } };
}

async function ownQuestion(school) {
  await school.import('questions', 'stage,question', '5,What is on the easel?');
  return onFirst('/questions?stage=5')(school);
}

async function ownNotification(school, caller) {
  await school.principal.post(`${(await add(school, 'requests')).path}/approve`);
  return { id: (await itemsOf(caller, '/notifications'))[0].id };
}

async function closedPeriod(school) {
  const [name, day] = [randomUUID(), dayFromToday(-2)];
  await school.import('periods', 'period,start,end', `${name},${day},${day}`);
  return { id: (await school.idsBy('name', '/periods'))[name], body: { end: dayFromToday(7) } };
}

async function reopenedPeriod(school) {
  const { id } = await closedPeriod(school);
  await school.principal.post(`/periods/${id}/reopen`);
  return { id };
}

async function mailedCode(school) {
  const email = `${randomUUID()}@example.org`;
  await school.import('staff', 'email,name,role', `${email},Kit Adler,teacher`);
  await school.principal.post('/auth/code', { email });
  return { body: { email, code: codeIn(school.server.mail.at(-1)) } };
}

/** Every route, the roles that may call it, and how to make a request that it accepts. */
export const ROUTES = [
  ['GET /health', OPEN],
  ['GET /config', OPEN],
  ['GET /openapi.json', OPEN],
  ['POST /auth/code', OPEN, () => ({ body: { email: `${randomUUID()}@example.org` } })],
  ['POST /auth/verify', OPEN, mailedCode],
  ['POST /auth/sign-out', SIGNED_IN],
  ['GET /me', SIGNED_IN],
  ['PUT /me/push-token', SIGNED_IN, just({ body: { token: 'phone-token', platform: 'ios' } })],
  ['GET /environments', SIGNED_IN],
  ['GET /colleagues', READERS],
  ['GET /dashboard', READERS],
  ['GET /directory', READERS],
  ['GET /classrooms', READERS],
  ['GET /classrooms/:id', READERS, maple()],
  ['GET /classrooms/:id/profile', READERS, maple()],
  ['GET /classrooms/:id/details', READERS, maple()],
  ['GET /classrooms/:id/brief.pdf', READERS, maple({ names: true })],
  ['GET /students', ALL_STAFF],
  ['GET /students/:id', ALL_STAFF, mateo],
  ['GET /students/:id/profile', READERS, mateo],
  ['POST /students/:id/enroll', COACHES, async (school) => ({ id: await school.addChild() })],
  ['POST /students/:id/close-consultation', COACHES, enrolledChild],
  ['GET /assessments', READERS],
  ['GET /assessments/:id', READERS, onFirst('/assessments')],
  ['GET /periods', READERS],
  ['GET /periods/:id', READERS, onFirst('/periods')],
  ['POST /periods/:id/extend', PRINCIPAL, closedPeriod],
  ['POST /periods/:id/reopen', PRINCIPAL, closedPeriod],
  ['POST /periods/:id/close', PRINCIPAL, reopenedPeriod],
  ['GET /questions', READERS],
  ['GET /questions/:id', READERS, ownQuestion],
  ['GET /walkthroughs', READERS],
  ['GET /walkthroughs/:id', READERS, onNew('walkthroughs')],
  ['POST /walkthroughs', PRINCIPAL, creating('walkthroughs')],
  ['PATCH /walkthroughs/:id', PRINCIPAL, onNew('walkthroughs', {})],
  ['GET /observations', READERS],
  ['GET /observations/:id', READERS, onNew('observations')],
  ['POST /observations', PRINCIPAL, creating('observations')],
  ['PATCH /observations/:id', PRINCIPAL, onNew('observations', { request: 'Watch arrival' })],
  ['POST /observations/:id/responses', PRINCIPAL, onNew('observations', { text: 'Calm' })],
  ['GET /comments', READERS],
  ['GET /comments/:id', READERS, onNew('comments')],
  ['POST /comments', READERS, creating('comments')],
  ['GET /notes', READERS, just({ query: { search: NOTE_TEXT } })],
  ['GET /notes/:id', READERS, async (school) => ({ id: (await publicNote(school)).id })],
  ['POST /notes', PRINCIPAL, creating('notes')],
  ['PATCH /notes/:id', PRINCIPAL, onNew('notes', { title: 'Mateo Ruiz' })],
  ['DELETE /notes/:id', PRINCIPAL, onNew('notes')],
  ['POST /notes/:id/share', PRINCIPAL, noteToShare],
  ['POST /attachments', PRINCIPAL, creating('attachments')],
  ['GET /attachments/:id', READERS, publicPhoto],
  ['GET /changes', READERS, noteHistory],
  ['POST /focuses', PRINCIPAL, creating('focuses')],
  ['POST /focuses/:id/end', PRINCIPAL, onNew('focuses')],
  ['GET /requests', ALL_STAFF],
  ['GET /requests/:id', ALL_STAFF, onNew('requests')],
  ['POST /requests', [...PRINCIPAL, ...TEACHER], creating('requests')],
  ['POST /requests/:id/approve', PRINCIPAL, onNew('requests')],
  ['POST /requests/:id/decline', PRINCIPAL, onNew('requests', { reason: 'Too soon' })],
  ['POST /requests/:id/remind', TEACHER, onNew('requests')],
  ['GET /consultations', READERS],
  ['GET /consultations/:id', READERS, openCase],
  ['GET /visits', READERS],
  ['GET /visits/:id', READERS, onNew('visits')],
  ['POST /visits', COACHES, creating('visits')],
  ['PATCH /visits/:id', COACHES, onNew('visits', { status: 'done' })],
  ['GET /incidents', READERS],
  ['GET /incidents/:id', READERS, onNew('incidents')],
  ['POST /incidents', PRINCIPAL, creating('incidents')],
  ['PATCH /incidents/:id', PRINCIPAL, onNew('incidents', { type: 'Biting' })],
  ['POST /incidents/:id/withdraw', PRINCIPAL, onNew('incidents')],
  ['GET /absences', ALL_STAFF],
  ['GET /absences/:id', ALL_STAFF, onNew('absences')],
  ['POST /absences', TEACHER, creating('absences')],
  ['GET /recommendations', ALL_STAFF],
  ['GET /recommendations/:id', ALL_STAFF, sharedAdvice],
  ['POST /recommendations', COACHES, creating('recommendations')],
  ['PATCH /recommendations/:id', COACHES, onNew('recommendations', { strengths: 'Kind' })],
  ['POST /recommendations/:id/share', COACHES, onNew('recommendations')],
  ['GET /notifications', ALL_STAFF],
  ['GET /notifications/:id', ALL_STAFF, ownNotification],
  ['POST /notifications/read', ALL_STAFF],
].map(([name, roles, prepare = just({})]) => {
  const [method, path] = name.split(' ');
  function send(caller, { id, query, body }) {
    const search = new URLSearchParams(query);
    const payload = name === 'POST /attachments' && body?.file ? photoForm(body) : body;
    return caller.send(method, `${path.replace(':id', () => id)}?${search}`, payload);
  }
  return { name, method, path, roles, prepare, send };
});

/** The names of a route's query and body fields, as the API describes them. */
export function fieldsOf({ method, path }, { paths }) {
  const { parameters = [], requestBody } = paths[path.replace(':id', '{id}')][method.toLowerCase()];
  const schema = requestBody?.content['application/json']?.schema;
  return {
    query: parameters.filter((one) => one.in === 'query').map(({ name }) => name),
    body: Object.keys(schema?.properties ?? {}),
  };
}
