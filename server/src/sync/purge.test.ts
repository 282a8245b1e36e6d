import { draftCreation, draftDeletion, draftEdit } from '@daymark/domain';
import { beforeEach, expect, it } from 'vitest';

import {
  createProject,
  createRecord,
  createSyncClient,
  createTask,
  pullRecords,
  pushDrafts,
} from '../../test/support/sync';
import { setUpTestServer, TEST_START_TIME } from '../../test/support/testServer';
import { registerUser, type TestUser } from '../../test/support/users';
import { addMilliseconds, DAY_MS } from '../clock';
import { purgeJob } from './jobs';

const server = setUpTestServer();
let ada: TestUser;
beforeEach(async () => {
  ada = await registerUser(server);
});

function advanceToDay(dayCount: number): Promise<void> {
  return server.setTime(addMilliseconds(TEST_START_TIME, dayCount * DAY_MS));
}

async function purgeOnDay(dayCount: number): Promise<void> {
  await advanceToDay(dayCount);
  await purgeJob.run(undefined, server.dependencies);
}

it('removes a task and its children after 30 days, and leaves removals', async () => {
  const taskId = await createTask(ada);
  const commentId = await createRecord(ada, 'comment', { taskId, body: 'Sent' });
  const device = createSyncClient(ada);
  await device.pull();
  await pushDrafts(ada, draftDeletion('task', taskId));

  await purgeOnDay(31);

  const { records, removals } = await device.pull();
  expect(records).toMatchObject({ tasks: [], comments: [] });
  expect(removals.map(({ entityId }) => entityId).sort()).toEqual([taskId, commentId].sort());
});

it('counts the 30 days from when the server received the deletion', async () => {
  const taskId = await createTask(ada);
  await advanceToDay(20);
  await pushDrafts(ada, { ...draftDeletion('task', taskId), createdAt: TEST_START_TIME });

  await purgeOnDay(49);

  expect((await pullRecords(ada)).tasks).toMatchObject([{ deleted: true }]);
});

it('does not restart the 30 days for an edit of a deleted task', async () => {
  const taskId = await createTask(ada);
  await pushDrafts(ada, draftDeletion('task', taskId));
  await advanceToDay(20);
  await pushDrafts(ada, draftEdit('task', taskId, { name: 'Renamed' }));

  await purgeOnDay(31);

  expect((await pullRecords(ada)).tasks).toEqual([]);
});

it('keeps a task that was restored', async () => {
  const taskId = await createTask(ada);
  await pushDrafts(ada, draftDeletion('task', taskId));
  await pushDrafts(ada, draftEdit('task', taskId, { deleted: false }));

  await purgeOnDay(31);

  expect((await pullRecords(ada)).tasks).toMatchObject([{ deleted: false }]);
});

it('removes a deleted comment and keeps its task’s other comments', async () => {
  const taskId = await createTask(ada);
  await createRecord(ada, 'comment', { taskId, body: 'Kept' });
  await pushDrafts(ada, draftDeletion('comment', await createRecord(ada, 'comment', { taskId, body: 'Deleted' })));

  await purgeOnDay(31);

  expect((await pullRecords(ada)).comments).toMatchObject([{ body: 'Kept' }]);
});

it('removes a project with its tasks as one lost scope', async () => {
  const projectId = await createProject(ada);
  const taskId = await createTask(ada, { projectId });
  const device = createSyncClient(ada);
  await device.pull();
  await pushDrafts(ada, draftDeletion('project', projectId));

  await purgeOnDay(31);

  expect((await device.pull()).removals).toEqual([{ entity: 'scope', entityId: projectId, scopeId: projectId }]);
  expect((await server.dependencies.pool.query('SELECT FROM records WHERE id = $1', [taskId])).rowCount).toBe(0);
});

it('does not reuse the id of a purged project', async () => {
  const projectId = await createProject(ada);
  await pushDrafts(ada, draftDeletion('project', projectId));
  await purgeOnDay(31);

  const codes = await pushDrafts(ada, draftCreation('project', projectId, { name: 'Again', color: 'blue' }));

  expect(codes).toEqual(['not_found']);
});
