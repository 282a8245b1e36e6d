import { randomUUID } from 'node:crypto';

import { buildRepeatRule } from '@daymark/domain/testing';
import { type ChangeDraft, draftCreation, draftDeletion, draftEdit, getSuccessorId } from '@daymark/domain';
import { beforeAll, describe, expect, it } from 'vitest';

import { setUserPlan } from '../../test/support/plans';
import { createSharedProject } from '../../test/support/sharing';
import {
  addProjectMember,
  createProject,
  createRecord,
  createTask,
  pullRecords,
  pushDrafts,
  removeProjectMember,
} from '../../test/support/sync';
import { setUpTestServer, TEST_START_TIME } from '../../test/support/testServer';
import { registerUser, type TestUser } from '../../test/support/users';

const server = setUpTestServer();

function draftProject(id: string = randomUUID()): ChangeDraft {
  return draftCreation('project', id, { name: 'Office move', color: 'teal' });
}

describe('an id that the user may not see', () => {
  let owner: TestUser;
  let stranger: TestUser;
  let projectId: string;
  let taskId: string;
  let strangerTaskId: string;
  beforeAll(async () => {
    [owner, stranger] = await Promise.all([registerUser(server), registerUser(server)]);
    projectId = await createProject(owner);
    taskId = await createTask(owner, { projectId });
    strangerTaskId = await createTask(stranger);
  });

  it.each<[string, () => ChangeDraft]>([
    ['editing the task', () => draftEdit('task', taskId, { name: 'Changed' })],
    ['deleting the task', () => draftDeletion('task', taskId)],
    ['creating a task under its id', () => draftCreation('task', taskId, { name: 'Changed' })],
    ['creating a category under its id', () => draftCreation('category', taskId, { name: 'Changed' })],
    ['commenting on the task', () => draftCreation('comment', randomUUID(), { taskId, body: 'Hello' })],
    ['adding a task to the project', () => draftCreation('task', randomUUID(), { name: 'Call', projectId })],
    ['moving a task into the project', () => draftEdit('task', strangerTaskId, { projectId })],
    ['creating a project under the project’s id', () => draftProject(projectId)],
    ['creating a project under the owner’s id', () => draftProject(owner.id)],
    ['creating a project under the owner’s account id', () => draftProject(owner.accountId)],
    ['creating a project under one’s own user id', () => draftProject(stranger.id)],
    ['creating a label under the id of one’s own task', () => draftCreation('label', strangerTaskId, { name: 'Work' })],
    ['editing the owner', () => draftEdit('user', owner.id, { displayName: 'Changed' })],
  ])('gives not_found and changes nothing for %s', async (_description, createDraft) => {
    const recordsBefore = [await pullRecords(owner), await pullRecords(stranger)];

    expect(await pushDrafts(stranger, createDraft())).toEqual(['not_found']);

    expect([await pullRecords(owner), await pullRecords(stranger)]).toEqual(recordsBefore);
  });

  it('does not overwrite a record that holds a successor’s id', async () => {
    const repeatingId = await createTask(stranger, { deadline: '2027-01-11', repeat: buildRepeatRule() });
    await pushDrafts(owner, draftCreation('task', getSuccessorId(repeatingId), { name: 'Private' }));
    const recordsBefore = await pullRecords(owner);

    await pushDrafts(stranger, draftEdit('task', repeatingId, { completedAt: TEST_START_TIME }));

    expect(await pullRecords(owner)).toEqual(recordsBefore);
  });

  it('does not block completing a task again after its successor moved out of sight', async () => {
    const shared = await createSharedProject(server);
    const fields = { projectId: shared.projectId, deadline: '2027-01-11', repeat: buildRepeatRule() };
    const repeatingId = await createTask(shared.owner, fields);
    await createRecord(shared.owner, 'checklistItem', { taskId: repeatingId, name: 'Agenda' });
    const completion = draftEdit('task', repeatingId, { completedAt: TEST_START_TIME });
    await pushDrafts(shared.owner, completion, draftEdit('task', getSuccessorId(repeatingId), { projectId: null }));

    await pushDrafts(shared.member, draftEdit('task', repeatingId, { completedAt: null }), completion);

    expect((await pullRecords(shared.member)).tasks).toMatchObject([{ id: repeatingId, completedAt: TEST_START_TIME }]);
  });

  it.each([
    ['task', (id: string) => draftCreation('task', id, { name: 'Call' })],
    ['project', draftProject],
  ])('gives a new %s id to only one of two users who push it at once', async (_entity, createDraft) => {
    const drafts = Array.from({ length: 20 }, () => createDraft(randomUUID()));

    const codes = await Promise.all([pushDrafts(owner, ...drafts), pushDrafts(stranger, ...drafts)]);

    expect(codes.flat()).toEqual(Array(20).fill('not_found'));
  });
});

describe('members', () => {
  async function setUpMember(role: 'editor' | 'commenter') {
    const [owner, member] = await Promise.all([registerUser(server), registerUser(server)]);
    const projectId = await createProject(owner);
    const taskId = await createTask(owner, { projectId });
    await addProjectMember(server, projectId, member, role);
    return { owner, member, projectId, taskId };
  }

  it('rejects a commenter’s edit and accepts their comment in one batch', async () => {
    const { owner, member, taskId } = await setUpMember('commenter');
    const comment = draftCreation('comment', randomUUID(), { taskId, body: 'Thanks' });

    expect(await pushDrafts(member, draftEdit('task', taskId, { name: 'Changed' }), comment)).toEqual(['read_only']);

    expect((await pullRecords(owner)).comments).toMatchObject([{ body: 'Thanks', authorId: member.id }]);
  });

  it('lets an editor tick a checklist item', async () => {
    const { owner, member, taskId } = await setUpMember('editor');
    const itemId = await createRecord(owner, 'checklistItem', { taskId, name: 'Agenda' });

    await pushDrafts(member, draftEdit('checklistItem', itemId, { isChecked: true }));

    expect((await pullRecords(owner)).checklistItems).toMatchObject([{ isChecked: true }]);
  });

  it('rejects the edit of a member who has been removed', async () => {
    const { member, projectId, taskId } = await setUpMember('editor');

    await removeProjectMember(server, projectId, member);

    expect(await pushDrafts(member, draftEdit('task', taskId, { name: 'Changed' }))).toEqual(['not_found']);
  });

  it('rejects an editor’s edit once the owner is on the free plan', async () => {
    const { owner, member, taskId } = await setUpMember('editor');

    await setUserPlan(server, owner, 'free');

    expect(await pushDrafts(member, draftEdit('task', taskId, { name: 'Changed' }))).toEqual(['read_only']);
  });

  it('keeps new comments with their task while it moves between two projects', async () => {
    const { owner, member, projectId, taskId } = await setUpMember('editor');
    const otherProjectId = await createProject(owner);
    await addProjectMember(server, otherProjectId, member);
    async function repeatTenTimes(action: (index: number) => Promise<unknown>): Promise<void> {
      for (let index = 0; index < 10; index++) await action(index);
    }

    await Promise.all([
      repeatTenTimes((index) =>
        pushDrafts(owner, draftEdit('task', taskId, { projectId: index % 2 ? projectId : otherProjectId })),
      ),
      repeatTenTimes(() => createRecord(member, 'comment', { taskId, body: 'Thanks' })),
    ]);

    const { comments } = await pullRecords(owner);
    expect(comments.map(({ scopeId }) => scopeId)).toEqual(Array(10).fill(projectId));
  });
});

describe('the free plan’s project limit', () => {
  async function registerFreeUser(): Promise<TestUser> {
    const user = await registerUser(server);
    await setUserPlan(server, user, 'free');
    return user;
  }

  it('counts the projects created earlier in the same batch', async () => {
    const user = await registerFreeUser();

    expect(await pushDrafts(user, ...[1, 2, 3, 4].map(() => draftProject()))).toEqual(['project_limit']);
  });

  it('holds for parallel creations', async () => {
    const user = await registerFreeUser();

    await Promise.all(Array.from({ length: 8 }, () => pushDrafts(user, draftProject())));

    expect((await pullRecords(user)).projects).toHaveLength(3);
  });
});
