import { createUser } from '../../src/account/createUser';
import { createSession } from '../../src/auth/sessions';
import { runInTransaction } from '../../src/database/transaction';
import { uploadFile } from '../support/files';
import { setUserPlan } from '../support/plans';
import { addTeamMember, verifyEmail } from '../support/sharing';
import { addProjectMember, createProject, createRecord, createTask } from '../support/sync';
import type { TestServer } from '../support/testServer';
import { createAuthenticatedApi, createTestEmail, type TestUser } from '../support/users';

/** In the order of each row's expected outcomes. */
export const CALLER_NAMES = ['owner', 'editor', 'commenter', 'removedMember', 'stranger', 'signedOut'] as const;
export type CallerName = (typeof CALLER_NAMES)[number];
export type Caller = Pick<TestUser, 'api'>;

/** In every text of the shared project and the team. */
export const SHARED_MARKER = 'Confidential';
/** In every text that the owner shares with nobody. */
export const PRIVATE_MARKER = 'Undisclosed';

/** Skips password hashing, because each row of the table has its own users. */
function createSignedInUser({ dependencies, url }: TestServer): Promise<TestUser> {
  return runInTransaction(dependencies, async (transaction) => {
    const user = await createUser(transaction, { email: createTestEmail(), displayName: 'Ada', timeZone: 'UTC' });
    const token = await createSession(transaction, { kind: 'phone', userId: user.id, accountId: user.accountId });
    return { ...user, token, api: createAuthenticatedApi(url, token) };
  });
}

async function createOwnerRecords(owner: TestUser, projectId: string) {
  const taskId = await createTask(owner, { projectId, name: SHARED_MARKER, deadline: '2027-01-11' });
  const commentId = await createRecord(owner, 'comment', { taskId, body: SHARED_MARKER });
  const upload = await uploadFile(owner, commentId, { content: Buffer.from(SHARED_MARKER) }).expect(201);
  return {
    taskId,
    commentId,
    attachmentId: upload.body.attachment.id as string,
    checklistItemId: await createRecord(owner, 'checklistItem', { taskId, name: SHARED_MARKER }),
    teamTemplateId: await createRecord(owner, 'template', { name: SHARED_MARKER, teamId: owner.accountId }),
    inboxTaskId: await createTask(owner, { name: PRIVATE_MARKER, deadline: '2027-01-11' }),
    privateProjectId: await createProject(owner, { name: PRIVATE_MARKER }),
    templateId: await createRecord(owner, 'template', { name: PRIVATE_MARKER }),
    categoryId: await createRecord(owner, 'category', { name: PRIVATE_MARKER }),
    labelId: await createRecord(owner, 'label', { name: PRIVATE_MARKER }),
  };
}

/** A team and one shared project. `targetMember` is the member that the callers try to manage. */
export async function createAccessFixture(server: TestServer) {
  const owner = await createSignedInUser(server);
  await setUserPlan(server, owner, 'team');
  const projectId = await createProject(owner, { name: SHARED_MARKER });

  async function createMember(role: 'editor' | 'commenter'): Promise<TestUser> {
    const user = await createSignedInUser(server);
    await addTeamMember(server, owner, user);
    await addProjectMember(server, projectId, user, role);
    return user;
  }
  const editor = await createMember('editor');
  const commenter = await createMember('commenter');
  const targetMember = await createMember('editor');
  const removedMember = await createMember('editor');
  const stranger = await createSignedInUser(server);
  await verifyEmail(server, stranger);

  const recordIds = await createOwnerRecords(owner, projectId);
  const formerCommentId = await createRecord(removedMember, 'comment', { taskId: recordIds.taskId, body: 'Hello' });
  await owner.api.delete(`/team/members/${removedMember.id}`).expect(204);
  const invitation = await owner.api.post(`/projects/${projectId}/invitations`).send({ email: createTestEmail() });

  const callers: Record<CallerName, Caller> = { owner, editor, commenter, removedMember, stranger, signedOut: server };
  return {
    ...recordIds,
    formerCommentId,
    projectId,
    invitationId: invitation.body.id as string,
    owner,
    targetMember,
    callers,
  };
}

export type AccessFixture = Awaited<ReturnType<typeof createAccessFixture>>;
