import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { expect, it } from 'vitest';

import { getDevelopmentDatabaseUrl, prepareDatabase } from './database';

it('names the fix for an unreachable server', async () => {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');

  await expect(prepareDatabase(`postgresql://daymark@127.0.0.1:${port}/daymark`)).rejects.toThrow(
    `PostgreSQL is unreachable at 127.0.0.1:${port}. Start it, or set DATABASE_URL`,
  );
});

it('names the fix for a refused login', async () => {
  const url = Object.assign(new URL(getDevelopmentDatabaseUrl()), { username: 'daymark_unknown_role' });

  await expect(prepareDatabase(url.href)).rejects.toThrow('refused the login of role "daymark_unknown_role"');
});
