import type { z } from 'zod';

import type { Transaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';

export interface Job<Payload = unknown> {
  name: string;
  /** Absent for a job that takes no payload. */
  payloadSchema?: z.ZodType<Payload>;
  /** A cron expression in UTC. One instance runs each occurrence. */
  schedule?: string;
  /** Runs at least once: a job that throws, or whose process dies, runs again. */
  run(payload: Payload, dependencies: Dependencies): Promise<void>;
}

export function defineJob<Payload>(job: Job<Payload>): Job<Payload> {
  return job;
}

interface EnqueueOptions {
  runAt?: string;
  /** Replaces the waiting job that has the same key. */
  key?: string;
}

/** The job exists only if `transaction` commits. */
export async function enqueueJob<Payload>(
  { client, now }: Transaction,
  job: Job<Payload>,
  payload: NoInfer<Payload>,
  { runAt = now, key }: EnqueueOptions = {},
): Promise<void> {
  // The queue follows the database's clock, so `runAt` is passed as a delay from the application's.
  await client.query(
    `SELECT FROM graphile_worker.add_job($1, $2, run_at := now() + $3 * interval '1 millisecond', job_key := $4)`,
    [job.name, JSON.stringify(payload), Math.max(0, Date.parse(runAt) - Date.parse(now)), key],
  );
}

export async function cancelJob({ client }: Transaction, key: string): Promise<void> {
  await client.query('SELECT FROM graphile_worker.remove_job($1)', [key]);
}
