import { randomUUID } from 'node:crypto';

import { type ChangeDraft, draftCreation, draftEdit } from '@daymark/domain';
import { describe, expect, it } from 'vitest';

import { createMemoryApiServer } from '../../../dev/apiServer';
import { createApiClient } from '../../../src/api/client';
import { sendRequest } from '../../../src/api/request';
import { pullResponseSchema } from '../../src/sync/schemas';
import { setUpTestServer, TEST_START_TIME } from '../support/testServer';
import { createTestEmail, TEST_PASSWORD } from '../support/users';

interface Backend {
  getUrl(): string;
  fetch(request: Request): Promise<Response>;
  readResetCode(email: string): Promise<string | undefined>;
  createGoogleIdToken(email: string): Promise<string>;
}

const realServer = setUpTestServer();
const memoryServer = createMemoryApiServer({ getNow: () => TEST_START_TIME });

const BACKENDS: Record<string, Backend> = {
  'real server': {
    getUrl: () => realServer.url,
    fetch: (request) => fetch(request),
    async readResetCode(email) {
      await realServer.runDueJobs();
      const resetMail = realServer.mailbox.listMails(email).find((mail) => /password/i.test(mail.subject));
      return resetMail?.text.match(/\b[A-Z0-9]{8}\b/)?.[0];
    },
    createGoogleIdToken: (email) => realServer.google.createIdToken({ email }),
  },
  'in-memory server': {
    getUrl: () => 'http://api.test',
    fetch: memoryServer.fetch,
    readResetCode: async (email) => memoryServer.getResetCode(email),
    createGoogleIdToken: async (email) => email,
  },
};

describe.each(Object.entries(BACKENDS))('the %s', (_name, backend) => {
  function createApi(token?: string) {
    const session = token === undefined ? undefined : { token, onUnauthorized: () => undefined };
    return createApiClient({ apiUrl: backend.getUrl(), fetch: backend.fetch }, session);
  }

  function sendRegistration(email: string, password = TEST_PASSWORD) {
    const body = { email, password, displayName: 'Ada', timeZone: 'UTC' };
    return sendRequest(() => createApi().POST('/auth/register', { body }));
  }

  function sendLogin(email: string, password: string) {
    return sendRequest(() => createApi().POST('/auth/login', { body: { email, password } }));
  }

  async function registerClient() {
    const { token, user } = await sendRegistration(createTestEmail());
    const api = createApi(token);
    const clientId = randomUUID();
    const headers = { Authorization: `Bearer ${token}` };
    return {
      user,
      api,
      push(drafts: ChangeDraft[], { firstId = 1, createdAt = TEST_START_TIME } = {}) {
        const changes = drafts.map((draft, index) => ({ ...draft, id: firstId + index, createdAt }));
        return sendRequest(() => api.POST('/sync/push', { body: { clientId, changes } }));
      },
      pull: (since?: string, timeoutSeconds = 0) =>
        sendRequest(() => api.GET('/sync/pull', { params: { query: { clientId, since, timeoutSeconds } } })),
      uploadFile(attachmentId: string, commentId: string) {
        const body = new FormData();
        body.append('attachmentId', attachmentId);
        body.append('commentId', commentId);
        body.append('file', new Blob(['Agenda'], { type: 'text/plain' }), 'résumé.txt');
        return backend.fetch(new Request(`${backend.getUrl()}/files`, { method: 'POST', headers, body }));
      },
      downloadFile: (id: string) => backend.fetch(new Request(`${backend.getUrl()}/files/${id}`, { headers })),
    };
  }

  async function registerClientWithFile() {
    const client = await registerClient();
    const [taskId, commentId, attachmentId] = [randomUUID(), randomUUID(), randomUUID()];
    await client.push([draftTask('Task', taskId), draftCreation('comment', commentId, { taskId, body: 'Attached' })]);
    await client.uploadFile(attachmentId, commentId);
    return { client, commentId, attachmentId };
  }

  function draftTask(name: string, id: string = randomUUID()) {
    return draftCreation('task', id, { name });
  }

  describe('auth', () => {
    it('starts a new account with a 30-day trial', async () => {
      const { api } = await registerClient();

      const { account } = await sendRequest(() => api.GET('/account'));

      expect(account).toMatchObject({ plan: 'trial', trialEndsAt: '2027-02-10T10:00:00.000Z' });
    });

    it('refuses a second account for an address in another case', async () => {
      const { user } = await registerClient();

      await expect(sendRegistration(user.email.toUpperCase())).rejects.toMatchObject({
        status: 409,
        code: 'email_taken',
      });
    });

    it('refuses a short password', async () => {
      await expect(sendRegistration(createTestEmail(), 'short')).rejects.toMatchObject({
        status: 400,
        code: 'invalid',
      });
    });

    it('signs in with the right password', async () => {
      const { user } = await registerClient();

      await expect(sendLogin(user.email, TEST_PASSWORD)).resolves.toMatchObject({ user: { id: user.id } });
    });

    it('refuses a wrong password', async () => {
      const { user } = await registerClient();

      await expect(sendLogin(user.email, 'wrong')).rejects.toMatchObject({ status: 401, code: 'invalid_credentials' });
    });

    it('refuses a token after its logout', async () => {
      const client = await registerClient();

      await client.api.POST('/auth/logout');

      await expect(client.pull()).rejects.toMatchObject({ status: 401, code: 'unauthorized' });
    });

    it('creates an account for a Google ID token', async () => {
      const email = createTestEmail();
      const body = { idToken: await backend.createGoogleIdToken(email), timeZone: 'UTC' };

      const { user } = await sendRequest(() => createApi().POST('/auth/google', { body }));

      expect(user).toMatchObject({ email, authProvider: 'google' });
    });

    it('replaces the password and ends the other sessions for a reset code', async () => {
      const client = await registerClient();
      const { email } = client.user;
      await createApi().POST('/auth/reset', { body: { email } });
      const body = { email, code: (await backend.readResetCode(email)) ?? '', password: 'a new passphrase' };

      await sendRequest(() => createApi().POST('/auth/reset/confirm', { body }));

      await expect(sendLogin(email, 'a new passphrase')).resolves.toMatchObject({ user: { email } });
      await expect(client.pull()).rejects.toMatchObject({ status: 401 });
    });

    it('refuses a wrong reset code', async () => {
      const body = { email: (await registerClient()).user.email, code: 'WRNGCDE2', password: 'a new passphrase' };

      const { error } = await createApi().POST('/auth/reset/confirm', { body });

      expect(error).toMatchObject({ code: 'invalid_code' });
    });

    it('refuses the password of a deleted account', async () => {
      const { api, user } = await registerClient();

      await sendRequest(() => api.DELETE('/account'));

      await expect(sendLogin(user.email, TEST_PASSWORD)).rejects.toMatchObject({ status: 401 });
    });
  });

  describe('sync', () => {
    it('starts with a reset that holds the user and the account', async () => {
      const client = await registerClient();

      const page = pullResponseSchema.parse(await client.pull());

      expect(page).toMatchObject({ isReset: true, hasMore: false, lastChangeId: 0, serverTime: TEST_START_TIME });
      expect(page.records).toMatchObject({
        users: [client.user],
        accounts: [{ id: client.user.accountId }],
        tasks: [],
      });
    });

    it('returns only what changed since the cursor', async () => {
      const client = await registerClient();
      await client.push([draftTask('Old')]);
      const { cursor } = await client.pull();
      await client.push([draftTask('New')], { firstId: 2 });

      const page = await client.pull(cursor);

      expect(page).toMatchObject({ isReset: false, lastChangeId: 2, records: { tasks: [{ name: 'New' }] } });
    });

    it('answers an unknown cursor with a reset', async () => {
      const client = await registerClient();

      await expect(client.pull(randomUUID())).resolves.toMatchObject({ isReset: true });
    });

    it('answers a waiting pull when a change arrives', async () => {
      const client = await registerClient();
      const waitingPull = client.pull((await client.pull()).cursor, 25);

      await client.push([draftTask('Live')]);

      expect((await waitingPull).records.tasks).toMatchObject([{ name: 'Live' }]);
    });

    it('skips a change id that it has seen', async () => {
      const client = await registerClient();
      await client.push([draftTask('First')]);

      await client.push([draftTask('Same id')]);

      expect((await client.pull()).records.tasks).toMatchObject([{ name: 'First' }]);
    });

    it.each([
      ['NUL', 'a\0b'],
      ['a lone surrogate', 'a\uD800b'],
    ])('rejects only the change whose name contains %s', async (_description, name) => {
      const client = await registerClient();

      const response = await client.push([draftTask(name), draftTask('Valid')]);

      expect(response).toMatchObject({ lastChangeId: 2, rejections: [{ changeId: 1, status: 400, code: 'invalid' }] });
      expect((await client.pull()).records.tasks).toMatchObject([{ name: 'Valid' }]);
    });

    it('reports a rejection again when its batch is resent', async () => {
      const client = await registerClient();
      const drafts = [draftEdit('task', randomUUID(), { starred: true })];
      await client.push(drafts);

      const { rejections } = await client.push(drafts);

      expect(rejections).toMatchObject([{ changeId: 1, status: 404, code: 'not_found' }]);
    });

    it('rejects a change to the task of another user', async () => {
      const [owner, other] = [await registerClient(), await registerClient()];
      const taskId = randomUUID();
      await owner.push([draftTask('Private', taskId)]);

      const { rejections } = await other.push([draftTask('Overwritten', taskId)]);

      expect(rejections).toMatchObject([{ code: 'not_found' }]);
    });

    it('caps the time of a change at its own', async () => {
      const client = await registerClient();

      await client.push([draftTask('Future')], { createdAt: '2028-01-11T10:00:00.000Z' });

      expect((await client.pull()).records.tasks).toMatchObject([{ updatedAt: TEST_START_TIME }]);
    });

    it('refuses a push of 501 changes', async () => {
      const client = await registerClient();

      await expect(client.push(Array.from({ length: 501 }, () => draftTask('Task')))).rejects.toMatchObject({
        status: 413,
      });
    });
  });

  describe('files', () => {
    it('returns an uploaded file', async () => {
      const { client, attachmentId } = await registerClientWithFile();

      const response = await client.downloadFile(attachmentId);

      expect(await response.text()).toBe('Agenda');
    });

    it('stores one attachment for a repeated upload', async () => {
      const { client, commentId, attachmentId } = await registerClientWithFile();

      const response = await client.uploadFile(attachmentId, commentId);

      expect(response.status).toBe(201);
      expect((await client.pull()).records.attachments).toMatchObject([{ fileName: 'résumé.txt', sizeBytes: 6 }]);
    });

    it('refuses an upload for an unknown comment', async () => {
      const client = await registerClient();

      expect((await client.uploadFile(randomUUID(), randomUUID())).status).toBe(404);
    });

    it('hides a file from another user', async () => {
      const { attachmentId } = await registerClientWithFile();

      expect((await (await registerClient()).downloadFile(attachmentId)).status).toBe(404);
    });
  });
});
