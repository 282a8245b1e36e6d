import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';

import { escapeIdentifier } from 'pg';

import { loadDatabaseUrl, StartupError } from '../src/config';
import { assertDatabaseIsReachable, runStartupStatement, UNKNOWN_DATABASE } from '../src/database/startupErrors';
import { getErrorCode } from '../src/database/transaction';
import { migrateDatabase } from '../src/migrations';

const DEFAULT_DATABASE_URL = 'postgresql://localhost:5432/daymark_dev';
const ENV_FILE_PATH = fileURLToPath(new URL('../.env', import.meta.url));

const INSUFFICIENT_PRIVILEGE = '42501';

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

async function createDatabase(databaseUrl: string): Promise<void> {
  const { pathname, username } = new URL(databaseUrl);
  const databaseName = escapeIdentifier(decodeURIComponent(pathname.slice(1)));
  try {
    await runStartupStatement(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `CREATE DATABASE ${databaseName} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  } catch (error) {
    if (getErrorCode(error) !== INSUFFICIENT_PRIVILEGE) throw error;
    throw new StartupError(
      `PostgreSQL role "${username}" may not create databases. As a superuser, run: ALTER ROLE "${username}" CREATEDB;`,
    );
  }
}

/** Creates the database at `databaseUrl` if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await assertDatabaseIsReachable(databaseUrl);
  } catch (error) {
    if (getErrorCode(error) !== UNKNOWN_DATABASE) throw error;
    await createDatabase(databaseUrl);
  }
  await migrateDatabase(databaseUrl);
}

/** Avoids `WITH (FORCE)`, which fails for a role that is not a superuser while autovacuum is connected. */
async function dropDatabase(serverUrl: string, databaseName: string): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(serverUrl, 'postgres');
  await runStartupStatement(
    maintenanceUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${databaseName}' AND usename = current_user`,
  );
  await runStartupStatement(maintenanceUrl, `DROP DATABASE ${databaseName}`);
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
  return { databaseUrl, drop: () => dropDatabase(serverUrl, databaseName) };
}
