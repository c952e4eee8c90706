import { fold } from '@transom/domain/text';
import { join, raw, sql } from '../db/sql.js';

export const ERASED_NAME = '[erased]';

// Where staff write freely, and may name a child that the record is not linked to.
export const FREE_TEXT = {
  absences: { text: ['note'] },
  bom_reports: { text: ['title', 'summary'], jsonb: ['entries'] },
  classrooms: { jsonb: ['strategies'] },
  comments: { text: ['text'] },
  focuses: { jsonb: ['strategy'] },
  incidents: { text: ['type', 'antecedent', 'behavior', 'consequence'] },
  library_entries: { jsonb: ['entry'] },
  notes: { text: ['title', 'body', 'search_text'] },
  notifications: { text: ['body'] },
  observation_responses: { text: ['text'] },
  observations: { text: ['request'] },
  recommendations: {
    text: ['preferred_reinforcer', 'strengths', 'areas_of_focus', 'interventions_attempted'],
    'text[]': ['primary_functions'],
    jsonb: ['secondary_fields'],
  },
  requests: { text: ['reason', 'decline_reason'] },
  walkthroughs: { jsonb: ['part_b'] },
};

const literal = (text) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

function asTyped(character) {
  if (character === ' ') return '\\s+';
  const plain = fold(character);
  const forms = [character, character.toLowerCase(), character.toUpperCase(), plain];
  if (plain === "'") forms.push('’');
  return `(?:${[...new Set(forms)].map(literal).join('|')})`;
}

// In JSON a line break is written \n, which ends in a letter.
const WORD_START = String.raw`(?:(?<![[:alnum:]\\])|(?<=\\[nt]))`;

/** A PostgreSQL pattern for the whole name, with or without its accents. */
const patternFor = (name) => `${WORD_START}${[...name].map(asTyped).join('')}(?![[:alnum:]])`;

const findNamesake = (tx, environmentId, pattern) =>
  tx.row(sql`
    SELECT name FROM students WHERE environment_id = ${environmentId} AND name ~* ${pattern}
    UNION ALL
    SELECT name FROM users u JOIN memberships m ON m.user_id = u.id
    WHERE m.environment_id = ${environmentId} AND name ~* ${pattern}`);

/**
 * Takes an erased child's full name out of the records that remain, and returns how many held it.
 * Returns null, and changes nothing, where the name could mean someone or something else.
 */
export async function eraseMentions(tx, { environmentId, name }) {
  const pattern = patternFor(name);
  if (!name.includes(' ') || (await findNamesake(tx, environmentId, pattern))) return null;

  let count = 0;
  for (const [table, byType] of Object.entries(FREE_TEXT)) {
    const updates = Object.entries(byType).flatMap(([type, columns]) =>
      columns.map(
        (column) => sql`${raw(column)} =
          regexp_replace(${raw(column)}::text, ${pattern}, ${ERASED_NAME}, 'gi')::${raw(type)}`,
      ),
    );
    const changed = await tx.rows(sql`
      UPDATE ${raw(table)} SET ${join(updates)}
      WHERE environment_id = ${environmentId}
        AND concat_ws('|', ${raw(Object.values(byType).flat().join())}) ~* ${pattern}
      RETURNING id`);
    count += changed.length;
  }
  return count;
}
