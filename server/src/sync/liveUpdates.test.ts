import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { addProjectMember, createProject, createSyncClient, createTask } from '../../test/support/sync';
import { setUpTestServer } from '../../test/support/testServer';
import { registerUser, type TestUser } from '../../test/support/users';
import { createSyncNotifier, type SyncNotifier } from './notifier';

const WAIT_OPTIONS = { timeout: 20_000 };

const server = setUpTestServer();
let ada: TestUser;
let device: ReturnType<typeof createSyncClient>;
let otherInstance: SyncNotifier;
beforeEach(async () => {
  ada = await registerUser(server);
  device = createSyncClient(ada);
  await device.pull();
  otherInstance = await createSyncNotifier(server.dependencies);
});
afterEach(() => otherInstance.close());

/** Resolves once the server has read nothing new and is waiting. The pull is wrapped so that it is not awaited. */
async function startWaitingPull<Result>(sendPull: () => PromiseLike<Result>): Promise<{ result: Promise<Result> }> {
  const { syncNotifier, pool } = server.dependencies;
  const subscribe = vi.spyOn(syncNotifier, 'subscribe');
  const result = Promise.resolve(sendPull());
  await vi.waitUntil(() => subscribe.mock.calls.length > 0 && pool.idleCount === pool.totalCount, WAIT_OPTIONS);
  subscribe.mockRestore();
  return { result };
}

it('answers a waiting pull with an edit from another device', async () => {
  const { result } = await startWaitingPull(() => device.pull(25));

  const taskId = await createTask(ada);

  expect((await result).records.tasks).toMatchObject([{ id: taskId }]);
});

it('answers a waiting pull when its user joins a project', async () => {
  const projectId = await createProject(await registerUser(server));
  const { result } = await startWaitingPull(() => device.pull(25));

  await addProjectMember(server, projectId, ada);

  expect((await result).records.projects).toMatchObject([{ id: projectId }]);
});

it('answers with the same cursor when the timeout passes', async () => {
  const { cursor } = await device.pull();

  expect(await device.pull(0.05)).toMatchObject({ cursor, hasMore: false, records: { tasks: [] } });
});

it('refuses a timeout over 25 seconds', async () => {
  await ada.api.get('/sync/pull').query({ clientId: device.clientId, timeoutSeconds: 26 }).expect(400);
});

it('sends nothing to a waiting pull whose session has ended', async () => {
  const query = { clientId: device.clientId, since: (await device.pull()).cursor, timeoutSeconds: 25 };
  const { result } = await startWaitingPull(() => ada.api.get('/sync/pull').query(query));
  await ada.api.post('/auth/logout').expect(204);

  server.dependencies.syncNotifier.notifyUsers([ada.id]);

  expect((await result).status).toBe(401);
});

it('notifies a subscriber on another instance', async () => {
  const notified = new Promise<void>((resolve) => otherInstance.subscribe(ada.id, resolve));

  await createTask(ada);

  await expect(notified).resolves.toBeUndefined();
});

it('notifies more users than one payload holds', async () => {
  const userIds = Array.from({ length: 450 }, () => crypto.randomUUID());
  const notified = userIds.map((userId) => new Promise<void>((resolve) => otherInstance.subscribe(userId, resolve)));

  server.dependencies.syncNotifier.notifyUsers(userIds);

  expect(await Promise.all(notified)).toHaveLength(450);
});

it('wakes its subscribers after reconnecting, because it may have missed a notification', async () => {
  const notified = new Promise<void>((resolve) => otherInstance.subscribe(crypto.randomUUID(), resolve));

  await server.dependencies.pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND application_name = 'daymark sync listener'`,
  );

  await expect(notified).resolves.toBeUndefined();
});
