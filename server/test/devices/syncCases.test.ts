import { randomUUID } from 'node:crypto';

import { draftCreation, draftDeletion, draftEdit } from '@daymark/domain';
import { describe, expect, it, vi } from 'vitest';

import { UserDatabase } from '../../../src/db/userDatabase';
import type { SimulatedDevice } from '../../../src/testing/simulatedDevice';
import { runInTransaction } from '../../src/database/transaction';
import { revokeScopeAccess } from '../../src/sync/membership';
import { purgeDeletedRecords } from '../../src/sync/purge';
import { addProjectMember, createProject, createTask } from '../support/sync';
import { setUpTestServer } from '../support/testServer';
import { createAuthenticatedApi, registerUser } from '../support/users';
import { DAY_MS, MINUTE_MS, setUpDevices, syncInOrder } from './devices';

const server = setUpTestServer();
const { openDevice, signInDevice, advanceTime } = setUpDevices(server);

/** Two phones of one user that both hold the task "Call supplier". */
async function openTwoDevices() {
  const user = await registerUser(server);
  const taskId = await createTask(user, { name: 'Call supplier' });
  const [deviceA, deviceB] = [await openDevice(user), await openDevice(user)];
  await advanceTime(MINUTE_MS);
  return { user, taskId, deviceA, deviceB };
}

/** `deviceA` holds a project that `deviceB` has deleted on the server. */
async function openDeviceWithDeletedProject() {
  const { user, deviceA, deviceB } = await openTwoDevices();
  const projectId = await createProject(user);
  await syncInOrder(deviceA, deviceB);
  deviceB.commit(draftDeletion('project', projectId));
  await syncInOrder(deviceB);
  return { projectId, deviceA, deviceB };
}

function createTasks(device: SimulatedDevice, count: number): void {
  device.commit(
    ...Array.from({ length: count }, (_, index) => draftCreation('task', randomUUID(), { name: `Task ${index}` })),
  );
}

function failRequests(device: SimulatedDevice, shouldFail: (url: URL) => boolean): void {
  device.interceptRequest = (request, forward) =>
    shouldFail(new URL(request.url)) ? Promise.reject(new TypeError('connection refused')) : forward(request);
}

function listRejectedNames(device: SimulatedDevice): string[] {
  return device.getState().rejectedChanges.map((change) => change.subject.name);
}

describe('merging', () => {
  it('keeps offline edits to different fields', async () => {
    const { taskId, deviceA, deviceB } = await openTwoDevices();
    deviceA.editTask(taskId, { name: 'Call the mill' });
    deviceB.editTask(taskId, { deadline: '2027-01-15' });

    await syncInOrder(deviceA, deviceB, deviceA);

    expect(deviceA.getTask(taskId)).toMatchObject({ name: 'Call the mill', deadline: '2027-01-15' });
    expect(deviceB.getTask(taskId)).toEqual(deviceA.getTask(taskId));
  });

  it('keeps the later name when the earlier edit uploads last', async () => {
    const { taskId, deviceA, deviceB } = await openTwoDevices();
    deviceA.editTask(taskId, { name: 'Earlier' });
    await advanceTime(MINUTE_MS);
    deviceB.editTask(taskId, { name: 'Later' });

    await syncInOrder(deviceB, deviceA, deviceB);

    expect([deviceA.getTask(taskId)?.name, deviceB.getTask(taskId)?.name]).toEqual(['Later', 'Later']);
  });

  it('lets a later edit beat one from a clock that is a year ahead', async () => {
    const { taskId, deviceA, deviceB } = await openTwoDevices();
    deviceA.clockErrorMs = 365 * DAY_MS;
    deviceA.editTask(taskId, { name: 'From A' });
    await syncInOrder(deviceA);
    await advanceTime(MINUTE_MS);
    deviceB.editTask(taskId, { name: 'From B' });

    await syncInOrder(deviceB, deviceA);

    expect(deviceA.getTask(taskId)?.name).toBe('From B');
  });

  it('keeps an edit to a pulled value when the clock is a day behind', async () => {
    const { taskId, deviceA, deviceB } = await openTwoDevices();
    deviceB.editTask(taskId, { name: 'From B' });
    await syncInOrder(deviceB, deviceA);
    deviceA.clockErrorMs = -DAY_MS;
    deviceA.editTask(taskId, { name: 'From A' });

    await syncInOrder(deviceA, deviceB);

    expect(deviceB.getTask(taskId)?.name).toBe('From A');
  });

  it('corrects a wrong clock by the last pull, also after a restart', async () => {
    const { taskId, deviceA, deviceB } = await openTwoDevices();
    deviceA.clockErrorMs = -DAY_MS;
    await syncInOrder(deviceA);
    await deviceA.restart();
    deviceB.editTask(taskId, { name: 'Earlier' });
    await advanceTime(MINUTE_MS);
    deviceA.editTask(taskId, { name: 'Later' });

    await syncInOrder(deviceB, deviceA);

    expect(deviceA.getTask(taskId)?.name).toBe('Later');
  });

  it('creates one successor when two offline devices complete a repeating task', async () => {
    const { taskId, deviceA, deviceB } = await openTwoDevices();
    const repeat = { freq: 'weekly', interval: 1, weekdays: null, until: null, timeZone: 'UTC' } as const;
    deviceA.editTask(taskId, { deadline: '2027-01-11', repeat });
    await syncInOrder(deviceA, deviceB);
    for (const device of [deviceA, deviceB]) device.editTask(taskId, { completedAt: '2027-01-11T10:01:00.000Z' });

    await syncInOrder(deviceA, deviceB);

    expect(deviceB.workspace.reader.listOpenTasks().map((task) => task.deadline)).toEqual(['2027-01-18']);
  });
});

describe('pushing', () => {
  it('applies a creation and an edit of one batch to one task', async () => {
    const { deviceA, deviceB } = await openTwoDevices();
    deviceA.editTask(deviceA.createTask('Draft'), { name: 'Final' });

    await syncInOrder(deviceA, deviceB);

    expect(deviceB.listOpenTaskNames()).toEqual(['Call supplier', 'Final']);
  });

  it('resends a batch after a lost response without a duplicate, and shows its rejection', async () => {
    const { projectId, deviceA, deviceB } = await openDeviceWithDeletedProject();
    deviceA.createTask('Accepted');
    deviceA.createTask('Rejected', { projectId });
    deviceA.loseNextResponse('/sync/push');
    await deviceA.sync();

    await syncInOrder(deviceA, deviceB);

    expect(deviceB.listOpenTaskNames()).toEqual(['Accepted', 'Call supplier']);
    expect(listRejectedNames(deviceA)).toEqual(['Rejected']);
  });

  it('keeps a change whose rejection was lost, although a pull covers its id', async () => {
    const { projectId, deviceA } = await openDeviceWithDeletedProject();
    deviceA.createTask('Rejected', { projectId });
    deviceA.loseNextResponse('/sync/push');
    await deviceA.sync();

    await deviceA.restart();
    await syncInOrder(deviceA);

    expect(listRejectedNames(deviceA)).toEqual(['Rejected']);
  });

  it('keeps the queue of an ended session for the same user only', async () => {
    const { user, deviceA, deviceB } = await openTwoDevices();
    deviceA.createTask('Unsent');
    await createAuthenticatedApi(server.url, deviceA.workspace.token).post('/auth/logout').expect(204);
    await deviceA.sync();
    await vi.waitFor(() => expect(deviceA.session.store.getState().status).toBe('signedOut'));

    await signInDevice(deviceA, await registerUser(server));
    const otherUserTaskNames = deviceA.listOpenTaskNames();
    await deviceA.session.signOut();
    await signInDevice(deviceA, user);
    await syncInOrder(deviceB);

    expect(otherUserTaskNames).toEqual([]);
    expect(deviceB.listOpenTaskNames()).toEqual(['Call supplier', 'Unsent']);
  });

  it('applies the changes of a reinstalled app, whose change ids start again', async () => {
    const { user, deviceA, deviceB } = await openTwoDevices();
    deviceA.createTask('Before');
    await syncInOrder(deviceA);
    new UserDatabase(deviceA.services.storage, user.id).clearAllData();
    await deviceA.restart();
    await signInDevice(deviceA, user);

    deviceA.createTask('After');
    await syncInOrder(deviceA, deviceB);

    expect(deviceB.listOpenTaskNames()).toEqual(['After', 'Before', 'Call supplier']);
  });
});

describe('pulling', () => {
  it('delivers an edit that was made before the last pull and uploaded after it', async () => {
    const { taskId, deviceA, deviceB } = await openTwoDevices();
    deviceA.editTask(taskId, { name: 'Edited yesterday' });
    await advanceTime(DAY_MS);

    await syncInOrder(deviceB, deviceA, deviceB);

    expect(deviceB.getTask(taskId)?.name).toBe('Edited yesterday');
  });

  it('keeps a task deleted when a pull arrives before the deletion is pushed', async () => {
    const { deviceA } = await openTwoDevices();
    const taskId = deviceA.createTask('Short-lived');
    failRequests(deviceA, ({ pathname }) => pathname === '/sync/pull');
    await deviceA.sync();
    deviceA.commit(draftDeletion('task', taskId));

    failRequests(deviceA, ({ pathname }) => pathname === '/sync/push');
    await deviceA.sync();

    expect(deviceA.getTask(taskId)?.deleted).toBe(true);
  });

  it('drops a purged task and uploads the pending changes after 40 days offline', async () => {
    const { taskId, deviceA, deviceB } = await openTwoDevices();
    deviceA.createTask('First');
    deviceA.createTask('Second');
    deviceB.commit(draftDeletion('task', taskId));
    await syncInOrder(deviceB);
    await advanceTime(40 * DAY_MS);
    await purgeDeletedRecords(server.dependencies);

    await syncInOrder(deviceA, deviceB);

    expect(deviceA.getTask(taskId)).toBeUndefined();
    expect(deviceB.listOpenTaskNames()).toEqual(['First', 'Second']);
  });

  it('converges after a kill between two storage writes of a pull', async () => {
    const { deviceA, deviceB } = await openTwoDevices();
    createTasks(deviceB, 3);
    await syncInOrder(deviceB);
    deviceA.faults.killAtWriteCount = deviceA.faults.writeCount + 2;
    await deviceA.sync();

    await deviceA.restart();
    await syncInOrder(deviceA);

    expect(deviceA.listOpenTaskNames()).toEqual(['Call supplier', 'Task 0', 'Task 1', 'Task 2']);
  });

  it('delivers every record of a push that writes more than a page holds', async () => {
    const { user, taskId, deviceA, deviceB } = await openTwoDevices();
    const projectId = await createProject(user);
    for (let index = 0; index < 1100; index += 1) deviceA.createRecord('checklistItem', { taskId, name: 'Step' });
    await syncInOrder(deviceA, deviceB);

    deviceA.editTask(taskId, { projectId });
    await syncInOrder(deviceA, deviceB);

    const items = deviceB.workspace.reader.listTaskChildren('checklistItem', taskId);
    expect(items.filter((item) => item.scopeId === projectId)).toHaveLength(1100);
  });

  it('completes a reset that a kill interrupted between two pages', async () => {
    const { user, deviceA, deviceB } = await openTwoDevices();
    createTasks(deviceB, 1100);
    await syncInOrder(deviceB);
    const unknownCursor = randomUUID();
    new UserDatabase(deviceA.services.storage, user.id).setState('cursor', unknownCursor);
    await deviceA.restart();
    failRequests(deviceA, ({ searchParams }) => searchParams.get('since') !== unknownCursor);
    await deviceA.sync();
    const interruptedTaskNames = deviceA.listOpenTaskNames();

    failRequests(deviceA, () => false);
    await deviceA.restart();
    await syncInOrder(deviceA);

    expect(interruptedTaskNames).toEqual(['Call supplier']);
    expect(deviceA.listOpenTaskNames()).toHaveLength(1101);
  });

  it('keeps a task and its comments that moved to a project and back between two pulls', async () => {
    const { user, taskId, deviceA, deviceB } = await openTwoDevices();
    const projectId = await createProject(user);
    deviceA.createRecord('comment', { taskId, body: 'Ask about delivery' });
    await syncInOrder(deviceA, deviceB);
    deviceA.editTask(taskId, { projectId });
    await syncInOrder(deviceA);
    deviceA.editTask(taskId, { projectId: null });

    await syncInOrder(deviceA, deviceB);

    expect(deviceB.getTask(taskId)?.projectId).toBeNull();
    expect(deviceB.workspace.reader.listTaskChildren('comment', taskId)).toMatchObject([
      { body: 'Ask about delivery' },
    ]);
  });

  it('drops a project that is no longer shared, and keeps the text of its pending edit', async () => {
    const [owner, member] = [await registerUser(server), await registerUser(server)];
    const projectId = await createProject(owner);
    const taskId = await createTask(owner, { projectId, name: 'Shared task' });
    await addProjectMember(server, projectId, member);
    const device = await openDevice(member);
    device.commit(draftEdit('task', taskId, { note: 'My notes' }));
    await runInTransaction(server.dependencies, (tx) => revokeScopeAccess(tx, [projectId], [member.id]));

    await syncInOrder(device);

    expect(device.listEntries().filter(({ record }) => record.scopeId === projectId)).toEqual([]);
    expect(device.getState().rejectedChanges).toMatchObject([
      { rejectionCode: 'not_found', subject: { name: 'Shared task' }, payload: { note: 'My notes' } },
    ]);
  });

  it('shows an edit on a second device without a request from its user', async () => {
    const { taskId, deviceA, deviceB } = await openTwoDevices();
    for (const device of [deviceA, deviceB]) device.workspace.setForeground(true);
    await syncInOrder(deviceA, deviceB);

    deviceA.editTask(taskId, { name: 'Live' });

    await vi.waitFor(() => expect(deviceB.getTask(taskId)?.name).toBe('Live'), { timeout: 15_000 });
  });
});
