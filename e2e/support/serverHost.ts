import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { PREVIEW_DIRECTORY } from './exportPreview';

export async function startServerHost(timeZone: string) {
  const child = fork('test/endToEndHost.ts', [PREVIEW_DIRECTORY], {
    cwd: path.resolve(__dirname, '../../server'),
    execArgv: ['--preserve-symlinks', '--import', 'tsx'],
    env: { ...process.env, TZ: timeZone },
  });
  const exitController = new AbortController();
  child.on('exit', (exitCode) => exitController.abort(new Error(`The server host exited with code ${exitCode}`)));
  const receiveMessage = async () => (await once(child, 'message', { signal: exitController.signal }))[0];
  await receiveMessage();

  return {
    sendRequest(request: object) {
      child.send(request);
      return receiveMessage();
    },
    stop: () => child.kill(),
  };
}

export type ServerHost = Awaited<ReturnType<typeof startServerHost>>;
