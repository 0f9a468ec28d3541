import type { WorkerEvents } from 'graphile-worker';
import { sql, type Kysely } from 'kysely';
import type { Dependencies } from '../context.ts';
import type { DB } from '../db/schema.generated.ts';

const HEARTBEAT_INTERVAL_MS = 3000;
const LOCK_EXPIRY = sql`now() - interval '15 seconds'`;

async function recordHeartbeats(db: Kysely<DB>, poolIds: string[]): Promise<void> {
  await sql`
    INSERT INTO worker_heartbeats (pool_id) SELECT DISTINCT unnest(${poolIds}::text[])
    ON CONFLICT (pool_id) DO UPDATE SET recorded_at = now()
  `.execute(db);
}

/** Unlocks the jobs of every pool that has not reported recently. `busyPoolIds` report now. */
export async function unlockAbandonedJobs(db: Kysely<DB>, busyPoolIds: string[]): Promise<void> {
  await recordHeartbeats(db, busyPoolIds);
  await sql`DELETE FROM worker_heartbeats WHERE recorded_at < ${LOCK_EXPIRY}`.execute(db);
  await sql`
    SELECT graphile_worker.force_unlock_workers(array_agg(locked_by))
    FROM graphile_worker.jobs
    WHERE locked_at < ${LOCK_EXPIRY} AND locked_by NOT IN (SELECT pool_id FROM worker_heartbeats)
  `.execute(db);
}

/** On its own, graphile-worker leaves the jobs of a killed process locked for four hours. */
export function startLockRecovery(
  { database, logger }: Dependencies,
  events: WorkerEvents,
): { stop(): void } {
  const busyPoolIdsByWorker = new Map<string, string>();
  events.on('job:start', ({ worker }) => {
    busyPoolIdsByWorker.set(worker.workerId, worker.workerPool.id);
  });
  events.on('job:complete', ({ worker }) => busyPoolIdsByWorker.delete(worker.workerId));

  const timer = setInterval(() => {
    unlockAbandonedJobs(database.db, [...busyPoolIdsByWorker.values()]).catch((error: Error) =>
      logger.warn({ reason: error.message }, 'Job lock recovery failed'),
    );
  }, HEARTBEAT_INTERVAL_MS);
  return { stop: () => clearInterval(timer) };
}
