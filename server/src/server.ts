import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';

import { closeDependencies, type Dependencies } from './dependencies';
import { startMailReceiver } from './inboundMail/receiver';
import { startJobRunner } from './jobs/runner';
import { waitUntilListening } from './waitUntilListening';

export interface RunningServer {
  port: number;
  inboundSmtpPort: number;
  /** Stops accepting work, lets running requests and jobs finish, and closes the dependencies. */
  close(): Promise<void>;
}

/** Longer than the usual 60 s of load balancers, so that the server never closes a connection that they reuse. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** Allows the largest file on a slow connection. */
const REQUEST_TIMEOUT_MS = 3_600_000;
const SOCKET_INACTIVITY_TIMEOUT_MS = 120_000;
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
  app: RequestListener,
  dependencies: Dependencies,
  { shouldRunJobs = true } = {},
): Promise<RunningServer> {
  const { config, syncNotifier } = dependencies;
  const mailReceiver = await startMailReceiver(dependencies);
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: REQUEST_TIMEOUT_MS }, app);
  httpServer.setTimeout(SOCKET_INACTIVITY_TIMEOUT_MS);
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
