import { runSetPlanCommand } from './billing/setPlanCommand';
import { systemClock } from './clock';
import { loadDatabaseUrl } from './config';
import { createPool } from './database/connection';
import { assertDatabaseIsMigrated } from './database/startupErrors';
import { closeDependencies } from './dependencies';
import { createLogger } from './logger';
import { runCommand } from './runCommand';
import { createSyncNotifier } from './sync/notifier';

await runCommand(async () => {
  const config = { databaseUrl: loadDatabaseUrl(process.env), databasePoolSize: 1 };
  await assertDatabaseIsMigrated(config.databaseUrl);

  const logger = createLogger('warn');
  const pool = createPool(config, logger);
  const dependencies = { pool, clock: systemClock, syncNotifier: await createSyncNotifier({ config, logger }) };
  console.log(await runSetPlanCommand(dependencies, process.argv.slice(2)));
  await closeDependencies(dependencies);
});
