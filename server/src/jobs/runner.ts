import { Logger, parseCronItems, run, type Runner, type RunnerOptions } from 'graphile-worker';

import type { Dependencies } from '../dependencies';
import { jobs } from './registry';

const JOB_CONCURRENCY = 2;

export function createRunnerOptions(dependencies: Dependencies): RunnerOptions {
  const { pool, logger } = dependencies;
  return {
    pgPool: pool,
    noHandleSignals: true,
    // The library's messages can quote a payload, so a job's failure is logged below through the error serialiser.
    logger: new Logger(() => (_level, message) => logger.debug(message)),
    taskList: Object.fromEntries(
      jobs.map((job) => [
        job.name,
        async (payload: unknown) => {
          try {
            await job.run(job.payloadSchema?.parse(payload), dependencies);
          } catch (error) {
            logger.error({ err: error, job: job.name }, 'Job failed');
            throw error;
          }
        },
      ]),
    ),
  };
}

export function startJobRunner(dependencies: Dependencies): Promise<Runner> {
  const cronItems = jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : []));
  return run({
    ...createRunnerOptions(dependencies),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}
