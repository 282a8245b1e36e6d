import { runSetPlanCommand } from './billing/setPlanCommand';
import { loadConfig } from './config';
import { closeDependencies, openDependencies } from './dependencies';
import { createProductionAdapters } from './productionAdapters';
import { runCommand } from './runCommand';

await runCommand(async () => {
  const config = loadConfig(process.env);
  const dependencies = await openDependencies(config, createProductionAdapters(config, process.env));
  console.log(await runSetPlanCommand(dependencies, process.argv.slice(2)));
  await closeDependencies(dependencies);
});
