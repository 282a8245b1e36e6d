import { draftDeletion, formatInvitationCode } from '@daymark/domain';
import { describe, expect, it } from 'vitest';

import { setUserPlan } from '../../test/support/plans';
import { readInvitationCode, verifyEmail } from '../../test/support/sharing';
import {
  createProject,
  createRecord,
  createSyncClient,
  createTask,
  pullRecords,
  pushDrafts,
} from '../../test/support/sync';
import { setUpTestServer } from '../../test/support/testServer';
import { createTestEmail, registerUser } from '../../test/support/users';
import { consumeRateLimit } from '../http/rateLimit';

const server = setUpTestServer();

async function createInvitation({ displayName = 'Maya', projectName = 'Website launch' } = {}) {
  const owner = await registerUser(server, { displayName });
  const invitee = await registerUser(server);
  const projectId = await createProject(owner, { name: projectName });
  const invitationsPath = `/projects/${projectId}/invitations`;
  const { body } = await owner.api.post(invitationsPath).send({ email: invitee.email }).expect(201);
  const code = await readInvitationCode(server, invitee.email);
  return { owner, invitee, projectId, invitationsPath, code, invitationId: body.id as string };
}
type Invitation = Awaited<ReturnType<typeof createInvitation>>;

describe('accepting a project invitation', () => {
  it("gives the new member the project's whole history", async () => {
    const { owner, invitee, projectId, code } = await createInvitation();
    const taskId = await createTask(owner, { projectId, name: 'Old task', completedAt: '2026-05-01T09:00:00Z' });
    await createRecord(owner, 'comment', { taskId, body: 'Old comment' });
    const device = createSyncClient(invitee);
    await device.pull();

    await invitee.api.post('/invitations/accept').send({ code }).expect(200);

    expect((await device.pull()).records).toMatchObject({
      projects: [{ shared: true, members: [{ role: 'owner' }, { userId: invitee.id, role: 'editor' }] }],
      tasks: [{ name: 'Old task' }],
      comments: [{ body: 'Old comment' }],
    });
  });

  it('works for someone who registers after being invited', async () => {
    const { owner, invitationsPath } = await createInvitation();
    const email = createTestEmail();
    await owner.api.post(invitationsPath).send({ email }).expect(201);
    const code = formatInvitationCode(await readInvitationCode(server, email)).toLowerCase();
    const newcomer = await registerUser(server, { email });

    await newcomer.api.post('/invitations/accept').send({ code }).expect(200);

    expect((await pullRecords(newcomer)).projects).toMatchObject([{ name: 'Website launch' }]);
  });

  it('admits one of two users who send the code at once', async () => {
    const { invitee, code } = await createInvitation();
    const users = [invitee, await registerUser(server)];

    const responses = await Promise.all(users.map((user) => user.api.post('/invitations/accept').send({ code })));

    expect(responses.map((response) => response.status).sort()).toEqual([200, 410]);
  });

  it('stays usable after its sender tries it', async () => {
    const { owner, invitee, code } = await createInvitation();

    await owner.api.post('/invitations/accept').send({ code }).expect(409);

    await invitee.api.post('/invitations/accept').send({ code }).expect(200);
  });

  it.each<[string, string, (invitation: Invitation) => unknown]>([
    ['14 days', 'invitation_expired', () => server.setTime('2027-01-25T10:00:00.000Z')],
    ['acceptance', 'invitation_used', ({ invitee, code }) => invitee.api.post('/invitations/accept').send({ code })],
    [
      'declining',
      'invitation_declined',
      ({ invitee, code }) => invitee.api.post('/invitations/decline').send({ code }),
    ],
    ['revocation', 'invitation_revoked', ({ owner, invitationId }) => owner.api.delete(`/invitations/${invitationId}`)],
    [
      'resending',
      'invitation_replaced',
      ({ owner, invitationId }) => owner.api.post(`/invitations/${invitationId}/resend`),
    ],
    [
      'project deletion',
      'invitation_revoked',
      ({ owner, projectId }) => pushDrafts(owner, draftDeletion('project', projectId)),
    ],
  ])('after %s is refused with %s', async (_event, expectedCode, closeInvitation) => {
    const invitation = await createInvitation();
    await closeInvitation(invitation);

    const response = await invitation.invitee.api.post('/invitations/accept').send({ code: invitation.code });

    expect([response.status, response.body.code]).toEqual([410, expectedCode]);
  });

  it('works with the new code after an expired invitation is resent', async () => {
    const { owner, invitee, invitationId } = await createInvitation();
    server.setTime('2027-01-26T10:00:00.000Z');

    await owner.api.post(`/invitations/${invitationId}/resend`).expect(201);

    const code = await readInvitationCode(server, invitee.email);
    await invitee.api.post('/invitations/accept').send({ code }).expect(200);
  });
});

describe('invitations in the app', () => {
  it('are listed and accepted by id for a verified address', async () => {
    const { invitee, invitationId } = await createInvitation();
    await verifyEmail(server, invitee);

    const { body } = await invitee.api.get('/invitations').expect(200);

    expect(body.invitations).toMatchObject([{ id: invitationId, name: 'Website launch', inviterName: 'Maya' }]);
    await invitee.api.post('/invitations/accept').send({ invitationId }).expect(200);
  });

  it('are neither listed nor accepted by id for an unverified address', async () => {
    const { invitee, invitationId } = await createInvitation();

    await invitee.api.get('/invitations').expect(200, { invitations: [] });
    await invitee.api.post('/invitations/accept').send({ invitationId }).expect(404);
  });
});

describe('sending a project invitation', () => {
  it('refuses the sender’s own address', async () => {
    const { owner, invitationsPath } = await createInvitation();

    const response = await owner.api.post(invitationsPath).send({ email: owner.email }).expect(409);

    expect(response.body.code).toBe('already_member');
  });

  it('refuses an invited address in another case', async () => {
    const { owner, invitee, invitationsPath } = await createInvitation();

    const response = await owner.api.post(invitationsPath).send({ email: invitee.email.toUpperCase() }).expect(409);

    expect(response.body.code).toBe('already_invited');
  });

  it('requires a plan other than free', async () => {
    const { owner, invitationsPath } = await createInvitation();
    await setUserPlan(server, owner, 'free');

    await owner.api.post(invitationsPath).send({ email: createTestEmail() }).expect(402);
  });

  it('requires the team plan for the comment-only role', async () => {
    const { owner, invitationsPath } = await createInvitation();

    await owner.api.post(invitationsPath).send({ email: createTestEmail(), role: 'commenter' }).expect(402);
  });

  it('refuses the 201st in a day', async () => {
    const { owner, invitationsPath } = await createInvitation();
    const limit = { name: 'invitations', maxCount: 1000, windowSeconds: 86_400 };
    for (let count = 2; count < 200; count++) await consumeRateLimit(server.dependencies, limit, owner.id);

    await owner.api.post(invitationsPath).send({ email: createTestEmail() }).expect(201);
    await owner.api.post(invitationsPath).send({ email: createTestEmail() }).expect(429);
  });
});

describe("an invitation's mail and page", () => {
  it('keep names as text', async () => {
    const { invitee, code } = await createInvitation({ displayName: '<b>Maya</b>', projectName: '<i>Launch</i>' });

    const page = await server.api.get('/join').query({ code }).expect(200);

    const expectedHtml = '&lt;b&gt;Maya&lt;/b&gt; invited you to “&lt;i&gt;Launch&lt;/i&gt;”';
    expect(page.text).toContain(expectedHtml);
    expect(
      server.mailbox
        .listMails(invitee.email)
        .map((mail) => mail.html)
        .join(),
    ).toContain(expectedHtml);
  });

  it('offer the app link and the code without using the invitation', async () => {
    const { invitee, code } = await createInvitation();

    const page = await server.api.get('/join').query({ code }).expect('Content-Type', /html/);

    expect(page.text).toContain(`daymark://invitation?code=${code}`);
    expect(page.text).toContain(formatInvitationCode(code));
    await invitee.api.post('/invitations/lookup').send({ code }).expect(200);
  });

  it('say that the invitation has expired', async () => {
    const { code } = await createInvitation();
    server.setTime('2027-01-25T10:00:00.000Z');

    await server.api
      .get('/join')
      .query({ code })
      .expect(410, /This invitation has expired/);
  });
});
