import { draftDeletion } from '@daymark/domain';
import { describe, expect, it } from 'vitest';

import { countStoredFiles, createComment, uploadFile } from '../../test/support/files';
import { setUserPlan } from '../../test/support/plans';
import { addProjectMember, createProject, createTask, pullRecords, pushDrafts } from '../../test/support/sync';
import { setUpTestServer } from '../../test/support/testServer';
import { getAccount, logIn, registerUser } from '../../test/support/users';
import { readRecord } from '../sync/readRecords';

const server = setUpTestServer();

describe('GET /account', () => {
  it('gives a new account a 30-day trial without a storage limit', async () => {
    expect(await getAccount(await registerUser(server))).toMatchObject({
      plan: 'trial',
      trialEndsAt: '2027-02-10T10:00:00.000Z',
      storageBytes: 0,
      storageLimitBytes: null,
    });
  });

  it('gives the free plan once the trial has ended, without a job', async () => {
    const user = await registerUser(server);

    await server.setTime('2027-02-10T10:00:00Z');

    expect(await getAccount(user)).toMatchObject({ plan: 'free', storageLimitBytes: 100_000_000 });
  });

  it('counts text towards storage', async () => {
    const user = await registerUser(server);

    await createTask(user, { note: 'a'.repeat(10_000) });

    expect((await getAccount(user)).storageBytes).toBeGreaterThan(10_000);
  });

  it('counts only the files of a deleted project', async () => {
    const user = await registerUser(server);
    const projectId = await createProject(user);
    await uploadFile(user, await createComment(user, projectId), { content: Buffer.alloc(700) }).expect(201);

    await pushDrafts(user, draftDeletion('project', projectId));

    expect((await getAccount(user)).storageBytes).toBe(700);
  });
});

describe('the trial notice', () => {
  async function listTrialMailSubjects(email: string, now: string): Promise<string[]> {
    await server.setTime(now);
    await server.runDueJobs();
    const subjects = server.mailbox.listMails(email).map(({ subject }) => subject);
    return subjects.filter((subject) => subject.includes('trial'));
  }

  it('is mailed once, in the last week', async () => {
    const { email } = await registerUser(server);

    expect(await listTrialMailSubjects(email, '2027-02-03T09:00:00Z')).toEqual([]);
    expect(await listTrialMailSubjects(email, '2027-02-03T11:00:00Z')).toEqual(['Your Daymark trial ends in 7 days']);
    expect(await listTrialMailSubjects(email, '2027-02-09T11:00:00Z')).toEqual(['Your Daymark trial ends in 7 days']);
  });

  it('is not mailed to a subscriber', async () => {
    const user = await registerUser(server);
    await setUserPlan(server, user, 'premium');

    expect(await listTrialMailSubjects(user.email, '2027-02-03T11:00:00Z')).toEqual([]);
  });
});

it('syncs a rotated e-mail-in address', async () => {
  const user = await registerUser(server);

  const { body } = await user.api.post('/account/email-in/rotate').expect(200);

  expect(body.user.emailInAddress).not.toBe(user.emailInAddress);
  expect((await pullRecords(user)).users).toMatchObject([{ emailInAddress: body.user.emailInAddress }]);
});

describe('DELETE /account', () => {
  it('ends the sessions and the password', async () => {
    const { email, api } = await registerUser(server);

    await api.delete('/account').expect(204);

    expect((await api.get('/account')).status).toBe(401);
    expect((await logIn(server, email)).status).toBe(401);
  });

  it('deletes the user’s records', async () => {
    const user = await registerUser(server);
    const taskId = await createTask(user);

    await user.api.delete('/account').expect(204);

    expect(await readRecord(server.dependencies, 'task', taskId)).toBeUndefined();
    expect(await readRecord(server.dependencies, 'user', user.id)).toBeUndefined();
  });

  it('deletes the user’s files', async () => {
    const user = await registerUser(server);
    const fileCount = await countStoredFiles(server);
    await uploadFile(user, await createComment(user, await createProject(user))).expect(201);

    await user.api.delete('/account').expect(204);
    await server.runDueJobs();

    expect(await countStoredFiles(server)).toBe(fileCount);
  });

  it('takes the owned projects from their members', async () => {
    const [owner, member] = await Promise.all([registerUser(server), registerUser(server)]);
    await addProjectMember(server, await createProject(owner), member);

    await owner.api.delete('/account').expect(204);

    expect((await pullRecords(member)).projects).toEqual([]);
  });

  it('frees the address for a new account', async () => {
    const { email, api } = await registerUser(server);

    await api.delete('/account').expect(204);

    await expect(registerUser(server, { email })).resolves.toMatchObject({ email });
  });
});
