import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

import { StartupError } from './config';

/** Returns the bound port. A failure names `portVariable`, the environment variable that sets the port. */
export async function waitUntilListening(server: Server, portVariable: string): Promise<number> {
  await once(server, 'listening').catch((error: Error) => {
    throw new StartupError(`${error.message}. Free the address, or change HOST or ${portVariable}.`);
  });
  return (server.address() as AddressInfo).port;
}
