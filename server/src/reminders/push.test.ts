import { randomUUID } from 'node:crypto';

import { draftDeletion, draftEdit } from '@daymark/domain';
import { buildRepeatRule } from '@daymark/domain/testing';
import { describe, expect, it } from 'vitest';

import { addProjectMember, createProject, createRecord, createTask, pushDrafts } from '../../test/support/sync';
import { setUpTestServer } from '../../test/support/testServer';
import { registerUser } from '../../test/support/users';
import { runInTransaction } from '../database/transaction';
import { revokeScopeAccess } from '../sync/membership';

const server = setUpTestServer();
const REMINDER_AT = '2027-01-11T11:00:00.000Z';

async function registerUserWithDevice(displayName = 'Ada') {
  const user = await registerUser(server, { displayName });
  const pushToken = randomUUID();
  await user.api.post('/push-tokens').send({ token: pushToken }).expect(204);
  return { ...user, pushToken };
}

async function listPushesAt(time: string, { pushToken }: { pushToken: string }) {
  await server.setTime(time);
  await server.runDueJobs();
  return server.pushRecorder.notifications.filter(({ pushTokens }) => pushTokens.includes(pushToken));
}

async function createSharedProject() {
  const owner = await registerUserWithDevice('Ada');
  const member = await registerUserWithDevice('Rosa');
  const projectId = await createProject(owner);
  await addProjectMember(server, projectId, member);
  return { owner, member, projectId };
}

describe('reminder push', () => {
  it('is sent when the reminder is due', async () => {
    const user = await registerUserWithDevice();
    const taskId = await createTask(user, { reminderAt: REMINDER_AT });

    expect(await listPushesAt(REMINDER_AT, user)).toMatchObject([
      { kind: 'reminder', title: 'Call supplier', notificationId: `reminder:${taskId}:${REMINDER_AT}` },
    ]);
  });

  it('is not sent before the reminder is due', async () => {
    const user = await registerUserWithDevice();
    await createTask(user, { reminderAt: REMINDER_AT });

    expect(await listPushesAt('2027-01-11T10:50:00.000Z', user)).toEqual([]);
  });

  it.each([
    ['completion', (taskId) => draftEdit('task', taskId, { completedAt: '2027-01-11T10:00:00.000Z' })],
    ['deletion', (taskId) => draftDeletion('task', taskId)],
    ['a later reminder', (taskId) => draftEdit('task', taskId, { reminderAt: '2027-01-12T11:00:00.000Z' })],
  ])('is cancelled by %s', async (_cause, createDraft) => {
    const user = await registerUserWithDevice();
    await pushDrafts(user, createDraft(await createTask(user, { reminderAt: REMINDER_AT })));

    expect(await listPushesAt(REMINDER_AT, user)).toEqual([]);
  });

  it('moves to the successor of a completed repeating task', async () => {
    const user = await registerUserWithDevice();
    const taskId = await createTask(user, {
      deadline: REMINDER_AT,
      reminderAt: REMINDER_AT,
      repeat: buildRepeatRule(),
    });
    await pushDrafts(user, draftEdit('task', taskId, { completedAt: '2027-01-11T10:00:00.000Z' }));

    const pushes = await listPushesAt('2027-01-18T11:00:00.000Z', user);

    expect(pushes.map(({ notificationId }) => notificationId.slice(-24))).toEqual(['2027-01-18T11:00:00.000Z']);
  });

  it('does not reach a removed member', async () => {
    const { member, projectId } = await createSharedProject();
    await createTask(member, { projectId, reminderAt: REMINDER_AT });
    await runInTransaction(server.dependencies, (transaction) =>
      revokeScopeAccess(transaction, [projectId], [member.id]),
    );

    expect(await listPushesAt(REMINDER_AT, member)).toEqual([]);
  });

  it('does not reach a device that signed out', async () => {
    const user = await registerUserWithDevice();
    await createTask(user, { reminderAt: REMINDER_AT });
    await user.api.post('/auth/logout').expect(204);

    expect(await listPushesAt(REMINDER_AT, user)).toEqual([]);
  });

  it('does not reach a device that another user registered since', async () => {
    const user = await registerUserWithDevice();
    await createTask(user, { reminderAt: REMINDER_AT });
    await (await registerUser(server)).api.post('/push-tokens').send({ token: user.pushToken }).expect(204);

    expect(await listPushesAt(REMINDER_AT, user)).toEqual([]);
  });
});

describe('assignment push', () => {
  it('names who assigned the task', async () => {
    const { owner, member, projectId } = await createSharedProject();
    await createTask(owner, { projectId, assigneeId: member.id });

    expect(await listPushesAt(REMINDER_AT, member)).toMatchObject([
      { body: 'Ada assigned this to you in Website launch' },
    ]);
  });

  it('is not sent for a self-assignment', async () => {
    const { owner, projectId } = await createSharedProject();
    await createTask(owner, { projectId, assigneeId: owner.id });

    expect(await listPushesAt(REMINDER_AT, owner)).toEqual([]);
  });
});

describe('comment push', () => {
  it('goes to the members other than the author', async () => {
    const { owner, member, projectId } = await createSharedProject();
    await createRecord(member, 'comment', { taskId: await createTask(owner, { projectId }), body: 'Draft attached' });

    expect(await listPushesAt(REMINDER_AT, owner)).toMatchObject([
      { body: 'Rosa: Draft attached', pushTokens: [owner.pushToken] },
    ]);
  });
});
