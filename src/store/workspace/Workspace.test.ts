import {
  ChangeRejection,
  createReschedulePatch,
  deviceZoneConverter,
  draftCreation,
  draftDeletion,
  draftEdit,
} from '@daymark/domain';
import { buildProject, buildRepeatRule, buildTask, TEST_USER_ID } from '@daymark/domain/testing';
import { v4 as createUuid } from 'uuid';

import { UserDatabase } from '../../db/userDatabase';
import { openMemoryDevice } from '../../testing/memoryDevices';

const LONG_AGO = '2020-01-01T00:00:00.000Z';

describe('commitChanges', () => {
  it('shows a change after a restart without a network', async () => {
    const { device } = await openMemoryDevice();
    device.setOnline(false);
    device.createTask('Call supplier');

    await device.restart();

    expect(device.listOpenTaskNames()).toEqual(['Call supplier']);
  });

  it('changes nothing when a later draft is rejected', async () => {
    const { device } = await openMemoryDevice();
    const drafts = [draftCreation('task', createUuid(), { name: 'Valid' }), draftDeletion('task', createUuid())];

    expect(() => device.commit(...drafts)).toThrow(ChangeRejection);

    expect(device.listOpenTaskNames()).toEqual([]);
    expect(device.getState().pendingCount).toBe(0);
  });

  it('counts the projects of earlier drafts against the free limit', async () => {
    const { device } = await openMemoryDevice({ trialEndsAt: LONG_AGO });
    const drafts = ['A', 'B', 'C', 'D'].map((name) => draftCreation('project', createUuid(), { name, color: 'blue' }));

    expect(() => device.commit(...drafts)).toThrow(expect.objectContaining({ code: 'project_limit' }));
  });

  it('writes one key for one edit', async () => {
    const { device } = await openMemoryDevice();
    const taskId = device.createTask('Call supplier');
    const previousWriteCount = device.faults.writeCount;

    device.editTask(taskId, { starred: true });

    expect(device.faults.writeCount - previousWriteCount).toBe(1);
  });

  it('keeps the identity of the other records and lists', async () => {
    const { device } = await openMemoryDevice();
    const projectId = device.createRecord('project', { name: 'Website', color: 'blue' });
    device.createTask('In the project', { projectId });
    const projectTasks = device.workspace.reader.listProjectTasks(projectId);

    device.createTask('In the Inbox');

    expect(device.workspace.reader.listProjectTasks(projectId)).toBe(projectTasks);
  });

  it('commits every draft of a sliced import', async () => {
    const { device, listServerTaskNames } = await openMemoryDevice();
    const drafts = Array.from({ length: 610 }, () => draftCreation('task', createUuid(), { name: 'Imported' }));
    const onProgress = jest.fn();

    await device.workspace.commitChangesInSlices(drafts, onProgress);
    await device.sync();

    expect(onProgress).toHaveBeenLastCalledWith(610);
    expect(listServerTaskNames()).toHaveLength(610);
  });
});

describe('undoDrafts', () => {
  it('restore a deleted task', async () => {
    const { device } = await openMemoryDevice();
    const { undoDrafts } = device.workspace.commitChanges([draftDeletion('task', device.createTask('Call supplier'))]);

    device.commit(...undoDrafts);

    expect(device.listOpenTaskNames()).toEqual(['Call supplier']);
  });

  it('restore the first value of a field that one action wrote twice', async () => {
    const { device } = await openMemoryDevice();
    const taskId = device.createTask('Original');
    const drafts = ['Second', 'Third'].map((name) => draftEdit('task', taskId, { name }));
    const { undoDrafts } = device.workspace.commitChanges(drafts);

    device.commit(...undoDrafts);

    expect(device.listOpenTaskNames()).toEqual(['Original']);
  });

  it('restore each task’s own deadline, reminder and repeat after a bulk reschedule', async () => {
    const { device } = await openMemoryDevice();
    const timedFields = { deadline: '2027-01-11T10:00:00.000Z', reminderAt: '2027-01-11T09:30:00.000Z' };
    const repeatingFields = { deadline: '2027-01-12', repeat: buildRepeatRule({ weekdays: [2] }) };
    const taskIds = [device.createTask('Timed', timedFields), device.createTask('Repeating', repeatingFields)];
    const { undoDrafts } = device.workspace.commitChanges(
      device.workspace.reader
        .listOpenTasks()
        .map((task) => draftEdit('task', task.id, createReschedulePatch(task, '2027-01-20', deviceZoneConverter))),
    );

    device.commit(...undoDrafts);

    expect(taskIds.map((id) => device.getTask(id))).toMatchObject([timedFields, repeatingFields]);
  });

  it('restore the repeat that clearing the deadline removed', async () => {
    const { device } = await openMemoryDevice();
    const taskId = device.createTask('Water plants', { deadline: '2027-01-11', repeat: buildRepeatRule() });
    const { undoDrafts } = device.workspace.commitChanges([draftEdit('task', taskId, { deadline: null })]);

    device.commit(...undoDrafts);

    expect(device.getTask(taskId)).toMatchObject({ deadline: '2027-01-11', repeat: { freq: 'weekly' } });
  });

  it('remove the successor of a completed repeating task', async () => {
    const { device } = await openMemoryDevice();
    const taskId = device.createTask('Water plants', { deadline: '2027-01-11', repeat: buildRepeatRule() });
    const { undoDrafts } = device.workspace.commitChanges([draftEdit('task', taskId, { completedAt: LONG_AGO })]);

    device.commit(...undoDrafts);

    expect(device.workspace.reader.listOpenTasks().map((task) => task.id)).toEqual([taskId]);
  });
});

describe('reader', () => {
  it('hides the tasks of a deleted project until it is restored', async () => {
    const { device } = await openMemoryDevice();
    const projectId = device.createRecord('project', { name: 'Website', color: 'blue' });
    device.createTask('Draft homepage', { projectId });

    const { undoDrafts } = device.workspace.commitChanges([draftDeletion('project', projectId)]);
    const namesWhileDeleted = device.listOpenTaskNames();
    device.commit(...undoDrafts);

    expect(namesWhileDeleted).toEqual([]);
    expect(device.listOpenTaskNames()).toEqual(['Draft homepage']);
  });

  it('keeps a pending edit on top of a pulled edit to another field', async () => {
    const { device, server } = await openMemoryDevice();
    const taskId = device.createTask('Call supplier');
    await device.sync();
    server.applyDrafts(TEST_USER_ID, [draftEdit('task', taskId, { note: 'From the server' })]);
    server.setRoute('POST /sync/push', () => new Response(null, { status: 503 }));
    device.editTask(taskId, { name: 'From the phone' });

    await device.sync();

    expect(device.getTask(taskId)).toMatchObject({ name: 'From the phone', note: 'From the server' });
  });
});

describe('launch', () => {
  async function openDeviceWithHistory() {
    const context = await openMemoryDevice();
    const oldTask = buildTask({ name: 'Old', completedAt: LONG_AGO });
    const recentTask = buildTask({ name: 'Recent', completedAt: new Date().toISOString() });
    const tasks = [buildTask({ name: 'Open' }), recentTask, oldTask];
    context.server.writeRecords(tasks.map((record) => ({ entity: 'task', record })));
    await context.device.sync();
    const listLoadedNames = () =>
      Array.from(context.device.workspace.reader.iterateRecords('task'), ({ name }) => name);
    return { ...context, oldTask, listLoadedNames };
  }

  afterEach(() => jest.restoreAllMocks());

  it('loads open and recently completed tasks before the history', async () => {
    const { device, listLoadedNames } = await openDeviceWithHistory();

    await device.restart();
    const firstNames = listLoadedNames();
    await device.workspace.loadHistory();

    expect(firstNames).toEqual(['Open', 'Recent']);
    expect(listLoadedNames()).toEqual(['Open', 'Recent', 'Old']);
  });

  it('moves a completed task to the history once it is no longer recent', async () => {
    const { device, listLoadedNames } = await openDeviceWithHistory();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2 * 86_400_000);
    await device.restart();
    await device.sync();

    await device.restart();

    expect(listLoadedNames()).toEqual(['Open']);
  });

  it('shows an old task that a pending change reopens before the history loads', async () => {
    const { device, oldTask } = await openDeviceWithHistory();
    device.editTask(oldTask.id, { completedAt: null });

    await device.restart();

    expect(device.listOpenTaskNames()).toEqual(['Old', 'Open']);
  });

  it('defers unsent imported history, except a task that was edited since', async () => {
    const { device } = await openMemoryDevice();
    const listLoadedNames = () => Array.from(device.workspace.reader.iterateRecords('task'), ({ name }) => name);
    device.editTask(device.createTask('Reopened', { completedAt: LONG_AGO }), { completedAt: null });
    device.createTask('Old', { completedAt: LONG_AGO });

    await device.restart();
    const firstNames = listLoadedNames();
    await device.workspace.loadHistory();

    expect(firstNames).toEqual(['Reopened']);
    expect(listLoadedNames()).toEqual(['Reopened', 'Old']);
  });

  it('shows an unsent change in its normalised form', async () => {
    const { device } = await openMemoryDevice();
    device.createTask('  Call supplier ');

    await device.restart();

    expect(device.listOpenTaskNames()).toEqual(['Call supplier']);
  });

  it('discards the records of another schema version and keeps the queue', async () => {
    const { device, server } = await openMemoryDevice();
    server.writeRecords([{ entity: 'project', record: buildProject() }]);
    await device.sync();
    device.createTask('Unsent');
    new UserDatabase(device.services.storage, TEST_USER_ID).setState('schemaVersion', 0);

    await device.restart();

    expect(device.workspace.reader.listRecords('project')).toEqual([]);
    expect(device.listOpenTaskNames()).toEqual(['Unsent']);
  });
});
