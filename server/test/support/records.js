import { partAOf } from '@transom/domain/fidelity';
import { photoForm, picture } from './photos.js';
import { dayFromToday, hoursFromNow, itemsOf, profileOf } from './school.js';

export const NOTE_TEXT = 'Spoke with the family about bedtime';

const mateo = ({ children }) => children['0106'];

export async function answersFor({ principal }, classroomId) {
  const questions = await itemsOf(principal, `/questions?classroomId=${classroomId}`);
  return questions
    .filter(({ required }) => required)
    .map(({ id, choices }) => ({ questionId: id, answer: choices[0] ?? 'Circle time' }));
}

/** For each kind of record: who writes it, and a valid one about Maple or a child in it. */
export const KINDS = {
  attachments: ['principal', async () => ({ file: await picture().jpeg().toBuffer() })],
  walkthroughs: [
    'principal',
    async (school) => ({
      classroomId: school.rooms.Maple,
      partA: partAOf([2, 2, 2, 2, 2]),
      partB: await answersFor(school, school.rooms.Maple),
    }),
  ],
  observations: [
    'principal',
    ({ rooms }) => ({ classroomId: rooms.Maple, request: 'Watch clean-up' }),
  ],
  comments: [
    'coach',
    async (school, { parentId }) => ({
      parentType: 'walkthrough',
      parentId: parentId ?? (await add(school, 'walkthroughs')).id,
      text: 'A calm start',
    }),
  ],
  notes: ['principal', () => ({ title: 'Family call', body: NOTE_TEXT })],
  focuses: [
    'principal',
    async (school) => ({
      classroomId: school.rooms.Maple,
      title: (await profileOf(school, 'Maple')).strategies[0].title,
      reviewOn: dayFromToday(28),
    }),
  ],
  incidents: [
    'principal',
    (school) => ({ studentId: mateo(school), type: 'Hitting', behavior: 'Hit a peer' }),
  ],
  requests: [
    'mapleTeacher',
    async (school, { studentId }) => ({
      studentId: studentId ?? (await school.addChild()),
      reason: 'Hard mornings',
    }),
  ],
  absences: [
    'mapleTeacher',
    async (school, { studentId }) => ({
      studentId: studentId ?? (await school.addChild()),
      date: dayFromToday(0),
    }),
  ],
  visits: ['coach', (school) => ({ studentId: mateo(school), scheduledAt: hoursFromNow(48) })],
  recommendations: ['coach', (school) => ({ studentId: mateo(school), strengths: 'Builds well' })],
};

export const fieldsFor = async (school, kind, given = {}) => ({
  ...(await KINDS[kind][1](school, given)),
  ...given,
});

export const asPayload = (kind, fields) => (kind === 'attachments' ? photoForm(fields) : fields);

export const authorOf = (school, kind) => school[KINDS[kind][0]];

const payloadFor = async (school, kind, given) =>
  asPayload(kind, await fieldsFor(school, kind, given));

/** Sends a valid record with `given` laid over it, and returns the status and body. */
export const tryToAdd = async (school, kind, given) =>
  authorOf(school, kind).send('POST', `/${kind}`, await payloadFor(school, kind, given));

/** Stores such a record, and returns it with its `path`. */
export async function add(school, kind, given, author = authorOf(school, kind)) {
  const record = await author.post(`/${kind}`, await payloadFor(school, kind, given));
  return { ...record, path: `/${kind}/${record.id}` };
}
