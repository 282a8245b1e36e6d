import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runOnce } from 'graphile-worker';
import type { Logger } from 'pino';
import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach } from 'vitest';

import { createFixedClock } from '../../dev/clock';
import { createTemporaryDatabase } from '../../dev/database';
import { openStandInDependencies } from '../../dev/standInDependencies';
import { createApp } from '../../src/app';
import type { Environment } from '../../src/config';
import { createRunnerOptions } from '../../src/jobs/runner';
import { startServer } from '../../src/server';

/** A Monday. */
export const TEST_START_TIME = '2027-01-11T10:00:00.000Z';

interface TestServerOptions {
  environment?: Environment;
  logger?: Logger;
}

/** The real server on loopback with its own database, a fixed clock, and jobs that run only on request. */
export async function startTestServer({ environment, logger }: TestServerOptions = {}) {
  const database = await createTemporaryDatabase();
  const fileDirectory = await mkdtemp(join(tmpdir(), 'daymark-files-'));
  const standIns = await openStandInDependencies({
    environment: { DATABASE_URL: database.databaseUrl, ...environment },
    clock: createFixedClock(TEST_START_TIME),
    fileDirectory,
    logger,
  });
  const { dependencies } = standIns;
  const server = await startServer(createApp(dependencies), dependencies, { shouldRunJobs: false });
  const url = `http://127.0.0.1:${server.port}`;
  dependencies.config.publicUrl = url;

  return {
    ...standIns,
    url,
    inboundSmtpPort: server.inboundSmtpPort,
    fileDirectory,
    /** Sends requests without a session. */
    api: supertest(url),
    runDueJobs: () => runOnce(createRunnerOptions(dependencies)),
    async close() {
      await server.close();
      await Promise.all([database.drop(), rm(fileDirectory, { recursive: true })]);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** One server for the calling file, usable inside its tests and hooks. Each test starts at `TEST_START_TIME`. */
export function setUpTestServer(options?: TestServerOptions): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  beforeEach(() => server.setTime(TEST_START_TIME));
  afterAll(() => server.close?.());
  return server;
}
