// Values that are each in range, yet together show that their column is in another unit.
import { score } from '../cells/numbers.js';

const FEWEST_TO_JUDGE = 3;
const OLDEST_AGE_IN_YEARS = 12;

/** The rows with a value in the column, if there are enough to tell and none is above `most`. */
function rowsIfAllWithin(rows, name, most) {
  if (rows.some(({ values }) => values[name] > most)) return [];
  const filled = rows.filter(({ values }) => values[name] > 0);
  return filled.length >= FEWEST_TO_JUDGE ? filled : [];
}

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
