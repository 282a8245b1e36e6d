import { loadDatabaseUrl } from './config';
import { migrateDatabase } from './migrations';
import { runCommand } from './runCommand';

await runCommand(async () => {
  await migrateDatabase(loadDatabaseUrl(process.env));
  console.log('The database is up to date.');
});
