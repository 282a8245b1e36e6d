import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { setUserPlan } from '../../test/support/plans';
import { addTeamMember, createTeam, readInvitationCode } from '../../test/support/sharing';
import { addProjectMember, createProject, createRecord, pullRecords } from '../../test/support/sync';
import { setUpTestServer } from '../../test/support/testServer';
import { createTestEmail, registerUser, type TestUser } from '../../test/support/users';
import { accounts } from '../auth/tables';

const SUPPORT_EMAIL = 'support@example.com';
const server = setUpTestServer({ environment: { SUPPORT_EMAIL } });

function sendInvitation(owner: TestUser, email = createTestEmail()) {
  return owner.api.post('/team/invitations').send({ email });
}

function sendInvitations(owner: TestUser, count: number) {
  return Promise.all(Array.from({ length: count }, () => sendInvitation(owner)));
}

async function acceptNewInvitation(owner: TestUser, user: TestUser) {
  await sendInvitation(owner, user.email).expect(201);
  return user.api.post('/invitations/accept').send({ code: await readInvitationCode(server, user.email) });
}

async function getPlan(user: TestUser): Promise<string> {
  return (await user.api.get('/account').expect(200)).body.account.plan;
}

describe('seats', () => {
  it('counts the owner, the members and pending invitations', async () => {
    const { owner } = await createTeam(server);

    await sendInvitation(owner).expect(201);

    expect((await owner.api.get('/team')).body).toMatchObject({ seats: 10, usedSeats: 3 });
  });

  it('gives the last seat to one of several parallel invitations', async () => {
    const { owner } = await createTeam(server);
    await sendInvitations(owner, 7);

    const responses = await sendInvitations(owner, 4);

    const outcomes = responses.map(({ body }) => body.code ?? 'created').sort();
    expect(outcomes).toEqual(['created', 'seats_full', 'seats_full', 'seats_full']);
  });

  it('takes no seat for the owner, a member, or an invited address in another case', async () => {
    const { owner, member } = await createTeam(server);
    await sendInvitation(owner, 'tariq@example.com').expect(201);

    for (const email of [owner.email, member.email, ' Tariq@Example.com'])
      await sendInvitation(owner, email).expect(409);

    expect((await owner.api.get('/team')).body.usedSeats).toBe(3);
  });

  it('frees the seat of an expired invitation', async () => {
    const { owner } = await createTeam(server);
    await sendInvitations(owner, 8);

    server.setTime('2027-01-25T10:00:00.000Z');

    await sendInvitation(owner).expect(201);
  });

  it('resends an invitation while every seat is in use', async () => {
    const { owner } = await createTeam(server);
    const [response] = await sendInvitations(owner, 8);

    await owner.api.post(`/invitations/${response?.body.id}/resend`).expect(201);
  });

  it('refuses fewer than 10', async () => {
    const { owner } = await createTeam(server);

    await owner.api.put('/team/seats').send({ seats: 9 }).expect(400);
  });

  it('refuses fewer than are in use', async () => {
    const { owner } = await createTeam(server);
    await owner.api.put('/team/seats').send({ seats: 12 }).expect(204);
    await sendInvitations(owner, 9);

    const response = await owner.api.put('/team/seats').send({ seats: 10 });

    expect(response.body).toEqual({ code: 'seats_in_use', message: 'seats must be at least 11, received 10' });
  });

  it('refuses an unpaid change to a store subscription', async () => {
    const { owner } = await createTeam(server);
    await server.dependencies.db
      .update(accounts)
      .set({ billingPeriod: 'yearly' })
      .where(eq(accounts.id, owner.accountId));

    const response = await owner.api.put('/team/seats').send({ seats: 50 });

    expect(response.body.code).toBe('store_billed');
  });

  it('hides pending invitations from a member', async () => {
    const { owner, member } = await createTeam(server);

    await sendInvitation(owner).expect(201);

    expect((await member.api.get('/team')).body.invitations).toEqual([]);
  });
});

describe('joining a team', () => {
  it('gives a free user the team plan and the team templates', async () => {
    const { owner } = await createTeam(server);
    await createRecord(owner, 'template', { name: 'Onboarding', teamId: owner.accountId });
    const user = await registerUser(server);
    await setUserPlan(server, user, 'free');

    await acceptNewInvitation(owner, user);

    expect(await pullRecords(user)).toMatchObject({
      accounts: [{ plan: 'team' }],
      templates: [{ name: 'Onboarding' }],
    });
  });

  it('gives only the projects that are shared with the whole team', async () => {
    const { owner, member } = await createTeam(server);
    const projectId = await createProject(member, { name: 'Handbook' });
    await member.api.put(`/projects/${projectId}/team-sharing`).send({ isSharedWithTeam: true }).expect(204);
    await addProjectMember(server, await createProject(owner, { name: 'Hiring' }), member);
    const user = await registerUser(server);

    await acceptNewInvitation(owner, user);

    const { projects } = await pullRecords(user);
    expect(projects).toMatchObject([{ name: 'Handbook', memberIds: expect.arrayContaining([owner.id, user.id]) }]);
  });

  it('does not give a project whose team sharing was switched off', async () => {
    const { owner } = await createTeam(server);
    const path = `/projects/${await createProject(owner)}/team-sharing`;
    await owner.api.put(path).send({ isSharedWithTeam: true }).expect(204);
    await owner.api.put(path).send({ isSharedWithTeam: false }).expect(204);
    const user = await registerUser(server);

    await addTeamMember(server, owner, user);

    expect((await pullRecords(user)).projects).toEqual([]);
  });

  it('refuses a member of another team', async () => {
    const [{ owner }, { member }] = [await createTeam(server), await createTeam(server)];

    const response = await acceptNewInvitation(owner, member);

    expect(response.body.code).toBe('already_in_team');
  });

  it('admits the owner of a team whose plan has ended', async () => {
    const [{ owner }, formerTeam] = [await createTeam(server), await createTeam(server)];
    await setUserPlan(server, formerTeam.owner, 'free');

    await acceptNewInvitation(owner, formerTeam.owner);

    expect([await getPlan(formerTeam.owner), await getPlan(formerTeam.member)]).toEqual(['team', 'trial']);
  });
});

describe('removing a team member', () => {
  it("ends their team plan and their access to the team's projects and templates", async () => {
    const { owner, member } = await createTeam(server);
    await addProjectMember(server, await createProject(owner), member);
    await createRecord(owner, 'template', { name: 'Onboarding', teamId: owner.accountId });

    await owner.api.delete(`/team/members/${member.id}`).expect(204);

    expect(await pullRecords(member)).toMatchObject({
      accounts: [{ plan: 'trial', team: null }],
      projects: [],
      templates: [],
    });
  });

  it("hands their shared projects to the team's owner and leaves their private ones", async () => {
    const { owner, member } = await createTeam(server);
    await addProjectMember(server, await createProject(member, { name: 'Shop' }), await registerUser(server));
    await createProject(member, { name: 'Home' });

    await owner.api.delete(`/team/members/${member.id}`).expect(204);

    expect((await pullRecords(owner)).projects).toMatchObject([{ name: 'Shop', ownerId: owner.id }]);
    expect((await pullRecords(member)).projects).toMatchObject([{ name: 'Home' }]);
  });

  it('revokes the invitations that they sent for a project that is handed over', async () => {
    const { owner, member } = await createTeam(server);
    const projectId = await createProject(member);
    await addProjectMember(server, projectId, owner);
    await member.api.post(`/projects/${projectId}/invitations`).send({ email: createTestEmail() }).expect(201);

    await owner.api.delete(`/team/members/${member.id}`).expect(204);

    await owner.api.get(`/projects/${projectId}/invitations`).expect(200, { invitations: [] });
  });

  it("revokes their unused invitations to the team's projects", async () => {
    const { owner, member } = await createTeam(server);
    const projectId = await createProject(owner);
    await addProjectMember(server, projectId, await registerUser(server));
    await owner.api.post(`/projects/${projectId}/invitations`).send({ email: member.email }).expect(201);

    await owner.api.delete(`/team/members/${member.id}`).expect(204);

    await owner.api.get(`/projects/${projectId}/invitations`).expect(200, { invitations: [] });
  });

  it('leaves their projects alone once the plan has ended', async () => {
    const { owner, member } = await createTeam(server);
    await addProjectMember(server, await createProject(member), await registerUser(server));
    await setUserPlan(server, owner, 'free');

    await owner.api.delete(`/team/members/${member.id}`).expect(204);

    expect((await pullRecords(member)).projects).toMatchObject([{ ownerId: member.id }]);
  });

  it('does not remove the owner', async () => {
    const { owner } = await createTeam(server);

    await owner.api.delete(`/team/members/${owner.id}`).expect(409);
  });
});

describe('account deletion', () => {
  it("frees a member's seat", async () => {
    const { owner, member } = await createTeam(server);

    await member.api.delete('/account').expect(204);

    expect((await pullRecords(owner)).accounts).toMatchObject([{ memberIds: [owner.id] }]);
  });

  it("ends the owner's team and returns each team template to its creator", async () => {
    const { owner, member } = await createTeam(server);
    await createRecord(member, 'template', { name: 'Release', teamId: owner.accountId });
    await createRecord(owner, 'template', { name: 'Onboarding', teamId: owner.accountId });

    await owner.api.delete('/account').expect(204);

    expect(await pullRecords(member)).toMatchObject({
      accounts: [{ plan: 'trial', team: null }],
      templates: [{ name: 'Release', teamId: null }],
    });
  });
});

describe('the support form', () => {
  it('mails the support address with priority and a reply address', async () => {
    const { owner } = await createTeam(server);

    await owner.api.post('/team/support').send({ subject: 'Invoice', message: 'Add our VAT number' }).expect(204);

    await server.runDueJobs();
    expect(server.mailbox.listMails(SUPPORT_EMAIL)).toMatchObject([
      { subject: '[Priority] Invoice', replyTo: owner.email, text: expect.stringContaining('Add our VAT number') },
    ]);
  });
});
