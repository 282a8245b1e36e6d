import { randomUUID } from 'node:crypto';

import { draftCreation, draftEdit } from '@daymark/domain';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  addProjectMember,
  createProject,
  createRecord,
  createSyncClient,
  createTask,
  pullAllPages,
  pushDrafts,
  removeProjectMember,
} from '../../test/support/sync';
import { setUpTestServer, TEST_START_TIME } from '../../test/support/testServer';
import { registerUser, type TestUser } from '../../test/support/users';
import { pullResponseSchema } from './schemas';

const server = setUpTestServer();
let ada: TestUser;
let device: ReturnType<typeof createSyncClient>;
beforeEach(async () => {
  ada = await registerUser(server);
  device = createSyncClient(ada);
});

function draftTasks(taskCount: number, fields = {}) {
  return Array.from({ length: taskCount }, () => draftCreation('task', randomUUID(), { name: 'Call', ...fields }));
}

async function pullSince(since: string, user = ada) {
  return (await user.api.get('/sync/pull').query({ clientId: device.clientId, since }).expect(200)).body;
}

describe('cursors', () => {
  it('starts with a reset that holds the user and the account', async () => {
    expect(await device.pull()).toMatchObject({
      isReset: true,
      hasMore: false,
      lastChangeId: 0,
      serverTime: TEST_START_TIME,
      records: { users: [{ id: ada.id }], accounts: [{ id: ada.accountId }], tasks: [] },
      removals: [],
    });
  });

  it('sends a response that matches its schema', async () => {
    await device.pull();
    const taskId = await createTask(ada);
    await createRecord(ada, 'comment', { taskId, body: 'Sent' });
    await createRecord(ada, 'template', { name: 'Launch' });
    await pushDrafts(ada, draftEdit('task', taskId, { projectId: await createProject(ada) }));

    const page = await device.pull();

    expect(pullResponseSchema.parse(page)).toEqual(page);
  });

  it('keeps the cursor when nothing is new', async () => {
    const { cursor } = await device.pull();

    expect(await device.pull()).toMatchObject({ cursor, isReset: false, records: { users: [] } });
  });

  it('reports the last change of its own client only', async () => {
    await device.push(...draftTasks(2));
    await pushDrafts(ada, ...draftTasks(3));

    expect((await device.pull()).lastChangeId).toBe(2);
  });

  it('repeats a page whose response was lost', async () => {
    const { cursor } = await device.pull();
    const taskId = await createTask(ada);
    await pullSince(cursor);

    expect(await pullSince(cursor)).toMatchObject({ isReset: false, records: { tasks: [{ id: taskId }] } });
  });

  it('forgets a cursor once a later one is used', async () => {
    const { cursor } = await device.pull();
    await createTask(ada);
    await device.pull();
    await device.pull();

    expect((await pullSince(cursor)).isReset).toBe(true);
  });

  it.each([randomUUID(), 'not-a-cursor', '\0'])('resets for an unknown cursor (%#)', async (since) => {
    expect(await pullSince(since)).toMatchObject({ isReset: true, records: { users: [{ id: ada.id }] } });
  });

  it('resets for another session’s cursor', async () => {
    const { cursor } = await device.pull();
    const grace = await registerUser(server);

    expect(await pullSince(cursor, grace)).toMatchObject({ isReset: true, records: { users: [{ id: grace.id }] } });
  });

  it('keeps a bounded number of cursors for a session that only resets', async () => {
    const { cursor } = await device.pull();

    for (let resetCount = 0; resetCount < 21; resetCount++) await pullSince('');

    expect((await pullSince(cursor)).isReset).toBe(true);
  });
});

describe('pages', () => {
  it('splits several scopes into pages of 1,000 records, each record once', async () => {
    for (const projectId of [null, await createProject(ada), await createProject(ada)]) {
      await pushDrafts(ada, ...draftTasks(500, { projectId }));
    }

    const pages = await pullAllPages(device);

    const recordsByPage = pages.map(({ records }) => Object.values(records).flat());
    expect(recordsByPage.map((records) => records.length)).toEqual([1000, 504]);
    expect(new Set(recordsByPage.flat().map(({ id }) => id)).size).toBe(1504);
    expect(pages.map(({ isReset }) => isReset)).toEqual([true, false]);
  });

  it('ends a page of long notes at 4 MB', async () => {
    await device.pull();
    for (let batchCount = 0; batchCount < 3; batchCount++) {
      await pushDrafts(ada, ...draftTasks(90, { note: 'n'.repeat(20_000) }));
    }

    const pages = await pullAllPages(device);

    expect(pages.map(({ records }) => records.tasks.length)).toEqual([195, 75]);
  });

  it('misses no task while several members write at once', async () => {
    const projectId = await createProject(ada);
    const members = await Promise.all([1, 2, 3, 4, 5].map(() => registerUser(server)));
    for (const member of members) await addProjectMember(server, projectId, member);
    const receivedIds = new Set<string>();
    let isWriting = true;

    const writing = Promise.all(
      [ada, ...members].map(async (member) => {
        for (const draft of draftTasks(20, { projectId })) await pushDrafts(member, draft);
      }),
    ).finally(() => (isWriting = false));
    for (let isLastPull = false; !isLastPull;) {
      isLastPull = !isWriting;
      for (const { id } of (await device.pull()).records.tasks) receivedIds.add(id);
    }
    await writing;

    expect(receivedIds.size).toBe(120);
  });
});

describe('removals', () => {
  async function setUpSharedTask() {
    const grace = await registerUser(server);
    const projectId = await createProject(grace);
    const taskId = await createTask(grace, { projectId });
    const commentId = await createRecord(grace, 'comment', { taskId, body: 'Sent' });
    await device.pull();
    await addProjectMember(server, projectId, ada);
    return { grace, projectId, taskId, commentId };
  }

  it('downloads the whole history of a scope that is new to the user', async () => {
    const { projectId, taskId, commentId } = await setUpSharedTask();

    expect(await device.pull()).toMatchObject({
      isReset: false,
      records: { projects: [{ id: projectId }], tasks: [{ id: taskId }], comments: [{ id: commentId }] },
    });
  });

  it('reports a lost scope as one removal', async () => {
    const { projectId } = await setUpSharedTask();
    await device.pull();

    await removeProjectMember(server, projectId, ada);

    expect(await device.pull()).toMatchObject({
      records: { projects: [] },
      removals: [{ entity: 'scope', entityId: projectId, scopeId: projectId }],
    });
  });

  it('downloads a scope again after it was lost and regained', async () => {
    const { projectId, taskId } = await setUpSharedTask();
    await device.pull();
    await removeProjectMember(server, projectId, ada);
    await device.pull();

    await addProjectMember(server, projectId, ada);

    expect((await device.pull()).records.tasks).toMatchObject([{ id: taskId }]);
  });

  it('reports a task and its comment as removed when they move out of sight', async () => {
    const { grace, projectId, taskId, commentId } = await setUpSharedTask();
    await device.pull();

    await pushDrafts(grace, draftEdit('task', taskId, { projectId: null }));

    expect(await device.pull()).toMatchObject({
      records: { tasks: [], comments: [] },
      removals: [
        { entity: 'task', entityId: taskId, scopeId: projectId },
        { entity: 'comment', entityId: commentId, scopeId: projectId },
      ],
    });
  });

  it('does not tell a new member what left the project earlier', async () => {
    const { grace, taskId } = await setUpSharedTask();

    await pushDrafts(grace, draftEdit('task', taskId, { projectId: null }));

    expect((await device.pull()).removals).toEqual([]);
  });
});
