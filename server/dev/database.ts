import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';

import { Client, escapeIdentifier } from 'pg';

import { loadDatabaseUrl, StartupError } from '../src/config';
import { getErrorCode } from '../src/database/transaction';
import { migrateDatabase } from '../src/migrations';

const DEFAULT_DATABASE_URL = 'postgresql://localhost:5432/daymark_dev';
const ENV_FILE_PATH = fileURLToPath(new URL('../.env', import.meta.url));

const INSUFFICIENT_PRIVILEGE = '42501';
const UNKNOWN_DATABASE = '3D000';

/** `DATABASE_URL` from the environment, else from `server/.env`, else the default. */
export function getDevelopmentDatabaseUrl(): string {
  if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);
  const url = new URL(loadDatabaseUrl({ DATABASE_URL: process.env.DATABASE_URL || DEFAULT_DATABASE_URL }));
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: databaseName }).href;
}

function explainDatabaseError(error: unknown, databaseUrl: string): unknown {
  const { host, username } = new URL(databaseUrl);
  const code = String(getErrorCode(error));
  const message = error instanceof Error ? error.message : '';
  if (code === INSUFFICIENT_PRIVILEGE) {
    return new StartupError(
      `PostgreSQL role "${username}" may not create databases. As a superuser, run: ALTER ROLE "${username}" CREATEDB;`,
    );
  }
  // SQLSTATE class 28 is a refused login. The driver fails before that when a required password is absent.
  if (code.startsWith('28') || message.startsWith('SASL')) {
    return new StartupError(
      `PostgreSQL at ${host} refused the login of role "${username}". Create a role as the README shows, and set DATABASE_URL to match in the environment or in server/.env.`,
    );
  }
  if (code.startsWith('E') || message.includes('timeout')) {
    return new StartupError(
      `PostgreSQL is unreachable at ${host}. Start it, or set DATABASE_URL to its address in the environment or in server/.env.`,
    );
  }
  return error;
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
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

/** Creates the database at `databaseUrl` if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT');
  } catch (error) {
    if (getErrorCode(error) !== UNKNOWN_DATABASE) throw error;
    const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runStatement(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
  await migrateDatabase(databaseUrl);
}

export interface TemporaryDatabase {
  databaseUrl: string;
  drop(): Promise<void>;
}

/** A new, migrated database on the server that `serverUrl` names. */
export async function createTemporaryDatabase(serverUrl = getDevelopmentDatabaseUrl()): Promise<TemporaryDatabase> {
  const databaseName = `daymark_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(serverUrl, databaseName);
  await prepareDatabase(databaseUrl);
  return {
    databaseUrl,
    drop: () => runStatement(replaceDatabaseName(serverUrl, 'postgres'), `DROP DATABASE ${databaseName} WITH (FORCE)`),
  };
}
