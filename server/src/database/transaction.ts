import type { PoolClient } from 'pg';

import type { DatabaseDependencies } from '../dependencies';
import { createDatabase, type Database } from './connection';

export interface Transaction<Available extends DatabaseDependencies = DatabaseDependencies> {
  client: PoolClient;
  /** The query builder on `client`. */
  readonly db: Database;
  dependencies: Available;
  /** The clock's time when the transaction began. */
  now: string;
  /** Runs `callback` once the transaction has committed, and never after a rollback. */
  afterCommit(callback: () => void): void;
}

const DEADLOCK_DETECTED = '40P01';
const MAX_ATTEMPT_COUNT = 3;

/** The SQLSTATE or system error code of `error`, which the query builder wraps as a cause. */
export function getErrorCode(error: unknown): unknown {
  if (!(error instanceof Error)) return undefined;
  return 'code' in error ? error.code : getErrorCode(error.cause);
}

async function attemptTransaction<Available extends DatabaseDependencies, Result>(
  dependencies: Available,
  work: (transaction: Transaction<Available>) => Promise<Result>,
): Promise<Result> {
  const client = await dependencies.pool.connect();
  const commitCallbacks: (() => void)[] = [];
  let db: Database | undefined;
  let isConnectionBroken = false;
  let result: Result;
  try {
    await client.query('BEGIN');
    result = await work({
      client,
      get db() {
        return (db ??= createDatabase(client));
      },
      dependencies,
      now: dependencies.clock.now(),
      afterCommit: (callback) => commitCallbacks.push(callback),
    });
    await client.query('COMMIT');
  } catch (error) {
    await client.query('ROLLBACK').catch(() => (isConnectionBroken = true));
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
  for (const callback of commitCallbacks) callback();
  return result;
}

/** Runs `work` again after a deadlock, so its effects outside the database belong in `afterCommit` or a job. */
export async function runInTransaction<Available extends DatabaseDependencies, Result>(
  dependencies: Available,
  work: (transaction: Transaction<Available>) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await attemptTransaction(dependencies, work);
    } catch (error) {
      if (getErrorCode(error) !== DEADLOCK_DETECTED || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
