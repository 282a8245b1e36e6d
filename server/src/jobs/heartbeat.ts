import type { Pool } from 'pg';

import type { Dependencies } from '../dependencies';

// By itself, the queue releases the jobs of a killed process only after four hours.

const HEARTBEAT_INTERVAL_MS = 4000;
const HEARTBEAT_TIMEOUT_SECONDS = 20;

export async function recordHeartbeat(pool: Pool, runnerId: string): Promise<void> {
  await pool.query(
    `INSERT INTO job_runners (id, heartbeat_at) VALUES ($1, now())
      ON CONFLICT (id) DO UPDATE SET heartbeat_at = excluded.heartbeat_at`,
    [runnerId],
  );
}

/** Unlocks the jobs of every runner, other than `ownRunnerId`, whose heartbeat has timed out. */
export async function releaseAbandonedJobs(pool: Pool, ownRunnerId: string): Promise<void> {
  await pool.query(
    `WITH timed_out AS (
      DELETE FROM job_runners WHERE id <> $1 AND heartbeat_at < now() - make_interval(secs => $2) RETURNING id
    )
    SELECT graphile_worker.force_unlock_workers(array_agg(id)) FROM timed_out HAVING count(*) > 0`,
    [ownRunnerId, HEARTBEAT_TIMEOUT_SECONDS],
  );
}

/** Returns the function that stops the heartbeat. */
export function startHeartbeat({ pool, logger }: Dependencies, runnerId: string): () => void {
  function runHeartbeat(): void {
    Promise.all([recordHeartbeat(pool, runnerId), releaseAbandonedJobs(pool, runnerId)]).catch((error: unknown) =>
      logger.warn({ err: error }, 'Job runner heartbeat failed'),
    );
  }

  runHeartbeat();
  const interval = setInterval(runHeartbeat, HEARTBEAT_INTERVAL_MS);
  return () => clearInterval(interval);
}
