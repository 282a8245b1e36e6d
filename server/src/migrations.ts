import { fileURLToPath } from 'node:url';

import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';

import { createDatabase, createPool } from './database/connection';
import { createLogger } from './logger';

// Resolves to the same directory from src/ and from the bundle in dist/.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Applies the application's and the job queue's pending migrations. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const pool = createPool({ databaseUrl, databasePoolSize: 2 }, createLogger('silent'));
  try {
    await migrate(createDatabase(pool), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: pool });
  } finally {
    await pool.end();
  }
}
