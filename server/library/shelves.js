import {
  finderOn,
  SCHOOL_SOURCE,
  shelve,
  STARTER_SOURCE,
  topicKeys,
} from '@transom/domain/library';
import { sql } from '../db/sql.js';
import { STARTER_ACTIVITIES } from './starter/activities/index.js';
import { STARTER_STRATEGIES } from './starter/strategies/index.js';
import { EF_SYNONYMS, SKILL_SYNONYMS } from './starter/synonyms.js';

/** A school's own entries on a shelf, as one JSON array. */
export const schoolEntries = (viewer, shelf) => sql`(
  SELECT coalesce(jsonb_agg(entry || jsonb_build_object('id', id) ORDER BY position), '[]')
  FROM library_entries WHERE environment_id = ${viewer.environmentId} AND shelf = ${shelf})`;

function overStarter(starterEntries, synonyms) {
  const keyOf = topicKeys(synonyms);
  const starter = shelve(starterEntries, keyOf, STARTER_SOURCE);
  return (own) => finderOn([shelve(own, keyOf, SCHOOL_SOURCE), starter], keyOf);
}

export const strategyFinder = overStarter(STARTER_STRATEGIES, SKILL_SYNONYMS);
export const activityFinder = overStarter(STARTER_ACTIVITIES, EF_SYNONYMS);
