// Results that are each valid, and yet likely to count other than the office expects.
import { score } from '../cells/numbers.js';
import { quoted } from '../refusal.js';

const FEWEST_TO_JUDGE = 3;
const OLDEST_AGE_IN_YEARS = 12;

/** The rows with a value in the column, if there are enough to tell and none is above `most`. */
function rowsIfAllWithin(rows, name, most) {
  if (rows.some(({ values }) => values[name] > most)) return [];
  const filled = rows.filter(({ values }) => values[name] > 0);
  return filled.length >= FEWEST_TO_JUDGE ? filled : [];
}

/** Values that are each in range can together show that their column is in another unit. */
export function checkUnits(run, rows) {
  for (const { name } of run.columns.filter(({ spec }) => spec.read === score)) {
    const fraction = rowsIfAllWithin(rows, name, 1).find(({ values }) => values[name] < 1);
    if (fraction) {
      const cause = 'every score in this column is between 0 and 1. Write 0.62 as 62, out of 100.';
      run.problem(fraction, name, cause);
    }
  }
  // Only a note, because a room of infants really has such ages.
  if (rowsIfAllWithin(rows, 'neuro_age', OLDEST_AGE_IN_YEARS).length > 0) {
    run.note(
      'Check the unit of neuro_age',
      `It is read as months, and none is over ${OLDEST_AGE_IN_YEARS}. If these are years, multiply by 12 and import again.`,
    );
  }
}

/** Nothing in a heading such as "Memory" says whether it is a skill, an EF domain or an area. */
export function noteUnreadScores(run, rows) {
  for (const { heading, index } of run.ignored) {
    const filled = rows.map(({ cells }) => cells[index]?.trim()).filter(Boolean);
    const scores = filled.filter((text) => typeof score(text) === 'number');
    if (scores.length > filled.length / 2) {
      const advice = 'head a score "brain_score", "skill: NAME", "ef: NAME" or "area: NAME"';
      run.note(`Ignored, though they could be scores (${advice})`, quoted(heading));
    }
  }
}

/** A misspelt skill or persona would draw a bar or a group of its own. */
export function noteNewNames(run, spellers) {
  for (const [what, { newcomers }] of Object.entries(spellers)) {
    for (const name of newcomers()) {
      run.note('New to this school (check the spelling)', `${what}: ${name}`);
    }
  }
}
