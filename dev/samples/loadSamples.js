import { loadSchool } from './schoolFiles.js';
import { HILLCREST } from './schools/hillcrest.js';
import { LAKESIDE } from './schools/lakeside.js';
import { RIVERBEND } from './schools/riverbend.js';

const SCHOOLS = [RIVERBEND, HILLCREST, LAKESIDE];

export const SAMPLE_ENVIRONMENT_IDS = SCHOOLS.map((school) => school.id);

/** Adds the sample schools, dated from today, to a database that doesn't have them yet. */
export async function loadSamples(db) {
  for (const school of SCHOOLS) await loadSchool(db, school);
}
