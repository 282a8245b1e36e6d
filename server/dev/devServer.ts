import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import cors from 'cors';
import express, { type Express } from 'express';

import { createApp } from '../src/app';
import type { Environment } from '../src/config';
import { createErrorHandler } from '../src/http/errors';
import { mountRoute } from '../src/http/mountRoute';
import { startServer } from '../src/server';
import { createRunningClock } from './clock';
import { createTemporaryDatabase, prepareDatabase } from './database';
import { createDevRoutes } from './routes';
import { seedDevelopmentData } from './seed';
import { openStandInDependencies, type StandIns } from './standInDependencies';

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

export interface DevServerOptions {
  /** Without it, the server uses a temporary database and drops it on close. */
  databaseUrl?: string;
  /** Without it, the server uses a temporary directory and deletes it on close. */
  fileDirectory?: string;
  port?: number;
  inboundSmtpPort?: number;
  shouldSeed?: boolean;
  /** Any other configuration variable, such as `HOST` or `AUTH_REQUESTS_PER_MINUTE`. */
  environment?: Environment;
}

function createDevApp(standIns: StandIns): Express {
  const { dependencies } = standIns;
  const app = express();
  app.use(cors({ origin: PREVIEW_ORIGIN_PATTERN, maxAge: 7200, exposedHeaders: ['Retry-After'] }));
  for (const route of createDevRoutes(standIns)) mountRoute(app, route, dependencies);
  app.use(createApp(dependencies));
  app.use(createErrorHandler(dependencies.logger));
  return app;
}

/** The production application with stand-ins for outside services, and the `/dev` routes that control them. */
export async function startDevServer(options: DevServerOptions = {}) {
  const { port = 0, inboundSmtpPort = 0, shouldSeed = false, environment } = options;
  const temporaryDatabase = options.databaseUrl ? undefined : await createTemporaryDatabase();
  if (options.databaseUrl) await prepareDatabase(options.databaseUrl);
  const fileDirectory = options.fileDirectory ?? (await mkdtemp(join(tmpdir(), 'daymark-files-')));

  const standIns = await openStandInDependencies({
    environment: {
      ...environment,
      DATABASE_URL: options.databaseUrl ?? temporaryDatabase?.databaseUrl,
      PORT: String(port),
      INBOUND_SMTP_PORT: String(inboundSmtpPort),
    },
    clock: createRunningClock(),
    fileDirectory,
  });
  const { dependencies } = standIns;
  const testLogins = shouldSeed ? await seedDevelopmentData(dependencies) : [];
  const server = await startServer(createDevApp(standIns), dependencies);
  const url = `http://127.0.0.1:${server.port}`;
  // With port 0, the address for links in mail is known only now.
  if (!environment?.PUBLIC_URL) dependencies.config.publicUrl = url;

  return {
    ...standIns,
    url,
    inboundSmtpPort: server.inboundSmtpPort,
    testLogins,
    async close() {
      await server.close();
      await temporaryDatabase?.drop();
      if (!options.fileDirectory) await rm(fileDirectory, { recursive: true, force: true });
    },
  };
}

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;
