import { once } from 'node:events';
import type { Server } from 'node:http';

import type { Express } from 'express';

import { closeDependencies, type Dependencies } from './dependencies';
import { createHttpServer } from './http/httpServer';
import { startMailReceiver } from './inboundMail/receiver';
import { startJobRunner } from './jobs/runner';
import { waitUntilListening } from './waitUntilListening';

export interface RunningServer {
  port: number;
  inboundSmtpPort: number;
  /** Stops accepting work, lets running requests and jobs finish, and closes the dependencies. */
  close(): Promise<void>;
}

const IDLE_CONNECTION_CHECK_INTERVAL_MS = 50;

async function drainConnections(httpServer: Server, timeoutMs: number): Promise<void> {
  // A kept-alive connection becomes idle only after its response, so one check would miss it.
  const idleCheck = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_CHECK_INTERVAL_MS);
  const timeout = setTimeout(() => httpServer.closeAllConnections(), timeoutMs);
  await once(httpServer.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(timeout);
}

/** Starts HTTP, the SMTP receiver and, unless `shouldRunJobs` is false, the job runner. */
export async function startServer(
  app: Express,
  dependencies: Dependencies,
  { shouldRunJobs = true } = {},
): Promise<RunningServer> {
  const { config, syncNotifier } = dependencies;
  const mailReceiver = await startMailReceiver(dependencies);
  const httpServer = createHttpServer(app);
  httpServer.listen({ port: config.port, host: config.host, backlog: 4096 });
  const port = await waitUntilListening(httpServer, 'PORT');
  // Last, so that a process that cannot listen exits without having taken a job.
  const jobRunner = shouldRunJobs ? await startJobRunner(dependencies) : undefined;

  return {
    port,
    inboundSmtpPort: mailReceiver.port,
    async close() {
      await Promise.all([
        drainConnections(httpServer, config.shutdownTimeoutMs),
        syncNotifier.close(),
        mailReceiver.close(),
        jobRunner?.stop(),
      ]);
      await closeDependencies(dependencies);
    },
  };
}

/** Closes `server` once, however many signals arrive: a terminal and npm each send one for Ctrl-C. */
export function closeOnSignal(server: Pick<RunningServer, 'close'>): void {
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      closing ??= server.close().then(() => process.exit(0));
    });
  }
}
