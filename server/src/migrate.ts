import { loadDatabaseUrl } from './config';
import { assertDatabaseIsReachable } from './database/startupErrors';
import { migrateDatabase } from './migrations';
import { runCommand } from './runCommand';

await runCommand(async () => {
  const databaseUrl = loadDatabaseUrl(process.env);
  await assertDatabaseIsReachable(databaseUrl);
  await migrateDatabase(databaseUrl);
  console.log('The database is up to date.');
});
