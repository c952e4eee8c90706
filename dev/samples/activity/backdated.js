import { join, raw, sql } from '@transom/server/db/sql';

const STAMPS = {
  attachments: ['at'],
  changes: ['at'],
  comments: ['at'],
  consultations: ['enrolled_at'],
  focuses: ['started_at', 'ended_at'],
  notes: ['updated_at'],
  notifications: ['at'],
  observation_responses: ['at'],
  observations: ['at'],
  recommendations: ['created_at', 'shared_at'],
  requests: ['at', 'decided_at', 'reminder_at'],
  walkthroughs: ['observed_at', 'submitted_at'],
};

/** Runs `act`, then moves every time that the server stamped meanwhile to `at`. */
export async function backdated(db, environmentId, at, act) {
  const { began } = await db.row(sql`SELECT clock_timestamp()::text AS began`);
  await act();
  const isFresh = (column) => sql`${raw(column)} BETWEEN ${began} AND now()`;
  const moved = (column) =>
    sql`${raw(column)} = CASE WHEN ${isFresh(column)} THEN ${at} ELSE ${raw(column)} END`;
  const updates = Object.entries(STAMPS).map(
    ([table, columns]) => sql`${raw(`moved_${table}`)} AS (
      UPDATE ${raw(table)} SET ${join(columns.map(moved))}
      WHERE environment_id = ${environmentId} AND (${join(columns.map(isFresh), ' OR ')}))`,
  );
  await db.rows(sql`WITH ${join(updates)} SELECT`);
}
