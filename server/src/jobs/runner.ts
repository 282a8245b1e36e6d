import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { Logger, parseCronItems, run, type Runner, type RunnerOptions, type WorkerEvents } from 'graphile-worker';

import type { Dependencies } from '../dependencies';
import { getLoggableMessage } from '../logger';
import { startHeartbeat } from './heartbeat';
import { jobs } from './registry';

const JOB_CONCURRENCY = 2;
const RESTART_DELAY_MS = 1000;

export function createRunnerOptions(dependencies: Dependencies): RunnerOptions {
  const { pool, logger } = dependencies;
  return {
    pgPool: pool,
    noHandleSignals: true,
    logger: new Logger(() => (_level, message) => logger.debug(message)),
    taskList: Object.fromEntries(
      jobs.map((job) => [
        job.name,
        async (payload: unknown) => {
          try {
            await job.run(job.payloadSchema?.parse(payload), dependencies);
          } catch (error) {
            logger.error({ err: error, job: job.name }, 'Job failed');
            // The library logs this message and stores it with the job.
            throw new Error(getLoggableMessage(error), { cause: error });
          }
        },
      ]),
    ),
  };
}

function startRunner(dependencies: Dependencies): Promise<Runner> {
  const cronItems = jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : []));
  const events: WorkerEvents = new EventEmitter();
  events.once('pool:create', ({ workerPool }) => {
    const stopHeartbeat = startHeartbeat(dependencies, workerPool.id);
    workerPool.promise.then(stopHeartbeat, stopHeartbeat);
  });
  return run({
    ...createRunnerOptions(dependencies),
    events,
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
    // Unbatched, a failure to record a job's result is an unhandled rejection. Batched, it stops only the runner.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

/** Runs jobs until `stop`. A runner that loses the database is replaced, because it does not always recover. */
export async function startJobRunner(dependencies: Dependencies): Promise<{ stop(): Promise<void> }> {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function runUntilFailure(runner: Runner): Promise<void> {
    // A runner that has already stopped itself rejects.
    const stopRunner = () => void runner.stop().catch(() => {});
    // The library caches the outcome of its first query, even a failure.
    runner.events.once('worker:getJob:error', stopRunner);
    signal.addEventListener('abort', stopRunner);
    if (signal.aborted) stopRunner();
    await runner.promise.catch((error: unknown) => dependencies.logger.warn({ err: error }, 'Job runner failed'));
    signal.removeEventListener('abort', stopRunner);
  }

  async function superviseRunners(firstRunner: Runner): Promise<void> {
    await runUntilFailure(firstRunner);
    while (!signal.aborted) {
      dependencies.logger.warn('Job runner stopped and will restart');
      await sleep(RESTART_DELAY_MS);
      await startRunner(dependencies).then(runUntilFailure, (error: unknown) =>
        dependencies.logger.warn({ err: error }, 'Job runner could not start'),
      );
    }
  }

  const supervision = superviseRunners(await startRunner(dependencies));
  return {
    stop() {
      stopping.abort();
      return supervision;
    },
  };
}
