import { createApp } from './app';
import { loadConfig } from './config';
import { openDependencies } from './dependencies';
import { createProductionAdapters } from './productionAdapters';
import { runCommand } from './runCommand';
import { closeOnSignal, startServer } from './server';

await runCommand(async () => {
  const config = loadConfig(process.env);
  const dependencies = await openDependencies(config, createProductionAdapters(config, process.env));
  const server = await startServer(createApp(dependencies), dependencies);
  dependencies.logger.info({ port: server.port, inboundSmtpPort: server.inboundSmtpPort }, 'Server listening');
  closeOnSignal(server);
});
