// What a stored row must hold for the screens to show it. The app passes over any other row.
import { VISIBILITY } from '@/constants/labels';

const text = (value) => typeof value === 'string';
const instant = (value) => text(value) && !Number.isNaN(Date.parse(value));
const optional = (fits) => (value) => value === undefined || value === null || fits(value);
const oneOf = (choices) => (value) => choices.includes(value);
const listOf = (fits) => (value) => Array.isArray(value) && value.every(fits);
const having = (fields) => (value) =>
  value?.constructor === Object &&
  Object.entries(fields).every(([name, fits]) => fits(value[name]));

/** What each form's author writes. */
const WRITTEN = {
  note: {
    title: text,
    body: text,
    visibility: oneOf(Object.keys(VISIBILITY)),
    attachmentIds: listOf(text),
  },
  walkthrough: {
    partA: listOf(having({ domain: text, rating: optional(Number.isInteger) })),
    partB: listOf(having({ text, answer: text, choices: listOf(text) })),
  },
  observation: { request: text, attachmentIds: listOf(text) },
  incident: {
    type: text,
    antecedent: text,
    behavior: text,
    consequence: text,
    at: optional(instant),
  },
  comment: { text },
  response: { text },
  request: { reason: text },
  decline: { reason: text },
};

/** What each kind of queued item shows besides. */
const SHOWN = {
  note: { updatedAt: instant },
  walkthrough: { observedAt: instant },
  observation: { at: instant },
  incident: { studentName: text, at: instant },
  comment: { authorName: text, at: instant },
  response: { authorName: text, at: instant },
  photo: {},
};

const queuedItem = having({
  key: Number.isInteger,
  uid: text,
  environmentId: text,
  kind: oneOf(Object.keys(SHOWN)),
  action: oneOf(['create', 'edit', 'remove']),
  recordId: text,
  body: having({}),
  photoIds: listOf(text),
  refusal: optional(having({ message: text })),
});

const session = having({
  token: text,
  profile: having({
    uid: text,
    name: text,
    environmentIds: listOf(text),
    environments: listOf(having({ id: text, schoolName: text, timeZone: text })),
  }),
});

export const isQueuedItem = (row) =>
  queuedItem(row) && having({ ...WRITTEN[row.kind], ...SHOWN[row.kind] })(row.preview);

/** A draft's key ends with its form, and what that is about. */
export const isDraft = (row) =>
  text(row.key) && having({ ...WRITTEN[row.key.split('/').slice(-2)[0]] })(row.values);

export const isSession = (row) =>
  session(row) && optional(oneOf(row.profile.environments.map(({ id }) => id)))(row.environmentId);

export const isEndedSession = having({ token: text });

export const isCodeRequest = having({ email: text, at: instant });

export const isConfig = having({ minVersion: text });
