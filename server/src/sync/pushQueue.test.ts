import { randomUUID } from 'node:crypto';

import { draftCreation, draftDeletion, draftEdit } from '@daymark/domain';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  addProjectMember,
  createProject,
  createRecord,
  createSyncClient,
  createTask,
  pullRecords,
  pushDrafts,
} from '../../test/support/sync';
import { setUpTestServer, TEST_START_TIME } from '../../test/support/testServer';
import { readSession, registerUser, type TestUser } from '../../test/support/users';
import type { Session } from '../auth/sessions';
import { runInTransaction } from '../database/transaction';
import { parsePush } from './parsePush';
import { lockScopes } from './scopes';

// Each test submits its pushes in one turn of the event loop, which makes them one group.

const server = setUpTestServer();
let ada: TestUser & { session: Session };
let grace: typeof ada;
beforeEach(async () => {
  [ada, grace] = await Promise.all([registerUserWithSession(), registerUserWithSession()]);
});

async function registerUserWithSession() {
  const user = await registerUser(server);
  return { ...user, session: await readSession(server, user) };
}

function submitPush({ session }: typeof ada, draft: ReturnType<typeof draftEdit>, clientId = randomUUID()) {
  const changes = [{ id: 1, createdAt: TEST_START_TIME, ...draft }];
  return server.dependencies.pushQueue.submit(parsePush(session, { clientId, changes }));
}

function draftTask(name: string, taskId: string = randomUUID()) {
  return draftCreation('task', taskId, { name });
}

async function pullTaskNames(user: TestUser): Promise<string[]> {
  return (await pullRecords(user)).tasks.map(({ name }) => name);
}

/** The number of transactions that last wrote the records. */
async function countTransactions(recordIds: string[]): Promise<number> {
  const statement = 'SELECT count(DISTINCT xmin::text)::int FROM records WHERE id = ANY($1)';
  return (await server.dependencies.pool.query(statement, [recordIds])).rows[0].count;
}

it('commits the pushes of two users in one transaction', async () => {
  const taskIds = [randomUUID(), randomUUID()];

  await Promise.all([
    submitPush(ada, draftTask('Call', taskIds[0])),
    submitPush(grace, draftTask('Write', taskIds[1])),
  ]);

  expect(await countTransactions(taskIds)).toBe(1);
});

it('keeps a group together when one of its sessions has ended', async () => {
  const signedOutUser = await registerUserWithSession();
  await signedOutUser.api.post('/auth/logout').expect(204);
  const taskIds = [randomUUID(), randomUUID()];

  await Promise.allSettled([
    submitPush(signedOutUser, draftTask('Plan')),
    submitPush(ada, draftTask('Call', taskIds[0])),
    submitPush(grace, draftTask('Write', taskIds[1])),
  ]);

  expect(await countTransactions(taskIds)).toBe(1);
});

it('moves a task with 100 children outside its group', async () => {
  const [projectId, taskId, otherTaskId] = [await createProject(ada), await createTask(ada), randomUUID()];
  const draftItem = () => draftCreation('checklistItem', randomUUID(), { taskId, name: 'Dial' });
  await pushDrafts(ada, ...Array.from({ length: 100 }, draftItem));

  await Promise.all([
    submitPush(ada, draftEdit('task', taskId, { projectId })),
    submitPush(grace, draftTask('Write', otherTaskId)),
  ]);

  expect((await pullRecords(ada)).tasks).toMatchObject([{ projectId }]);
  expect(await countTransactions([taskId, otherTaskId])).toBe(2);
});

it('stores each task for the user who pushed it', async () => {
  await Promise.all([submitPush(ada, draftTask('Call')), submitPush(grace, draftTask('Write'))]);

  expect([await pullTaskNames(ada), await pullTaskNames(grace)]).toEqual([['Call'], ['Write']]);
});

it('hides a record that the group read for one user from another', async () => {
  const taskId = await createTask(ada);

  const responses = await Promise.all([
    submitPush(ada, draftEdit('task', taskId, { starred: true })),
    submitPush(grace, draftEdit('task', taskId, { name: 'Taken over' })),
  ]);

  expect(responses).toMatchObject([{ rejections: [] }, { rejections: [{ code: 'not_found' }] }]);
});

describe('two members of one project', () => {
  let projectId: string;
  let taskId: string;
  beforeEach(async () => {
    projectId = await createProject(ada);
    await addProjectMember(server, projectId, grace);
    taskId = await createTask(ada, { projectId });
  });

  it('keeps both edits of one task', async () => {
    await Promise.all([
      submitPush(ada, draftEdit('task', taskId, { starred: true })),
      submitPush(grace, draftEdit('task', taskId, { name: 'Renamed' })),
    ]);

    expect((await pullRecords(ada)).tasks).toMatchObject([{ starred: true, name: 'Renamed' }]);
  });

  it('delivers both new tasks to a device that is up to date', async () => {
    const device = createSyncClient(ada);
    await device.pull();

    await Promise.all(
      [ada, grace].map((user) => submitPush(user, draftCreation('task', randomUUID(), { name: 'Call', projectId }))),
    );

    expect((await device.pull()).records.tasks).toMatchObject([{ createdById: ada.id }, { createdById: grace.id }]);
  });

  it('moves a task with the comment that the other member adds first', async () => {
    await Promise.all([
      submitPush(grace, draftCreation('comment', randomUUID(), { taskId, body: 'Sent' })),
      submitPush(ada, draftEdit('task', taskId, { projectId: null })),
    ]);

    expect((await pullRecords(ada)).comments).toMatchObject([{ scopeId: ada.id }]);
  });

  it('rejects a task for the project that its owner deletes first', async () => {
    const [, response] = await Promise.all([
      submitPush(ada, draftDeletion('project', projectId)),
      submitPush(grace, draftCreation('task', randomUUID(), { name: 'Call', projectId })),
    ]);

    expect(response.rejections).toMatchObject([{ code: 'not_found' }]);
  });

  it('merges a creation into the task that already has its id', async () => {
    await submitPush(grace, draftTask('Renamed', taskId));

    expect((await pullRecords(ada)).tasks).toMatchObject([{ name: 'Renamed', projectId }]);
  });
});

it('applies a change id once when one client sends it twice', async () => {
  const clientId = randomUUID();

  await Promise.all([submitPush(ada, draftTask('First'), clientId), submitPush(ada, draftTask('Second'), clientId)]);

  expect(await pullTaskNames(ada)).toEqual(['First']);
});

it('keeps the change ids of two users apart when their clients have one id', async () => {
  const clientId = randomUUID();
  await submitPush(ada, draftTask('Call'), clientId);

  await Promise.all([submitPush(ada, draftTask('Call'), clientId), submitPush(grace, draftTask('Write'), clientId)]);

  expect([await pullTaskNames(ada), await pullTaskNames(grace)]).toEqual([['Call'], ['Write']]);
});

it('gives an id that two users create to one of them', async () => {
  const taskId = randomUUID();

  const responses = await Promise.all([ada, grace].map((user) => submitPush(user, draftTask('Call', taskId))));

  expect(responses.flatMap(({ rejections }) => rejections)).toMatchObject([{ code: 'not_found' }]);
});

it('embeds a category with the permissions of the user who used it', async () => {
  const projectId = await createProject(grace);
  const categoryIds = [await createRecord(grace, 'category', { name: 'Calls' })];

  await Promise.all([
    submitPush(ada, draftTask('Call')),
    submitPush(grace, draftCreation('task', randomUUID(), { name: 'Write', projectId, categoryIds })),
  ]);

  expect((await pullRecords(grace)).projects).toMatchObject([{ categories: [{ name: 'Calls' }] }]);
});

it('fails only the push whose session has ended', async () => {
  await ada.api.post('/auth/logout').expect(204);

  const results = await Promise.allSettled([submitPush(ada, draftTask('Call')), submitPush(grace, draftTask('Write'))]);

  expect(results).toMatchObject([{ reason: { status: 401 } }, { value: { lastChangeId: 1, rejections: [] } }]);
});

it('commits a push while another of its group waits for a lock', async () => {
  const { blockedPush } = await runInTransaction(server.dependencies, async (transaction) => {
    await lockScopes(transaction, [ada.id]);
    const blockedPush = submitPush(ada, draftTask('Call'));
    await submitPush(grace, draftTask('Write'));
    return { blockedPush };
  });
  await blockedPush;

  expect([await pullTaskNames(ada), await pullTaskNames(grace)]).toEqual([['Call'], ['Write']]);
});
