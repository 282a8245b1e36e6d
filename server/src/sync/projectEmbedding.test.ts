import { draftDeletion, draftEdit, type Project } from '@daymark/domain';
import { buildRepeatRule } from '@daymark/domain/testing';
import { beforeEach, describe, expect, it } from 'vitest';

import { setUserPlan } from '../../test/support/plans';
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
import { registerUser, type TestUser } from '../../test/support/users';

const server = setUpTestServer();
let ada: TestUser;
let grace: TestUser;
let projectId: string;
beforeEach(async () => {
  [ada, grace] = await Promise.all([registerUser(server), registerUser(server, { displayName: 'Grace' })]);
  projectId = await createProject(ada);
  await addProjectMember(server, projectId, grace);
});

/** As the member sees it. */
async function pullProject(): Promise<Project | undefined> {
  return (await pullRecords(grace)).projects.find(({ id }) => id === projectId);
}

describe('members', () => {
  it('lists the owner first', async () => {
    expect(await pullProject()).toMatchObject({
      shared: true,
      memberIds: [ada.id, grace.id],
      members: [
        { displayName: 'Ada', email: ada.email, role: 'owner' },
        { displayName: 'Grace', email: grace.email, role: 'editor' },
      ],
    });
  });

  it('sends the project again when a member changes their name', async () => {
    const device = createSyncClient(ada);
    await device.pull();

    await pushDrafts(grace, draftEdit('user', grace.id, { displayName: 'Grace Hopper' }));

    expect((await device.pull()).records.projects[0]?.members[1]?.displayName).toBe('Grace Hopper');
  });

  it('follows the end of the owner’s plan', async () => {
    expect((await pullProject())?.ownerPlanEndsAt).toBe('2027-02-10T10:00:00.000Z');

    await setUserPlan(server, ada, 'premium');

    expect((await pullProject())?.ownerPlanEndsAt).toBeNull();
  });
});

describe('categories and labels', () => {
  let categoryId: string;
  beforeEach(async () => {
    categoryId = await createRecord(ada, 'category', { name: 'Calls', color: 'teal' });
  });

  it('embeds only those that the project uses', async () => {
    await createRecord(ada, 'category', { name: 'Private' });
    const labelId = await createRecord(ada, 'label', { name: 'Clients', color: 'rose' });

    await createTask(ada, { projectId, categoryIds: [categoryId] });
    await pushDrafts(ada, draftEdit('project', projectId, { labelIds: [labelId] }));

    const project = await pullProject();
    expect(project?.categories).toEqual([{ id: categoryId, name: 'Calls', color: 'teal' }]);
    expect(project?.labels).toEqual([{ id: labelId, name: 'Clients', color: 'rose' }]);
  });

  it('embeds the categories of a task that moves in', async () => {
    const taskId = await createTask(ada, { categoryIds: [categoryId] });

    await pushDrafts(ada, draftEdit('task', taskId, { projectId }));

    expect((await pullProject())?.categories).toMatchObject([{ name: 'Calls' }]);
  });

  it('follows a rename', async () => {
    await createTask(ada, { projectId, categoryIds: [categoryId] });

    await pushDrafts(ada, draftEdit('category', categoryId, { name: 'Phone' }));

    expect((await pullProject())?.categories).toMatchObject([{ name: 'Phone' }]);
  });

  it('drops a deleted category, and shows it again after an undo', async () => {
    await createTask(ada, { projectId, categoryIds: [categoryId] });

    await pushDrafts(ada, draftDeletion('category', categoryId));
    expect((await pullProject())?.categories).toEqual([]);

    await pushDrafts(ada, draftEdit('category', categoryId, { deleted: false }));
    expect((await pullProject())?.categories).toMatchObject([{ name: 'Calls' }]);
  });

  it('keeps a category until the last task stops using it', async () => {
    const firstTaskId = await createTask(ada, { projectId, categoryIds: [categoryId] });
    const secondTaskId = await createTask(grace, { projectId, categoryIds: [categoryId] });

    await pushDrafts(ada, draftEdit('task', firstTaskId, { projectId: null }));
    expect((await pullProject())?.categories).toMatchObject([{ name: 'Calls' }]);

    await pushDrafts(grace, draftEdit('task', secondTaskId, { categoryIds: [] }));
    expect((await pullProject())?.categories).toEqual([]);
  });

  it('does not embed another user’s category for a guessed id, even after its owner completes the task', async () => {
    const fields = { deadline: '2027-01-11', repeat: buildRepeatRule(), categoryIds: [categoryId] };
    const taskId = await createTask(grace, { projectId, ...fields });

    await pushDrafts(ada, draftEdit('task', taskId, { completedAt: TEST_START_TIME }));

    expect((await pullProject())?.categories).toEqual([]);
  });

  it('does not embed another user’s label for a guessed id', async () => {
    const labelId = await createRecord(ada, 'label', { name: 'Clients' });

    projectId = await createProject(grace, { labelIds: [labelId] });

    expect((await pullProject())?.labels).toEqual([]);
  });

  it('drops the categories of a deleted account', async () => {
    projectId = await createProject(grace);
    await addProjectMember(server, projectId, ada);
    await createTask(ada, { projectId, categoryIds: [categoryId] });

    await ada.api.delete('/account').expect(204);

    expect((await pullProject())?.categories).toEqual([]);
  });
});
