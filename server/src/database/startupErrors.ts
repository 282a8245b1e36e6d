import { Client } from 'pg';

import { StartupError } from '../config';
import { getErrorCode } from './transaction';

export const UNKNOWN_DATABASE = '3D000';
const UNKNOWN_TABLE = '42P01';

/** A `StartupError` that names the fix, or `error` itself when its cause is not a known one. */
function explainDatabaseError(error: unknown, databaseUrl: string): unknown {
  const { host, username, pathname } = new URL(databaseUrl);
  const code = String(getErrorCode(error));
  const message = error instanceof Error ? error.message : '';
  const createError = (explanation: string) => new StartupError(explanation, { cause: error });

  // SQLSTATE class 28 is a refused login. The driver fails before that when a required password is absent.
  if (code.startsWith('28') || message.startsWith('SASL')) {
    return createError(
      `PostgreSQL at ${host} refused the login of role "${username}". Create a role as the README shows, and set DATABASE_URL to match.`,
    );
  }
  if (code.startsWith('E') || message.includes('timeout')) {
    return createError(`PostgreSQL is unreachable at ${host}. Start it, or set DATABASE_URL to its address.`);
  }
  if (code === UNKNOWN_DATABASE) {
    return createError(`PostgreSQL at ${host} has no database "${pathname.slice(1)}". Create it, or fix DATABASE_URL.`);
  }
  if (code === UNKNOWN_TABLE) return createError('The database has no schema. Run: npm run migrate');
  return error;
}

/** Runs `statement` on a connection of its own, and throws a known failure as a `StartupError`. */
export async function runStartupStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 15_000 });
  try {
    await client.connect();
    await client.query(statement);
  } catch (error) {
    throw explainDatabaseError(error, databaseUrl);
  } finally {
    await client.end();
  }
}

export function assertDatabaseIsReachable(databaseUrl: string): Promise<void> {
  return runStartupStatement(databaseUrl, 'SELECT');
}

export function assertDatabaseIsMigrated(databaseUrl: string): Promise<void> {
  return runStartupStatement(databaseUrl, 'SELECT FROM sessions LIMIT 0');
}
