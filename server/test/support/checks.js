import { setTimeout } from 'node:timers/promises';
import { assertLike } from '@transom/domain/test/support/checks';

export { assertLike };

const PATIENCE_MS = 60_000;

export const pluck = (records, field) => records.map((record) => record[field]);

export const times = (count, work) => Promise.all(Array.from({ length: count }, (_, n) => work(n)));

/** How many of the answers had each status. */
export function countStatuses(answers) {
  const counts = {};
  for (const { status } of answers) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

export async function assertRefused(sent, status, message = /\w/) {
  const answer = await sent;
  assertLike(answer, { status, body: { code: /\w/, message } });
  return answer.body;
}

/** Waits for `look` to give something. The limit only keeps a broken test from hanging. */
export async function eventually(look) {
  const patience = AbortSignal.timeout(PATIENCE_MS);
  while (!patience.aborted) {
    const seen = await look();
    if (seen) return seen;
    await setTimeout(10);
  }
  throw new Error(`This never came true: ${look}`);
}
