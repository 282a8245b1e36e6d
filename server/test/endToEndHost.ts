// The child process of one Playwright worker. It serves the exported preview, and starts a server on a new database for
// each test, which is much faster than a new process for each.
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express from 'express';

import { type DevServer, startDevServer } from '../dev/devServer';
import { seedDevelopmentData } from '../dev/seed';

type HostRequest = { action: 'start'; startTime: string } | { action: 'seed' } | { action: 'stop' };

const previewServer = express()
  .use(express.static(String(process.argv[2])))
  .listen(0, '127.0.0.1');
await once(previewServer, 'listening');
const previewUrl = `http://127.0.0.1:${(previewServer.address() as AddressInfo).port}`;

let server: DevServer;

async function handleRequest(request: HostRequest) {
  switch (request.action) {
    case 'start':
      server = await startDevServer({ environment: { LOG_LEVEL: 'error', SHUTDOWN_TIMEOUT_SECONDS: '1' } });
      await server.setTime(request.startTime);
      return { url: server.url, inboundSmtpPort: server.inboundSmtpPort, previewUrl };
    case 'seed':
      return seedDevelopmentData(server.dependencies);
    case 'stop':
      await server.close();
      return {};
  }
}

process.on('message', async (request: HostRequest) => process.send?.(await handleRequest(request)));
process.on('disconnect', () => process.exit());
process.send?.('ready');
