import { expect, it } from 'vitest';

import { setUpTestServer } from '../test/support/testServer';
import { registerUser } from '../test/support/users';

const server = setUpTestServer();

it('works', async () => {
  const user = await registerUser(server);
  await server.setTime('2027-02-01T00:00:00Z');
  await server.runDueJobs();
  await user.api.post('/auth/logout').expect(204);
  expect((await user.api.post('/auth/logout')).status).toBe(401);
});
