import { draftEdit } from '@daymark/domain';
import { buildRepeatRule } from '@daymark/domain/testing';
import { describe, expect, it } from 'vitest';

import { setUserPlan } from '../../test/support/plans';
import { createSharedProject, readInvitationCode } from '../../test/support/sharing';
import {
  addProjectMember,
  createProject,
  createRecord,
  createSyncClient,
  createTask,
  pullRecords,
  pushDrafts,
} from '../../test/support/sync';
import { setUpTestServer } from '../../test/support/testServer';
import { registerUser, type TestUser } from '../../test/support/users';

const server = setUpTestServer();
const COMPLETED_AT = '2027-01-08T09:00:00.000Z';

describe('removing a member', () => {
  it('drops the project from their device', async () => {
    const { owner, member, projectId } = await createSharedProject(server);
    const device = createSyncClient(member);
    await device.pull();

    await owner.api.delete(`/projects/${projectId}/members/${member.id}`).expect(204);

    expect((await device.pull()).removals).toEqual([{ entity: 'scope', entityId: projectId, scopeId: projectId }]);
  });

  it('reassigns their open tasks and leaves their completed ones', async () => {
    const { owner, member, projectId } = await createSharedProject(server);
    const successor = await registerUser(server);
    await addProjectMember(server, projectId, successor);
    await createTask(owner, { projectId, assigneeId: member.id, name: 'Done', completedAt: COMPLETED_AT });
    await createTask(owner, { projectId, assigneeId: member.id, name: 'Open' });

    await owner.api.delete(`/projects/${projectId}/members/${member.id}?assigneeId=${successor.id}`).expect(204);

    expect((await pullRecords(owner)).tasks).toMatchObject([
      { name: 'Done', assigneeId: member.id },
      { name: 'Open', assigneeId: successor.id, assignedById: owner.id },
    ]);
  });

  it('refuses to reassign to someone outside the project', async () => {
    const { owner, member, projectId } = await createSharedProject(server);
    const stranger = await registerUser(server);

    await owner.api.delete(`/projects/${projectId}/members/${member.id}?assigneeId=${stranger.id}`).expect(400);
  });

  it('clears every assignee when the project becomes private', async () => {
    const { owner, member, projectId } = await createSharedProject(server);
    await createTask(owner, { projectId, assigneeId: owner.id });

    await member.api.delete(`/projects/${projectId}/members/${member.id}`).expect(204);

    expect(await pullRecords(owner)).toMatchObject({ projects: [{ shared: false }], tasks: [{ assigneeId: null }] });
  });

  it('rejects the edits that they made offline', async () => {
    const { owner, member, projectId } = await createSharedProject(server);
    const taskId = await createTask(owner, { projectId });

    await owner.api.delete(`/projects/${projectId}/members/${member.id}`).expect(204);

    expect(await pushDrafts(member, draftEdit('task', taskId, { name: 'Late edit' }))).toEqual(['not_found']);
  });

  it('revokes an unused invitation to their address', async () => {
    const { owner, projectId } = await createSharedProject(server);
    const user = await registerUser(server);
    await owner.api.post(`/projects/${projectId}/invitations`).send({ email: user.email }).expect(201);
    await addProjectMember(server, projectId, user);

    await owner.api.delete(`/projects/${projectId}/members/${user.id}`).expect(204);

    const code = await readInvitationCode(server, user.email);
    await user.api.post('/invitations/accept').send({ code }).expect(410);
  });

  it('does not let the owner leave', async () => {
    const { owner, projectId } = await createSharedProject(server);

    await owner.api.delete(`/projects/${projectId}/members/${owner.id}`).expect(409);
  });
});

describe('changing a role', () => {
  it('makes the project read-only for a comment-only member', async () => {
    const { owner, member, projectId } = await createSharedProject(server);
    const taskId = await createTask(owner, { projectId });
    await setUserPlan(server, owner, 'team');

    await owner.api.patch(`/projects/${projectId}/members/${member.id}`).send({ role: 'commenter' }).expect(204);

    expect(await pushDrafts(member, draftEdit('task', taskId, { starred: true }))).toEqual(['read_only']);
  });
});

describe('transferring a project', () => {
  it('makes the member the owner and the owner an editor', async () => {
    const { owner, member, projectId } = await createSharedProject(server);

    await owner.api.post(`/projects/${projectId}/transfer`).send({ userId: member.id }).expect(204);

    expect((await pullRecords(owner)).projects).toMatchObject([
      { ownerId: member.id, accountId: member.accountId, members: [{ role: 'owner' }, { role: 'editor' }] },
    ]);
  });

  it("moves the project's storage to the new owner", async () => {
    const { owner, member, projectId } = await createSharedProject(server);
    await createTask(owner, { projectId, note: 'a'.repeat(20_000) });

    await owner.api.post(`/projects/${projectId}/transfer`).send({ userId: member.id }).expect(204);

    expect((await owner.api.get('/account')).body.account.storageBytes).toBeLessThan(20_000);
    expect((await member.api.get('/account')).body.account.storageBytes).toBeGreaterThan(20_000);
  });

  it('refuses a member on the free plan', async () => {
    const { owner, member, projectId } = await createSharedProject(server);
    await setUserPlan(server, member, 'free');

    const response = await owner.api.post(`/projects/${projectId}/transfer`).send({ userId: member.id });

    expect(response.body.code).toBe('member_on_free_plan');
  });
});

describe('removal mail', () => {
  async function listRemovalSubjects(user: TestUser): Promise<string[]> {
    await server.runDueJobs();
    const subjects = server.mailbox.listMails(user.email).map((mail) => mail.subject);
    return subjects.filter((subject) => subject.includes('removed'));
  }

  it('names the owner and the project', async () => {
    const { owner, member, projectId } = await createSharedProject(server);

    await owner.api.delete(`/projects/${projectId}/members/${member.id}`).expect(204);

    expect(await listRemovalSubjects(member)).toEqual(['Maya removed you from “Website launch” on Daymark']);
  });

  it('is not sent to a member who leaves', async () => {
    const { member, projectId } = await createSharedProject(server);

    await member.api.delete(`/projects/${projectId}/members/${member.id}`).expect(204);

    expect(await listRemovalSubjects(member)).toEqual([]);
  });
});

describe('assignment mail', () => {
  async function listAssignmentSubjects(user: TestUser): Promise<string[]> {
    await server.runDueJobs();
    const subjects = server.mailbox.listMails(user.email).map((mail) => mail.subject);
    return subjects.filter((subject) => subject.includes('assigned'));
  }

  it('names the assigner and the task', async () => {
    const { owner, member, projectId } = await createSharedProject(server);

    await createTask(owner, { projectId, assigneeId: member.id });

    expect(await listAssignmentSubjects(member)).toEqual(['Maya assigned you a task: Call supplier']);
  });

  it('is one mail for tasks that are assigned together', async () => {
    const { owner, member, projectId } = await createSharedProject(server);
    const taskIds = [await createTask(owner, { projectId }), await createTask(owner, { projectId })];

    await pushDrafts(owner, ...taskIds.map((id) => draftEdit('task', id, { assigneeId: member.id })));

    expect(await listAssignmentSubjects(member)).toEqual(['Maya assigned you 2 tasks']);
  });

  it('is not sent to a user who switched it off', async () => {
    const { owner, member, projectId } = await createSharedProject(server);
    await pushDrafts(member, draftEdit('user', member.id, { isAssignmentMailEnabled: false }));

    await createTask(owner, { projectId, assigneeId: member.id });

    expect(await listAssignmentSubjects(member)).toEqual([]);
  });

  it("is not sent for a self-assignment or for that task's next occurrence", async () => {
    const { owner, member, projectId } = await createSharedProject(server);
    const fields = { projectId, assigneeId: member.id, deadline: '2027-01-11', repeat: buildRepeatRule() };
    const taskId = await createTask(member, fields);

    await pushDrafts(owner, draftEdit('task', taskId, { completedAt: COMPLETED_AT }));

    expect(await listAssignmentSubjects(member)).toEqual([]);
  });

  it('is not sent for a task that became private before the job ran', async () => {
    const { owner, member, projectId } = await createSharedProject(server);
    const taskId = await createTask(owner, { projectId, assigneeId: member.id });

    await pushDrafts(owner, draftEdit('task', taskId, { projectId: await createProject(owner) }));

    expect(await listAssignmentSubjects(member)).toEqual([]);
  });
});

describe("deleting a member's account", () => {
  it('keeps their comment without their name or address', async () => {
    const { owner, member, projectId } = await createSharedProject(server);
    const taskId = await createTask(owner, { projectId, assigneeId: member.id });
    await createRecord(member, 'comment', { taskId, body: 'Looks good' });

    await member.api.delete('/account').expect(204);

    const records = await pullRecords(owner);
    expect(records).toMatchObject({
      comments: [{ body: 'Looks good', authorId: null }],
      tasks: [{ assigneeId: null }],
    });
    expect(JSON.stringify(records)).not.toMatch(new RegExp(`Rosa|${member.email}`));
  });

  it('anonymises their comment in a project that they left earlier', async () => {
    const { owner, member, projectId } = await createSharedProject(server);
    await createRecord(member, 'comment', { taskId: await createTask(owner, { projectId }), body: 'Bye' });
    await member.api.delete(`/projects/${projectId}/members/${member.id}`).expect(204);

    await member.api.delete('/account').expect(204);

    expect((await pullRecords(owner)).comments).toMatchObject([{ authorId: null }]);
  });

  it('keeps a project that they transferred first', async () => {
    const { owner, member, projectId } = await createSharedProject(server);
    await createTask(owner, { projectId });
    await owner.api.post(`/projects/${projectId}/transfer`).send({ userId: member.id }).expect(204);

    await owner.api.delete('/account').expect(204);

    expect(await pullRecords(member)).toMatchObject({
      projects: [{ memberIds: [member.id] }],
      tasks: [{ name: 'Call supplier' }],
    });
  });
});
