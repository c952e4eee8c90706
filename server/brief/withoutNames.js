// The brief lists children only when asked to, but a strategy that the school wrote may name one.
import { SCHOOL_SOURCE } from '@transom/domain/library';
import { fold } from '@transom/domain/text';
import { sql } from '../db/sql.js';

const MASK = '[child]';
const MASKS_IN_A_ROW = /(\b\p{L}['’])?\[child\]([ -](\p{L}['’])?\[child\])*/gu;
const WORD = /[\p{L}\p{M}]{2,}/gu;
// Names, or their beginnings, that are far more often plain words.
const EVERYDAY_WORDS = new Set(
  'add all an and are can do go he her in let mark may my no on so the to will'.split(' '),
);

const wordsOf = ({ name }) => fold(name).match(WORD) ?? [];

/** Past children too: a strategy stays on a room after the child it names has moved on. */
const readChildren = (db, viewer, classroomId) =>
  db.rows(sql`
    SELECT name, id IN (SELECT student_id FROM enrollments WHERE classroom_id = ${classroomId}) AS of_room
    FROM students WHERE environment_id = ${viewer.environmentId}`);

/** Hides any child's name if capitalized, and this room's also in lower case or cut short. */
function maskerFor(children) {
  const inSchool = new Set(children.flatMap(wordsOf));
  const inRoom = children.filter(({ ofRoom }) => ofRoom).map(wordsOf);

  function isName(word) {
    const [plain, capitalized] = [fold(word), !/^\p{Ll}/u.test(word)];
    if (capitalized && inSchool.has(plain)) return true;
    const fits = (name) => name.includes(plain) || (capitalized && isShortFor(name[0], plain));
    return !EVERYDAY_WORDS.has(plain) && inRoom.some(fits);
  }
  return (text) =>
    text?.replace(WORD, (word) => (isName(word) ? MASK : word)).replace(MASKS_IN_A_ROW, MASK);
}

const isShortFor = (givenName, word) => word.length > 2 && givenName?.startsWith(word);

const isSchools = (strategy) => strategy?.source === SCHOOL_SOURCE;

/** The profile with children's names taken out of the school's own wording. */
export async function withoutNames(db, viewer, profile) {
  const { classroom, strategies, focus } = profile;
  if (![...strategies, focus?.strategy].some(isSchools)) return profile;

  const mask = maskerFor(await readChildren(db, viewer, classroom.id));
  function masked(strategy) {
    if (!isSchools(strategy)) return strategy;
    return {
      ...strategy,
      title: mask(strategy.title),
      steps: strategy.steps.map(mask),
      lookFor: mask(strategy.lookFor),
      frequency: mask(strategy.frequency),
    };
  }
  return {
    ...profile,
    strategies: strategies.map(masked),
    focus: focus && { ...focus, strategy: masked(focus.strategy) },
  };
}
