import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { createTask } from '../../test/support/sync';
import { setUpTestServer } from '../../test/support/testServer';
import { registerUser, type TestUser } from '../../test/support/users';

const server = setUpTestServer();

describe('a cached session that has ended', () => {
  const clientId = randomUUID();
  let ada: TestUser;
  let cursor: string;
  beforeEach(async () => {
    ada = await registerUser(server);
    await createTask(ada);
    cursor = (await ada.api.get('/sync/pull').query({ clientId }).expect(200)).body.cursor;
    await ada.api.post('/auth/logout').expect(204);
  });

  it('cannot push', async () => {
    const { status } = await ada.api.post('/sync/push').send({ clientId, changes: [] });

    expect(status).toBe(401);
  });

  it('cannot start a download', async () => {
    const { status } = await ada.api.get('/sync/pull').query({ clientId });

    expect(status).toBe(401);
  });

  it('cannot wait on its cursor', async () => {
    const { status } = await ada.api.get('/sync/pull').query({ clientId, since: cursor, timeoutSeconds: 25 });

    expect(status).toBe(401);
  });
});
