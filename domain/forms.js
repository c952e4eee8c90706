// Each form's rules, for the app and the server alike. A check gives null, or a message per field.
import { FOI_DOMAINS, ratingsOf } from './fidelity.js';
import { LIMITS } from './limits.js';

// Phones' clocks run a little apart.
const CLOCK_GRACE_MS = 10 * 60 * 1000;

function problemsAmong(checks) {
  const problems = Object.entries(checks).filter(([, message]) => message);
  return problems.length ? Object.fromEntries(problems) : null;
}

const characters = (text) => [...(text ?? '').trim()].length;
const withCommas = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

function tooLong(text, most, what) {
  const over = characters(text) - most;
  return (
    over > 0 && `${what} can be at most ${withCommas(most)} characters. Remove ${withCommas(over)}.`
  );
}

const needed = (text, most, what, ask) => (characters(text) ? tooLong(text, most, what) : ask);

const tooManyPhotos = (ids = []) =>
  ids.length > LIMITS.photosPerRecord && `Attach at most ${LIMITS.photosPerRecord} photos.`;

export const PHOTO_TOO_LARGE = `A photo can be at most ${LIMITS.photoBytes / 1024 / 1024} MB.`;
export const NOT_A_PHOTO = 'This file is not a photo. Choose a JPEG, PNG or WebP picture.';

export const noteProblems = ({ title, body, attachmentIds }) =>
  problemsAmong({
    title: characters(body)
      ? tooLong(title, LIMITS.noteTitle, 'The title')
      : needed(title, LIMITS.noteTitle, 'The title', 'Give the note a title or some text.'),
    body: tooLong(body, LIMITS.noteBody, 'The note'),
    attachmentIds: tooManyPhotos(attachmentIds),
  });

export const observationProblems = ({ request, attachmentIds }) =>
  problemsAmong({
    request: needed(request, LIMITS.paragraph, 'The request', 'Say what you want to observe.'),
    attachmentIds: tooManyPhotos(attachmentIds),
  });

/** For a comment, and for a response to an observation. */
export const messageProblems = ({ text }) =>
  problemsAmong({ text: needed(text, LIMITS.paragraph, 'The text', 'Write something first.') });

/** The questions of a Part B that holds their wording beside its answers. */
export const questionsIn = (partB) => partB.map((asked) => ({ ...asked, id: asked.questionId }));

/** Keyed by domain name and by question id, in the order in which they are asked. */
export function walkthroughProblems({ partA, partB }, questions) {
  const ratings = ratingsOf(partA).map((rating, index) => [
    FOI_DOMAINS[index],
    rating === null && `Rate ${FOI_DOMAINS[index]} to submit.`,
  ]);
  const answers = questions.map(({ id, required }) => {
    const answer = partB.find(({ questionId }) => questionId === id)?.answer;
    const ask = required && 'Answer this required question to submit.';
    return [id, needed(answer, LIMITS.paragraph, 'An answer', ask)];
  });
  return problemsAmong(Object.fromEntries([...ratings, ...answers]));
}

export const incidentProblems = ({ studentId, type, antecedent, behavior, consequence, at }) =>
  problemsAmong({
    studentId: !studentId && 'Choose the child.',
    type: needed(type, LIMITS.phrase, 'The type', 'Choose or type the kind of incident.'),
    antecedent: tooLong(antecedent, LIMITS.paragraph, 'What came before'),
    behavior: needed(behavior, LIMITS.paragraph, 'The behavior', 'Describe what the child did.'),
    consequence: tooLong(consequence, LIMITS.paragraph, 'What came after'),
    at: Date.parse(at) > Date.now() + CLOCK_GRACE_MS && 'The time can’t be in the future.',
  });

export const requestProblems = ({ studentId, reason }) =>
  problemsAmong({
    studentId: !studentId && 'Choose the child.',
    reason: needed(
      reason,
      LIMITS.paragraph,
      'The reason',
      'Say why the child needs a consultation.',
    ),
  });

export const declineProblems = ({ reason }) =>
  problemsAmong({
    reason:
      characters(reason) < LIMITS.shortestDeclineReason
        ? `Give a reason of at least ${LIMITS.shortestDeclineReason} characters.`
        : tooLong(reason, LIMITS.paragraph, 'The reason'),
  });
