import type { Project } from '@daymark/domain';
import { buildProject, buildTask } from '@daymark/domain/testing';
import { v4 as createUuid } from 'uuid';

import { openMemoryDevice } from '../../testing/memoryDevices';
import type { SimulatedDevice } from '../../testing/simulatedDevice';
import { attachTextFile } from '../../testing/uploads';
import { groupRejectedChanges, type RejectedGroup } from './groupRejectedChanges';
import {
  canMoveToInbox,
  discardRejectedGroup,
  moveRejectedGroupToInbox,
  retryRejectedGroup,
} from './resolveRejectedChanges';

function listGroups(device: SimulatedDevice): RejectedGroup[] {
  return groupRejectedChanges(device.getState().rejectedChanges);
}

/** Runs `editOffline` in a project whose access the user loses before the next sync. */
async function rejectEdits<Result>(
  editOffline: (device: SimulatedDevice, projectId: string, taskId: string) => Result,
) {
  const { device, server, listServerTaskNames } = await openMemoryDevice();
  const project = buildProject();
  const task = buildTask({ name: 'Draft homepage', projectId: project.id });
  const writeProject = (record: Project) => server.writeRecords([{ entity: 'project', record }]);
  writeProject(project);
  server.writeRecords([{ entity: 'task', record: task }]);
  await device.sync();
  const result = await editOffline(device, project.id, task.id);
  writeProject({ ...project, memberIds: [] });
  await device.sync();
  const group = listGroups(device)[0] as RejectedGroup;
  return { device, server, group, result, listServerTaskNames, restoreAccess: () => writeProject(project) };
}

describe('groupRejectedChanges', () => {
  it('groups a task with its comments and checklist', async () => {
    const { device } = await rejectEdits((phone, projectId, taskId) => {
      phone.createRecord('comment', { taskId, body: 'Looks good' });
      phone.createTask('Another task', { projectId });
      phone.createRecord('checklistItem', { taskId, name: 'Proofread' });
    });

    expect(listGroups(device).map(({ name, changes }) => [name, changes.length])).toEqual([
      ['Draft homepage', 2],
      ['Another task', 1],
    ]);
  });

  it('groups a refused project with its tasks', async () => {
    const { device, server } = await openMemoryDevice({ trialEndsAt: '2020-01-01T00:00:00.000Z' });
    server.writeRecords([1, 2, 3].map(() => ({ entity: 'project', record: buildProject() })));
    device.createTask('Pack', { projectId: device.createRecord('project', { name: 'Move', color: 'teal' }) });

    await device.sync();

    expect(listGroups(device)).toMatchObject([{ name: 'Move', rejectionCode: 'project_limit', changes: [{}, {}] }]);
  });
});

describe('retryRejectedGroup', () => {
  it('sends the changes again once access has returned', async () => {
    const context = await rejectEdits((phone, _projectId, taskId) => phone.editTask(taskId, { name: 'Renamed' }));
    context.restoreAccess();
    await context.device.sync();

    await retryRejectedGroup(context.device.workspace, context.group);
    await context.device.sync();

    expect(context.listServerTaskNames()).toEqual(['Renamed']);
    expect(listGroups(context.device)).toEqual([]);
  });

  it('keeps the group while the cause remains', async () => {
    const { device, group } = await rejectEdits((phone, projectId) => phone.createTask('New', { projectId }));

    await expect(retryRejectedGroup(device.workspace, group)).rejects.toMatchObject({ code: 'not_found' });

    expect(listGroups(device)).toEqual([group]);
  });
});

describe('moveRejectedGroupToInbox', () => {
  it('keeps the edits of a new task', async () => {
    const { device, group } = await rejectEdits((phone, projectId) => {
      phone.editTask(phone.createTask('New', { projectId, deadline: '2027-01-15' }), { note: 'Details' });
    });

    await moveRejectedGroupToInbox(device.workspace, group, createUuid);
    await device.sync();

    expect(device.workspace.reader.listProjectTasks(null)).toMatchObject([
      { name: 'New', note: 'Details', deadline: '2027-01-15' },
    ]);
    expect(listGroups(device)).toEqual([]);
  });

  it('keeps a comment and its file under the name of a task that has left the phone', async () => {
    const { device, server, group, result } = await rejectEdits((phone, _projectId, id) => attachTextFile(phone, id));

    await moveRejectedGroupToInbox(device.workspace, group, createUuid);
    await device.sync();
    await device.workspace.uploads.runUploads();

    const { taskId = '', commentId = '' } = server.records.getRecord('attachment', result.attachmentId) ?? {};
    expect(device.getTask(taskId)).toMatchObject({ name: 'Draft homepage', projectId: null });
    expect(server.records.getRecord('comment', commentId)?.body).toBe('See the agenda');
  });

  it('is not offered for a change without text', async () => {
    const { group } = await rejectEdits((phone, _projectId, taskId) => phone.editTask(taskId, { starred: true }));

    expect(canMoveToInbox(group)).toBe(false);
  });
});

describe('discardRejectedGroup', () => {
  it('removes the changes and their files for good', async () => {
    const { device, group } = await rejectEdits((phone, _projectId, taskId) => attachTextFile(phone, taskId));

    await discardRejectedGroup(device.workspace, group);
    await device.restart();

    expect(device.getState()).toMatchObject({ rejectedChanges: [], uploads: [], pendingCount: 0 });
  });
});
