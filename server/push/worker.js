import { EventEmitter } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { Logger, runTaskList } from 'graphile-worker';
import { openDatabase } from '../db/database.js';
import { sql } from '../db/sql.js';
import { pushTask } from './deliver.js';
import { createGateway } from './gateway.js';

const RECONNECT_MS = 1000;

const QUEUE_OPTIONS = {
  concurrency: 1,
  noHandleSignals: true,
  // Its own log carries whole jobs, tokens included.
  logger: new Logger(() => () => {}),
  // Unbatched, a connection lost as a job ends is an unhandled rejection that ends the process.
  // Batched, it only stops the queue, which is started again below.
  preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
};

/** Delivers queued pushes until `stop`, which lets the one under way finish. */
export function startPushWorker(settings, log) {
  // A pool of its own, since the queue keeps a connection to listen on.
  const db = openDatabase(settings.DATABASE_URL);
  const tasks = { push: pushTask({ db, gateway: createGateway(settings), log }) };
  let stopped = false;
  let queue;

  function runQueue() {
    const events = new EventEmitter();
    queue = runTaskList({ ...QUEUE_OPTIONS, events }, tasks, db.pool);
    // A queue whose first query failed never recovers, so any failed look for a job ends it.
    events.once('worker:getJob:error', () => setImmediate(endQueue));
    return queue.promise.catch(() => {});
  }

  const endQueue = () => Promise.allSettled([queue.gracefulShutdown()]);

  /** Waits for the database, then frees the jobs that would otherwise stay locked for hours. */
  async function recover() {
    log.error('Push delivery lost its database, and will resume when it is back.');
    const release = sql`SELECT graphile_worker.force_unlock_workers(${[queue.id]})`;
    do await pause(RECONNECT_MS);
    while (!(await db.row(release).catch(() => null)) && !stopped);
  }

  async function keepRunning() {
    while (!stopped) {
      await runQueue();
      if (!stopped) await recover();
    }
  }
  const running = keepRunning();

  return {
    async stop() {
      stopped = true;
      await Promise.all([endQueue(), running]);
      await db.close();
    },
  };
}
