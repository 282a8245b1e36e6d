// First, because it compiles only the schemas that are created after it.
import 'zod/compile';

import { createApp } from './app';
import { loadConfig } from './config';
import { assertDatabaseIsMigrated } from './database/startupErrors';
import { openDependencies } from './dependencies';
import { createProductionAdapters } from './productionAdapters';
import { runCommand } from './runCommand';
import { closeOnSignal, startServer } from './server';

await runCommand(async () => {
  const config = loadConfig(process.env);
  const adapters = createProductionAdapters(config, process.env);
  await assertDatabaseIsMigrated(config.databaseUrl);
  const dependencies = await openDependencies(config, adapters);
  const server = await startServer(createApp(dependencies), dependencies);
  dependencies.logger.info({ port: server.port, inboundSmtpPort: server.inboundSmtpPort }, 'Server listening');
  closeOnSignal(server);
});
